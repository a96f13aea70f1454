import { getMuscleScore, type Exercise, type ExerciseType } from './exercise';
import type { MuscleId } from './muscle';

const nameCollator = new Intl.Collator('en');

export function compareExerciseNames(first: Exercise, second: Exercise): number {
  return nameCollator.compare(first.name, second.name);
}

/** Returns the exercises that work `muscleId`, by descending score and then by name. */
export function rankExercises(
  exercises: readonly Exercise[],
  muscleId: MuscleId,
  type?: ExerciseType,
): Exercise[] {
  return exercises
    .filter(exercise => getMuscleScore(exercise, muscleId) > 0)
    .filter(exercise => type === undefined || exercise.type === type)
    .sort(
      (first, second) =>
        getMuscleScore(second, muscleId) - getMuscleScore(first, muscleId) ||
        compareExerciseNames(first, second),
    );
}
