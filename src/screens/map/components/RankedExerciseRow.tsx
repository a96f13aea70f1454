import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import { getMuscleScore, PRIMARY_SCORE_THRESHOLD, type Exercise } from '@/domain/exercise';
import type { MuscleId } from '@/domain/muscle';
import { Stack } from '@/ui/layout/Stack';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

type RankedExerciseRowProps = { exercise: Exercise; muscleId: MuscleId; onPress: () => void };

export function RankedExerciseRow({
  exercise,
  muscleId,
  onPress,
}: RankedExerciseRowProps): ReactElement {
  const { t } = useTranslation();
  const score = getMuscleScore(exercise, muscleId);
  return (
    <ExerciseRow
      exercise={exercise}
      onPress={onPress}
      testID="ranked-exercise"
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="headline" tabular aria-label={t('muscleSheet.score', { score })}>
            {score}
          </Text>
          <ProgressBar
            progress={score / 100}
            color={score >= PRIMARY_SCORE_THRESHOLD ? 'accent' : 'accentMuted'}
            height={4}
            style={styles.bar}
          />
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ bar: { width: 40 } });
