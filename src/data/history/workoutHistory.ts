import type { Database } from '@/data/database';
import type { ExerciseLookup } from '@/domain/exercise';
import { createExerciseQueries, type ExerciseQueries } from './exerciseQueries';
import { createHistoryWriter, type HistoryWriter } from './historyWriter';
import { createWorkoutQueries, type WorkoutQueries } from './workoutQueries';

/** The repository of finished workouts. */
export type WorkoutHistory = WorkoutQueries & ExerciseQueries & HistoryWriter;

export function createWorkoutHistory(
  database: Database,
  getExercise: ExerciseLookup,
): WorkoutHistory {
  return {
    ...createWorkoutQueries(database),
    ...createExerciseQueries(database, getExercise),
    ...createHistoryWriter(database, getExercise),
  };
}
