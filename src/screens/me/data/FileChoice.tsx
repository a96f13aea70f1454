import type { LucideIcon } from 'lucide-react-native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFileProblem } from '@/i18n/formatFileProblem';
import { EmptyState } from '@/ui/EmptyState';
import { LoadingState } from '@/ui/LoadingState';
import type { FileReading } from './useFileReading';

type FileChoiceProps = {
  reading: FileReading<unknown>;
  icon: LucideIcon;
  title: string;
  message: string;
};

/** The states before a file has been read: the invitation, the wait and the refusal. */
export function FileChoice({ reading, ...invitation }: FileChoiceProps): ReactElement {
  const { t } = useTranslation();
  if (reading.isReading) {
    return <LoadingState label={t('data.readingFile')} />;
  }
  return reading.problem ? (
    <EmptyState
      icon={FileX}
      title={t('data.refusedTitle')}
      message={formatFileProblem(reading.problem)}
      action={{ label: t('data.chooseAnotherFile'), onPress: reading.chooseFile }}
    />
  ) : (
    <EmptyState
      {...invitation}
      action={{ label: t('data.chooseFile'), onPress: reading.chooseFile }}
    />
  );
}
