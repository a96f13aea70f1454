import { groupBy } from '@/domain/collections';
import {
  compareChronologically,
  type FinishedWorkout,
  type WorkoutReference,
} from '@/domain/workout';

/** An edited workout is in both lists: its stored version and its new one. */
export type HistoryChange = {
  removed: readonly FinishedWorkout[];
  added: readonly FinishedWorkout[];
};

/** Splits `change` into one change for each key that `listKeys` returns for a workout. */
export function partitionChange(
  change: HistoryChange,
  listKeys: (workout: FinishedWorkout) => string[],
): Map<string, HistoryChange> {
  const groupWorkouts = (workouts: readonly FinishedWorkout[]) =>
    groupBy(
      workouts.flatMap(workout => listKeys(workout).map(key => ({ key, workout }))),
      entry => entry.key,
    );
  const removedGroups = groupWorkouts(change.removed);
  const addedGroups = groupWorkouts(change.added);
  const keys = [...new Set([...removedGroups.keys(), ...addedGroups.keys()])];
  return new Map(
    keys.map(key => [
      key,
      {
        removed: removedGroups.get(key)?.map(entry => entry.workout) ?? [],
        added: addedGroups.get(key)?.map(entry => entry.workout) ?? [],
      },
    ]),
  );
}

/** Returns `entries` after `change`, oldest first. */
export function applyChangeToEntries<Entry extends WorkoutReference>(
  entries: readonly Entry[],
  change: HistoryChange,
  createEntry: (workout: FinishedWorkout) => Entry,
): Entry[] {
  const changedIds = new Set([...change.removed, ...change.added].map(workout => workout.id));
  return [
    ...entries.filter(entry => !changedIds.has(entry.workoutId)),
    ...change.added.map(createEntry),
  ].sort(compareChronologically);
}
