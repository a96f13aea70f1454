import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import type { PersonalRecord } from '@/domain/records';
import { getSetNumber } from '@/domain/setTypes';
import { computeVolumeKg, countHardSets, type WorkoutExercise } from '@/domain/workout';
import { isIntervalSet } from '@/domain/workoutTotals';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatQuantity, toVolumeQuantity } from '@/i18n/formatNumbers';
import { joinDetails } from '@/i18n/formatTraining';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Stack } from '@/ui/layout/Stack';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';
import { LoggedSetRow } from './LoggedSetRow';

type LoggedExerciseCardProps = {
  workoutExercise: WorkoutExercise;
  /** Among the workout's supersets, from 1. 0 when the exercise is in none. */
  supersetNumber: number;
  records: readonly PersonalRecord[];
};

export function LoggedExerciseCard({
  workoutExercise: { exerciseId, note, sets },
  supersetNumber,
  records,
}: LoggedExerciseCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const exercise = useStoreValue('catalog').getExercise(exerciseId);
  const unit = useWeightUnit(exerciseId);
  const volumeKg = computeVolumeKg(sets, exercise.measurement);
  return (
    <Card padding="none">
      <ListRow
        title={exercise.name}
        subtitle={joinDetails([
          sets.every(isIntervalSet)
            ? t('log.detail.intervalCount', { count: sets.length })
            : t('log.detail.hardSetCount', { count: countHardSets(sets) }),
          volumeKg > 0 && formatQuantity(toVolumeQuantity(volumeKg, unit)),
        ])}
        leading={<ExerciseThumbnail exercise={exercise} />}
        badge={
          supersetNumber > 0 && (
            <Badge icon={Link2} label={t('log.detail.superset', { number: supersetNumber })} />
          )
        }
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
      />
      <Stack gap="xs" style={styles.sets}>
        {note ? (
          <Text variant="caption" color="textSecondary" style={styles.note}>
            {note}
          </Text>
        ) : null}
        {sets.map(set => (
          <LoggedSetRow
            key={set.id}
            set={set}
            setNumber={getSetNumber(sets, set)}
            exercise={exercise}
            recordKinds={records.filter(({ setId }) => setId === set.id).map(({ kind }) => kind)}
          />
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  sets: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  note: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});
