import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import { countWorkoutProgress, findCurrentExercise } from '@/domain/setSequence';
import type { ActiveWorkout } from '@/domain/workout';
import { formatProgress } from '@/features/runner/formatRunner';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { formatDate, formatTimeOfDay } from '@/i18n/formatDates';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

type WorkoutOverviewProps = { workout: ActiveWorkout; variant: 'surface' | 'subtle' };

export function WorkoutOverview({ workout, variant }: WorkoutOverviewProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { getExercise } = useStoreValue('catalog');
  const exerciseId = findCurrentExercise(workout)?.exerciseId;
  const progress = countWorkoutProgress(workout);
  const startDate = workout.localDate === today ? '' : `${formatDate(workout.localDate, today)}, `;
  return (
    <Card variant={variant} padding="md">
      <Row gap="md">
        {exerciseId ? <ExerciseThumbnail exercise={getExercise(exerciseId)} /> : null}
        <Stack gap="none" flex={1}>
          <Text variant="bodyStrong">{workout.name}</Text>
          <Text variant="caption" color="textSecondary">
            {t('runner.resume.started', { time: startDate + formatTimeOfDay(workout.startedAt) })}
          </Text>
          {progress.setCount > 0 && (
            <Row>
              <Text variant="caption" color="textSecondary">
                {t('runner.resume.saved', { progress: formatProgress(progress) })}
              </Text>
              <ProgressBar
                progress={progress.doneCount / progress.setCount}
                trackColor="bodyInactive"
                height={4}
                style={styles.progress}
              />
            </Row>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1 } });
