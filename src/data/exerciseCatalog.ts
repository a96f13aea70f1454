import { BUNDLED_EXERCISES, findBundledExercise } from '@/content/catalog';
import { createUnknownExercise } from '@/content/unknownExercise';
import type { Exercise, ExerciseLookup } from '@/domain/exercise';
import { createExerciseSearch } from '@/domain/exerciseSearch';

export type ExerciseCatalog = {
  /** The bundled exercises and the custom ones that are not archived. */
  exercises: readonly Exercise[];
  /** Also resolves archived exercises. */
  getExercise: ExerciseLookup;
  /** Searches `exercises`. Every screen shares its index. */
  searchExercises: (query: string) => Exercise[];
};

export function createExerciseCatalog(customExercises: readonly Exercise[]): ExerciseCatalog {
  const customExercisesById = new Map(customExercises.map(exercise => [exercise.id, exercise]));
  const exercises = [
    ...BUNDLED_EXERCISES,
    ...customExercises.filter(exercise => !exercise.isArchived),
  ];
  return {
    exercises,
    searchExercises: createExerciseSearch(exercises),
    getExercise: exerciseId =>
      findBundledExercise(exerciseId) ??
      customExercisesById.get(exerciseId) ??
      createUnknownExercise(exerciseId),
  };
}
