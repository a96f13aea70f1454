import type { WorkoutHistory } from '@/data/history/workoutHistory';
import type { Exercise, ExerciseLookup } from '@/domain/exercise';
import { listExerciseIds } from '@/domain/workout';

const RECENT_WORKOUT_COUNT = 6;
const MAX_EXERCISE_COUNT = 15;

/** Returns the exercises of the latest workouts, newest workout first, without archived ones. */
export function listRecentExercises(
  history: WorkoutHistory,
  getExercise: ExerciseLookup,
): Exercise[] {
  const exerciseIds = history
    .listWorkouts(history.listLatestReferences(RECENT_WORKOUT_COUNT))
    .flatMap(listExerciseIds);
  return [...new Set(exerciseIds)]
    .map(getExercise)
    .filter(exercise => !exercise.isArchived)
    .slice(0, MAX_EXERCISE_COUNT);
}
