import { useState } from 'react';
import { FileRefusedError, type FileProblem } from '@/domain/fileProblem';
import { useApplication } from '@/hooks/useApplication';
import type { PickedFile } from '@/services/fileSharing';

export type FileReading<Content> = {
  content: Content | undefined;
  problem: FileProblem | undefined;
  isReading: boolean;
  chooseFile: () => void;
  forgetFile: () => void;
};

type ReadingState<Content> = { content?: Content; problem?: FileProblem; isReading?: boolean };

/** Lets the user pick a file, and holds what `read` makes of it. */
export function useFileReading<Content>(
  read: (file: PickedFile) => Promise<Content>,
): FileReading<Content> {
  const { fileSharing } = useApplication().services;
  const [state, setState] = useState<ReadingState<Content>>({});

  async function pickAndReadFile(): Promise<void> {
    const file = await fileSharing.pickFile();
    if (file) {
      setState({ isReading: true });
      setState({ content: await read(file) });
    }
  }

  function showFailure(error: unknown): void {
    setState({
      problem: error instanceof FileRefusedError ? error.problem : { kind: 'unreadable' },
    });
  }

  return {
    content: state.content,
    problem: state.problem,
    isReading: state.isReading ?? false,
    chooseFile: () => void pickAndReadFile().catch(showFailure),
    forgetFile: () => setState({}),
  };
}
