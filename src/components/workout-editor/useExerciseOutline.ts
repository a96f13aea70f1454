import type { Exercise } from '@/domain/exercise';
import { isRegularSet } from '@/domain/setTypes';
import { findSupersetGroup } from '@/domain/supersets';
import type { WorkoutExercise } from '@/domain/workout';
import { findWorkoutExercise } from '@/domain/workoutEditing';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useEditorSelector, useWorkoutEditor } from './workoutEditor';

/** An exercise without its sets, so that it is unchanged when a set is edited or ticked. */
export type ExerciseOutline = Omit<WorkoutExercise, 'sets'> & {
  exercise: Exercise;
  setCount: number;
  isInSuperset: boolean;
  isFirstGroup: boolean;
  isLastGroup: boolean;
};

export function useExerciseOutline(workoutExerciseId: string): ExerciseOutline | undefined {
  const { getExercise } = useStoreValue('catalog');
  const outline = useEditorSelector(useWorkoutEditor(), content => {
    const workoutExercise = findWorkoutExercise(content, workoutExerciseId);
    if (!workoutExercise) {
      return undefined;
    }
    const { sets, ...fields } = workoutExercise;
    const group = findSupersetGroup(content.exercises, workoutExerciseId);
    return {
      ...fields,
      setCount: sets.filter(isRegularSet).length,
      isInSuperset: group.length > 1,
      isFirstGroup: group[0] === content.exercises[0],
      isLastGroup: group.at(-1) === content.exercises.at(-1),
    };
  });
  return outline && { ...outline, exercise: getExercise(outline.exerciseId) };
}
