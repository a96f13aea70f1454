import { createStore } from 'zustand/vanilla';
import type { Database } from '@/data/database';
import { StorageWriteError } from '@/data/errors';
import { activeWorkoutRecord } from '@/data/recordDefinitions';
import type { ActiveWorkout } from '@/domain/workout';
import type { ValueStore } from './valueStore';

export type ActiveWorkoutState = {
  workout: ActiveWorkout | null;
  /** True while `workout` has edits that exist only in memory. */
  hasSaveError: boolean;
};

export type ActiveWorkoutStore = ValueStore<ActiveWorkoutState> & {
  /** Autosaves `workout`. When the write fails, it stays in memory with `hasSaveError`. */
  setWorkout: (workout: ActiveWorkout) => void;
  /** Like `setWorkout`. Does nothing when no workout is active. */
  updateWorkout: (update: (workout: ActiveWorkout) => ActiveWorkout) => void;
  /** Throws `StorageWriteError`, and keeps the workout, when the write fails. */
  removeWorkout: () => void;
};

export function createActiveWorkoutStore(database: Database): ActiveWorkoutStore {
  const readState = (): ActiveWorkoutState => ({
    workout: database.read(activeWorkoutRecord) ?? null,
    hasSaveError: false,
  });
  const state = createStore(() => ({ value: readState() }));
  const getValue = () => state.getState().value;

  database.subscribe(changedKeys => {
    if (changedKeys.has(activeWorkoutRecord.key)) {
      state.setState({ value: readState() });
    }
  });

  function setWorkout(workout: ActiveWorkout): void {
    try {
      database.write(activeWorkoutRecord, workout);
    } catch (error) {
      if (!(error instanceof StorageWriteError)) {
        throw error;
      }
      state.setState({ value: { workout, hasSaveError: true } });
    }
  }

  return {
    state,
    getValue,
    setWorkout,
    updateWorkout(update) {
      const { workout } = getValue();
      if (workout) {
        setWorkout(update(workout));
      }
    },
    removeWorkout: () => database.remove(activeWorkoutRecord.key),
  };
}
