import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/i18n/formatNumbers';
import { EmptyState } from '@/ui/EmptyState';
import { ProgressRing } from '@/ui/ProgressRing';
import { Stat } from '@/ui/Stat';
import { ImportPage } from './ImportPage';

type ProgressPageProps = {
  /** From 0 to 1. */
  progress: number;
  workoutCount: number;
};

export function ProgressPage({ progress, workoutCount }: ProgressPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ImportPage>
      <EmptyState
        illustration={
          <ProgressRing
            progress={progress}
            label={t('csvImport.importing')}
            size={148}
            strokeWidth={10}
            color="accent"
            trackColor="surfaceInset"
          >
            <Stat
              value={formatNumber(Math.round(progress * workoutCount))}
              caption={t('csvImport.ofTotal', { total: formatNumber(workoutCount) })}
              align="center"
            />
          </ProgressRing>
        }
        title={t('csvImport.importing')}
        message={t('csvImport.importingMessage')}
      />
    </ImportPage>
  );
}
