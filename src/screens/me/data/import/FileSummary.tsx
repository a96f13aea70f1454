import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '@/application/import/importPreview';
import { toLocalDate } from '@/domain/calendar';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/i18n/formatDates';
import { formatNumber } from '@/i18n/formatNumbers';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';

type FileSummaryProps = { preview: ImportPreview; title: string; icon?: LucideIcon };

export function FileSummary({ preview, title, icon }: FileSummaryProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { workouts, duplicateCount, futureCount } = preview;
  const boundaryDates = [...workouts.slice(0, 1), ...workouts.slice(-1)].map(workout =>
    formatDate(toLocalDate(workout.startedAt), today, 'short'),
  );
  const counts = {
    workouts: workouts.length,
    sets: preview.setCount,
    exercises: preview.knownExercises.size + preview.unknownExercises.length,
  };
  return (
    <>
      <Card variant="inverse" gap="lg">
        <Row gap="md">
          <Stack gap="xxs" flex={1}>
            <Text role="heading" variant="title" color="textInverse">
              {title}
            </Text>
            <Text variant="caption" color="textInverseSecondary">
              {[...new Set(boundaryDates)].join(' – ')}
            </Text>
          </Stack>
          {icon && <Icon icon={icon} color="accentOnInverse" size={32} />}
        </Row>
        <Row gap="xxl" wrap>
          {(['workouts', 'sets', 'exercises'] as const).map(name => (
            <Stat
              key={name}
              onInverse
              value={formatNumber(counts[name])}
              caption={t(`csvImport.${name}`)}
            />
          ))}
        </Row>
      </Card>
      {duplicateCount > 0 && (
        <Banner variant="info" message={t('csvImport.duplicates', { count: duplicateCount })} />
      )}
      {futureCount > 0 && (
        <Banner variant="info" message={t('csvImport.futureWorkouts', { count: futureCount })} />
      )}
    </>
  );
}
