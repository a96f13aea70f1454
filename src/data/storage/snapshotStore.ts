import { WORKOUT_KEY_PREFIX } from '@/data/storageKeys';
import type { SnapshotFiles } from './snapshotFiles';
import { reconcileWithSnapshot } from './snapshotRecovery';
import { commitWithState, INITIAL_SNAPSHOT_STATE, readSnapshotState } from './snapshotState';
import type { Changes, TextStore } from './textStore';

export type SnapshotStore = TextStore & {
  /** Returns the snapshot's copy of `key`. */
  readSnapshot: (key: string) => string | undefined;
  /** True when `key` changed after the last snapshot update, so that its copy may be older. */
  isCopyPending: (key: string) => boolean;
  /**
   * Copies a bounded number of changed keys to the snapshot, and returns whether more are waiting.
   * After a failure it returns false, and the keys are copied by a later call.
   */
  updateSnapshot: () => boolean;
};

const MAX_FILES_PER_UPDATE = 25;

function removesWorkout(changes: Changes): boolean {
  return [...changes].some(([key, text]) => text === null && key.startsWith(WORKOUT_KEY_PREFIX));
}

/** Keeps a copy of each key of user data in a file of its own. */
export function addSnapshots(store: TextStore, files: SnapshotFiles): SnapshotStore {
  /** The pending keys that are copied already. The stored list is emptied once all are. */
  const copiedKeys = new Set<string>();
  const readState = () => readSnapshotState(store) ?? INITIAL_SNAPSHOT_STATE;

  function copyPendingKeys(): boolean {
    const state = readState();
    const pendingEntries = Object.entries(state.pendingKeys);
    const remainingEntries = pendingEntries.filter(([key]) => !copiedKeys.has(key));
    for (const [key, status] of remainingEntries.slice(0, MAX_FILES_PER_UPDATE)) {
      const text = status === 'removed' ? null : store.getString(key);
      if (text !== undefined) {
        files.writeEntry({ key, text });
      }
      copiedKeys.add(key);
    }
    if (remainingEntries.length > MAX_FILES_PER_UPDATE) {
      return true;
    }
    if (pendingEntries.length > 0) {
      // The store's revision rises first, so that a kill between the two is not read as a rollback.
      const revision = state.revision + 1;
      commitWithState(store, { ...state, revision, pendingKeys: {} }, new Map());
      copiedKeys.clear();
      files.writeRevision(revision);
    }
    return false;
  }

  function updateSnapshot(): boolean {
    try {
      return copyPendingKeys();
    } catch {
      return false;
    }
  }

  reconcileWithSnapshot(store, files);
  return {
    ...store,
    commit(changes) {
      commitWithState(store, readState(), changes);
      changes.forEach((_text, key) => copiedKeys.delete(key));
      // A deletion does not wait for the next update: a repair before it would restore the workout.
      let isUpdateRequired = removesWorkout(changes);
      while (isUpdateRequired) {
        isUpdateRequired = updateSnapshot();
      }
    },
    clear() {
      // The files go first: an empty store beside a snapshot would be restored from it.
      files.clear();
      copiedKeys.clear();
      store.clear();
    },
    readSnapshot: key => files.readEntry(key)?.text ?? undefined,
    isCopyPending: key => key in readState().pendingKeys,
    updateSnapshot,
  };
}
