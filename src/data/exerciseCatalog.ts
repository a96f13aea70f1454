import { BUNDLED_EXERCISES, findBundledExercise } from '@/content/catalog';
import { createUnknownExercise } from '@/content/unknownExercise';
import type { Exercise, ExerciseLookup } from '@/domain/exercise';

export type ExerciseCatalog = {
  /** The bundled exercises and the custom ones that are not archived. */
  exercises: readonly Exercise[];
  /** Also resolves archived exercises. */
  getExercise: ExerciseLookup;
};

export function createExerciseCatalog(customExercises: readonly Exercise[]): ExerciseCatalog {
  const customExercisesById = new Map(customExercises.map(exercise => [exercise.id, exercise]));
  return {
    exercises: [...BUNDLED_EXERCISES, ...customExercises.filter(exercise => !exercise.isArchived)],
    getExercise: exerciseId =>
      findBundledExercise(exerciseId) ??
      customExercisesById.get(exerciseId) ??
      createUnknownExercise(exerciseId),
  };
}
