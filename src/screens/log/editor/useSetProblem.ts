import { useTranslation } from 'react-i18next';
import { useHasInvalidInput } from '@/components/workout-editor/setDrafts';
import { useEditorSelector, type WorkoutEditor } from '@/components/workout-editor/workoutEditor';
import { isWeightMissing } from '@/domain/workoutEditing';
import { useStoreValue } from '@/hooks/useStoreValue';

/** Returns the message for what prevents saving the sets of `editor`, or undefined. */
export function useSetProblem(editor: WorkoutEditor): string | undefined {
  const { t } = useTranslation();
  const history = useStoreValue('history');
  const { getExercise } = useStoreValue('catalog');
  const hasInvalidInput = useHasInvalidInput(editor);
  const contentProblem = useEditorSelector(editor, content => {
    if (content.exercises.every(({ sets }) => sets.length === 0)) {
      return t('log.editor.noSets');
    }
    const incomplete = content.exercises.find(workoutExercise => {
      const exercise = getExercise(workoutExercise.exerciseId);
      const previousSets = history.listPreviousSets(exercise.id, editor.before);
      return workoutExercise.sets.some(set =>
        isWeightMissing(content, { workoutExercise, set }, exercise, previousSets),
      );
    });
    return (
      incomplete && t('log.editor.noWeight', { exercise: getExercise(incomplete.exerciseId).name })
    );
  });
  return hasInvalidInput ? t('log.editor.invalidSet') : contentProblem;
}
