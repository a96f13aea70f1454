import { listPrimaryMuscleIds, type Equipment, type Exercise, type ExerciseType } from './exercise';
import type { MuscleId } from './muscle';
import { compareExerciseNames, rankExercises } from './ranking';

export type ExerciseFilter = {
  query: string;
  /** Matches primary muscles only. */
  muscleId?: MuscleId;
  type?: ExerciseType;
  equipment?: Equipment;
};

export type ExerciseOrder = 'relevance' | 'score' | 'name';

export function getExerciseOrder({ query, muscleId }: ExerciseFilter): ExerciseOrder {
  if (query.trim() !== '') return 'relevance';
  return muscleId ? 'score' : 'name';
}

export function isFilterEmpty(filter: ExerciseFilter): boolean {
  return getExerciseOrder(filter) === 'name' && !filter.type && !filter.equipment;
}

/** Returns the results of `searchExercises` that match `filter`, in `getExerciseOrder(filter)`. */
export function filterExercises(
  searchExercises: (query: string) => Exercise[],
  filter: ExerciseFilter,
): Exercise[] {
  const { query, muscleId, type, equipment } = filter;
  const matches = searchExercises(query)
    .filter(exercise => !muscleId || listPrimaryMuscleIds(exercise).includes(muscleId))
    .filter(exercise => !type || exercise.type === type)
    .filter(exercise => !equipment || exercise.equipment.includes(equipment));
  if (getExerciseOrder(filter) === 'relevance') return matches;
  return muscleId ? rankExercises(matches, muscleId) : matches.sort(compareExerciseNames);
}
