import type { Database } from '@/data/database';
import type { Timestamp } from '@/domain/calendar';
import type { ExerciseLookup } from '@/domain/exercise';
import { createExerciseQueries, type ExerciseQueries } from './exerciseQueries';
import { createHistoryWriter, type HistoryWriter } from './historyWriter';
import { createWorkoutQueries, type WorkoutQueries } from './workoutQueries';

/** The repository of finished workouts. */
export type WorkoutHistory = WorkoutQueries & ExerciseQueries & HistoryWriter;

export function createWorkoutHistory(
  database: Database,
  getExercise: ExerciseLookup,
  getTime: () => Timestamp,
): WorkoutHistory {
  return {
    ...createWorkoutQueries(database),
    ...createExerciseQueries(database, getExercise, getTime),
    ...createHistoryWriter(database, getExercise),
  };
}
