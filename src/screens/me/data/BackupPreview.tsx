import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '@/data/backup/backup';
import { toLocalDate } from '@/domain/calendar';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/i18n/formatDates';
import { formatNumber } from '@/i18n/formatNumbers';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

const LIST_NAMES = [
  'workouts',
  'routines',
  'programRuns',
  'hiitCircuits',
  'customExercises',
  'injuries',
  'healthSamples',
] as const;

type BackupPreviewProps = {
  /** Only the records that the phone lacks. */
  backup: Backup;
};

export function BackupPreview({ backup }: BackupPreviewProps): ReactElement {
  const { t } = useTranslation();
  const date = formatDate(toLocalDate(Date.parse(backup.exportedAt)), useToday(), 'short');
  const rows = [
    ...LIST_NAMES.map(name => ({ name, count: backup[name].length })),
    { name: 'activeWorkout' as const, count: backup.activeWorkout ? 1 : 0 },
  ].filter(row => row.count > 0);
  return (
    <>
      <Card variant="inverse" gap="sm">
        <Text role="heading" variant="title" color="textInverse">
          {t('data.restore.exportedOn', { date })}
        </Text>
        <Text color="textInverseSecondary">{t('data.restore.explanation')}</Text>
      </Card>
      {rows.length === 0 ? (
        <Banner variant="info" message={t('data.restore.nothingMissing')} />
      ) : (
        <>
          <SectionHeader variant="label" title={t('data.restore.toAdd')} />
          <ListGroup>
            {rows.map(({ name, count }) => (
              <ListRow key={name} title={t(`data.restore.${name}`)} value={formatNumber(count)} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
