import { useTranslation } from 'react-i18next';
import { useScreenUndoToast } from '@/components/useUndoToast';
import type { Exercise } from '@/domain/exercise';
import {
  findWorkoutExercise,
  insertExercises,
  moveExercise,
  removeExercise,
  updateExercise,
} from '@/domain/workoutEditing';
import type { ExerciseOutline } from './useExerciseOutline';
import { useWorkoutEditor } from './workoutEditor';

type ExerciseActions = {
  moveByOffset: (offset: -1 | 1) => void;
  saveNote: (note: string) => void;
  swapExercise: (exercise: Exercise) => void;
  removeWithUndo: () => void;
};

export function useExerciseActions({ id, exercise }: ExerciseOutline): ExerciseActions {
  const { t } = useTranslation();
  const editor = useWorkoutEditor();
  const showUndoToast = useScreenUndoToast();

  function swapExercise(replacement: Exercise): void {
    const workoutExercise = findWorkoutExercise(editor.getContent(), id);
    if (workoutExercise) {
      editor.swapExercise(workoutExercise, replacement);
    }
  }

  function removeWithUndo(): void {
    const { exercises } = editor.getContent();
    const index = exercises.findIndex(item => item.id === id);
    editor.updateContent(content => removeExercise(content, id));
    showUndoToast(t('workoutEditor.removed', { name: exercise.name }), () =>
      editor.updateContent(content =>
        insertExercises(content, index, exercises.slice(index, index + 1)),
      ),
    );
  }

  return {
    moveByOffset: offset => editor.updateContent(content => moveExercise(content, id, offset)),
    saveNote: note =>
      editor.updateContent(content => updateExercise(content, id, item => ({ ...item, note }))),
    swapExercise,
    removeWithUndo,
  };
}
