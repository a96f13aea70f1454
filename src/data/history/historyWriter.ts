import type { Database } from '@/data/database';
import { INDEX_KEY_PREFIX } from '@/data/storageKeys';
import type { ExerciseLookup } from '@/domain/exercise';
import type { FinishedWorkout } from '@/domain/workout';
import { updateDateIndex } from './dateIndex';
import { updateExerciseIndex } from './exerciseIndex';
import type { HistoryChange } from './historyChange';
import { getWorkoutRecord } from './historyRecords';
import { readAllWorkouts, readWorkouts } from './workoutQueries';

/** Each function is one transaction, which includes the indexes and records. */
export type HistoryWriter = {
  /** Adds workouts, and replaces those whose id is stored already. */
  saveWorkouts: (workouts: readonly FinishedWorkout[]) => void;
  removeWorkouts: (workoutIds: readonly string[]) => void;
  /** Reads every workout. */
  rebuildIndexes: () => void;
};

export function createHistoryWriter(
  database: Database,
  getExercise: ExerciseLookup,
): HistoryWriter {
  function updateIndexes(change: HistoryChange): void {
    updateDateIndex(database, change);
    updateExerciseIndex(database, change, getExercise);
  }

  function replaceWorkouts(workoutIds: readonly string[], added: readonly FinishedWorkout[]): void {
    database.transact(() => {
      const removed = readWorkouts(database, [...new Set(workoutIds)]);
      removed.forEach(workout => database.remove(getWorkoutRecord(workout.id).key));
      added.forEach(workout => database.write(getWorkoutRecord(workout.id), workout));
      updateIndexes({ removed, added });
    });
  }

  return {
    saveWorkouts: workouts =>
      replaceWorkouts(
        workouts.map(workout => workout.id),
        workouts,
      ),
    removeWorkouts: workoutIds => replaceWorkouts(workoutIds, []),
    rebuildIndexes: () =>
      database.transact(() => {
        database.listKeys(INDEX_KEY_PREFIX).forEach(database.remove);
        updateIndexes({ removed: [], added: readAllWorkouts(database) });
      }),
  };
}
