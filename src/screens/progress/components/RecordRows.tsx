import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '@/domain/exercise';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatRelativeDate } from '@/i18n/formatDates';
import { formatQuantity } from '@/i18n/formatNumbers';
import { formatSet, joinDetails, toRecordQuantity } from '@/i18n/formatTraining';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

type RecordRowsProps = { exercise: Exercise };

/** One row for each current record of `exercise`, which opens the workout that set it. */
export function RecordRows({ exercise }: RecordRowsProps): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const unit = useWeightUnit(exercise.id);
  const records = useStoreValue('history').findExerciseSummary(exercise.id)?.records ?? [];
  return records.map(({ kind, value, date, weightKg, reps, workoutId }) => (
    <ListRow
      key={kind}
      title={t(`terms.recordKind.${kind}`)}
      subtitle={joinDetails([
        kind !== 'maxDuration' &&
          weightKg > 0 &&
          formatSet({ weightKg, reps, durationSec: null }, exercise.measurement, unit),
        formatRelativeDate(date, today),
      ])}
      trailing={
        <Text variant="headline" tabular>
          {formatQuantity(toRecordQuantity(kind, value, unit))}
        </Text>
      }
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId })}
    />
  ));
}
