import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExerciseHeading } from '@/components/workout-editor/ExerciseHeading';
import { RecordNotice } from '@/components/workout-editor/RecordNotice';
import { useHasInvalidInput } from '@/components/workout-editor/setDrafts';
import type { ExerciseOutline } from '@/components/workout-editor/useExerciseOutline';
import { useSetRecordMessage } from '@/components/workout-editor/useSetRecordMessage';
import { useEditorSelector, useWorkoutEditor } from '@/components/workout-editor/workoutEditor';
import { countProgress, findUpcomingExercise } from '@/domain/setSequence';
import { findWorkoutExercise, type WorkoutContent } from '@/domain/workoutEditing';
import { formatProgress } from '@/features/runner/formatRunner';
import { useActiveWorkout } from '@/features/runner/useActiveWorkout';
import { useApplication } from '@/hooks/useApplication';
import { formatTarget, joinDetails } from '@/i18n/formatTraining';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { FieldError } from '@/ui/inputs/FieldError';
import { spacing } from '@/ui/theme/tokens';

type CollapsedCardProps = { outline: ExerciseOutline };

export function CollapsedCard({ outline }: CollapsedCardProps): ReactElement {
  const { id, exercise } = outline;
  const { t } = useTranslation();
  const { activeWorkout } = useApplication().stores;
  const editor = useWorkoutEditor();
  const selectSets = (content: WorkoutContent) => findWorkoutExercise(content, id)?.sets ?? [];
  const progress = useEditorSelector(editor, content => countProgress(selectSets(content)));
  const isUpNext = useActiveWorkout(workout => findUpcomingExercise(workout)?.id === id);
  const errorMessage = useHasInvalidInput(editor, selectSets)
    ? t('runner.card.invalid')
    : undefined;
  const recordMessage = useSetRecordMessage(exercise, selectSets);
  const isDone = progress.doneCount > 0 && progress.doneCount === progress.setCount;
  const caption = joinDetails([
    isDone && t('runner.card.done'),
    isUpNext && t('runner.card.upNext'),
    progress.doneCount > 0 ? formatProgress(progress) : formatTarget(outline),
  ]);

  return (
    <Card
      padding="sm"
      aria-label={t('runner.card.open', { exercise: exercise.name })}
      accessibilityHint={joinDetails([errorMessage, caption, recordMessage])}
      onPress={() =>
        activeWorkout.updateWorkout(workout => ({ ...workout, selectedExerciseId: id }))
      }
      style={styles.card}
    >
      <View style={styles.heading}>
        <ExerciseHeading outline={outline} caption={caption}>
          {errorMessage ? <FieldError message={errorMessage} /> : null}
          {recordMessage ? <RecordNotice message={recordMessage} /> : null}
        </ExerciseHeading>
      </View>
      <View style={styles.icon}>
        <Icon
          icon={isDone ? CircleCheck : ChevronDown}
          color={isDone ? 'textPrimary' : 'textSecondary'}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
  icon: { paddingHorizontal: spacing.md },
});
