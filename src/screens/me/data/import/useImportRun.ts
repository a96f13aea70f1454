import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '@/application/import/importPreview';
import { runImport, type ImportOptions, type ImportReport } from '@/application/import/runImport';
import { useApplication } from '@/hooks/useApplication';
import { useKeepAwake } from '@/hooks/useKeepAwake';

type ImportChoices = Pick<ImportOptions, 'unit' | 'confirmedMatches'>;

type ImportRun = {
  /** From 0 to 1 while the import runs. */
  progress: number | undefined;
  hasFailed: boolean;
  startImport: (choices: ImportChoices) => void;
};

export function useImportRun(
  preview: ImportPreview,
  onImported: (report: ImportReport) => void,
): ImportRun {
  const { t } = useTranslation();
  const application = useApplication();
  const [progress, setProgress] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  const isRunning = progress !== undefined;

  // Leaving would lose the report, and a locked phone would pause the import.
  usePreventRemove(isRunning, () => undefined);
  useKeepAwake('import', isRunning);

  function startImport(choices: ImportChoices): void {
    setProgress(0);
    const defaultWorkoutName = t('common.freeWorkoutName');
    runImport(application, preview, { ...choices, defaultWorkoutName, onProgress: setProgress })
      .then(onImported)
      .catch(() => {
        setHasFailed(true);
        setProgress(undefined);
      });
  }

  return { progress, hasFailed, startImport };
}
