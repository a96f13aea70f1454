import { z } from 'zod';
import { parseStoredValue } from '@/data/storedRecord';
import { hashText } from '@/domain/hash';
import type { FileStore } from '@/services/fileStore';

/** The copy of one key. A null `text` is a tombstone, which keeps a deletion from being undone. */
export type SnapshotEntry = { key: string; text: string | null };

/** An unreadable file counts as absent. */
export type SnapshotFiles = {
  readEntry: (key: string) => SnapshotEntry | undefined;
  listEntries: () => SnapshotEntry[];
  writeEntry: (entry: SnapshotEntry) => void;
  /** 0 when there is no snapshot. */
  readRevision: () => number;
  writeRevision: (revision: number) => void;
  clear: () => void;
};

const REVISION_FILE_NAME = 'revision.json';
const MAX_READABLE_NAME_LENGTH = 60;
const entrySchema = z.object({ key: z.string(), text: z.string().nullable() });

function getFileName(key: string): string {
  const readableName = key.replace(/[^\w-]/g, '_').slice(0, MAX_READABLE_NAME_LENGTH);
  return `${readableName}-${hashText(key).toString(36)}.json`;
}

export function createSnapshotFiles(files: FileStore): SnapshotFiles {
  function readValue<Value>(fileName: string, schema: z.ZodType<Value>): Value | undefined {
    try {
      return parseStoredValue(files.readFile(fileName), schema);
    } catch {
      return undefined;
    }
  }

  return {
    readEntry: key => readValue(getFileName(key), entrySchema),
    listEntries: () => files.listFileNames().flatMap(name => readValue(name, entrySchema) ?? []),
    writeEntry: entry => files.writeFile(getFileName(entry.key), JSON.stringify(entry)),
    readRevision: () => readValue(REVISION_FILE_NAME, z.int()) ?? 0,
    writeRevision: revision => files.writeFile(REVISION_FILE_NAME, JSON.stringify(revision)),
    clear: files.removeAllFiles,
  };
}
