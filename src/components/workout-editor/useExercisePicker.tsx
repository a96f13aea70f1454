import { useState, type ReactElement } from 'react';
import { ExercisePickerModal } from '@/components/exercise/ExercisePickerModal';
import type { Exercise } from '@/domain/exercise';
import { insertExercises } from '@/domain/workoutEditing';
import { planExercise } from '@/domain/workoutPlan';
import { useWorkoutEditor } from './workoutEditor';

type ExercisePicker = { openPicker: () => void; pickerModal: ReactElement };

/** Appends the exercises that the user picks. The caller renders `pickerModal`. */
export function useExercisePicker(): ExercisePicker {
  const editor = useWorkoutEditor();
  const [isOpen, setIsOpen] = useState(false);

  function addExercises(exercises: readonly Exercise[]): void {
    const added = exercises.map(exercise => editor.createExercise(planExercise(exercise)));
    editor.updateContent(content => insertExercises(content, content.exercises.length, added));
  }

  return {
    openPicker: () => setIsOpen(true),
    pickerModal: (
      <ExercisePickerModal
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        onPick={addExercises}
      />
    ),
  };
}
