import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Exercise } from '@/domain/exercise';
import { getSetNumber, getSetType } from '@/domain/setTypes';
import { listExerciseSets } from '@/domain/workout';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatRelativeDate } from '@/i18n/formatDates';
import { formatSet, joinDetails } from '@/i18n/formatTraining';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';

type PerformanceCardProps = {
  exercise: Exercise;
  workoutId: string;
  onOpen: (workoutId: string) => void;
};

/** Reads its own workout, so that the list reads only the workouts that it shows. */
export function PerformanceCard({
  exercise,
  workoutId,
  onOpen,
}: PerformanceCardProps): ReactElement | null {
  const { t } = useTranslation();
  const history = useStoreValue('history');
  const unit = useWeightUnit(exercise.id);
  const today = useToday();
  const workout = history.findWorkout(workoutId);
  if (!workout) return null;

  const sets = listExerciseSets(workout, exercise.id);

  const recordCount = history
    .listWorkoutRecords(workout)
    .filter(record => record.exerciseId === exercise.id).length;

  return (
    <Card gap="sm" onPress={() => onOpen(workoutId)}>
      <Row>
        <Stack gap="none" flex={1}>
          <Text variant="bodyStrong">{formatRelativeDate(workout.localDate, today)}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {workout.name}
          </Text>
        </Stack>
        {recordCount > 0 && (
          <Badge
            variant="accentSubtle"
            icon={Trophy}
            label={t('log.recordCount', { count: recordCount })}
          />
        )}
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </Row>
      <Stack gap="xs">
        {sets.map(set => {
          const { series, number } = getSetNumber(sets, set);
          const type = getSetType(set);
          return (
            <Row key={set.id}>
              <Text variant="captionStrong" color="textSecondary" tabular style={styles.marker}>
                {series === 'working' ? number : t(`workoutEditor.setTypeLetter.${series}`)}
              </Text>
              <Text color={type === 'warmup' ? 'textSecondary' : 'textPrimary'} tabular>
                {formatSet(set, exercise.measurement, unit)}
              </Text>
              <Text variant="caption" color="textSecondary" align="right" style={styles.details}>
                {joinDetails([
                  type !== 'working' && t(`workoutEditor.setType.${type}`),
                  set.rpe !== null && t('workoutEditor.effortValue', { rpe: set.rpe }),
                ])}
              </Text>
            </Row>
          );
        })}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ marker: { minWidth: 20 }, details: { flex: 1 } });
