import { isUserDataKey, REPAIR_REQUIRED_KEY } from '@/data/storageKeys';
import { addDamageCounts, parseDamageCounts } from './damageCounts';
import type { SnapshotEntry, SnapshotFiles } from './snapshotFiles';
import {
  commitWithState,
  computeKeyChecksum,
  INITIAL_SNAPSHOT_STATE,
  readSnapshotState,
  type SnapshotState,
} from './snapshotState';
import type { TextStore } from './textStore';

/**
 * After a rollback the snapshot is newer than the store, so every difference is restored. In any
 * other case the store may be the newer one, so only the keys that it lost are restored.
 */
function selectEntriesToRestore(
  store: TextStore,
  entries: readonly SnapshotEntry[],
  state: SnapshotState,
  isRolledBack: boolean,
): SnapshotEntry[] {
  return entries.filter(({ key, text }) => {
    const storedText = store.getString(key) ?? null;
    return isRolledBack
      ? storedText !== text
      : storedText === null && text !== null && state.pendingKeys[key] !== 'removed';
  });
}

/**
 * The integrity check at launch. Restores what an emptied, rolled-back or truncated store is
 * missing, and schedules a copy of what the snapshot is missing. Reads no value when both are whole.
 */
export function reconcileWithSnapshot(store: TextStore, files: SnapshotFiles): void {
  const storedState = readSnapshotState(store);
  const state = storedState ?? INITIAL_SNAPSHOT_STATE;
  const keyChecksum = computeKeyChecksum(store);
  const snapshotRevision = files.readRevision();
  const hasLostKeys = keyChecksum !== state.keyChecksum;
  if (storedState && !hasLostKeys && snapshotRevision === state.revision) {
    return;
  }

  const entries = files.listEntries();
  const isRolledBack = storedState !== undefined && snapshotRevision > state.revision;
  const restoredEntries = selectEntriesToRestore(store, entries, state, isRolledBack);
  const changes = new Map(restoredEntries.map(({ key, text }) => [key, text]));

  const copiedKeys = new Set(entries.map(entry => entry.key));
  const pendingKeys = isRolledBack ? {} : { ...state.pendingKeys };
  const lostKeys = Object.keys(pendingKeys).filter(
    key => pendingKeys[key] === 'written' && !changes.has(key) && !store.getString(key),
  );
  lostKeys.forEach(key => (pendingKeys[key] = 'removed'));
  store
    .listKeys('')
    .filter(key => isUserDataKey(key) && !copiedKeys.has(key))
    .forEach(key => (pendingKeys[key] = 'written'));

  if (hasLostKeys || restoredEntries.length > 0) {
    const damageCounts = addDamageCounts(parseDamageCounts(store.getString(REPAIR_REQUIRED_KEY)), {
      restoredCount: restoredEntries.length,
      lostCount: lostKeys.length,
    });
    changes.set(REPAIR_REQUIRED_KEY, JSON.stringify(damageCounts));
  }

  const revision = Math.max(state.revision, snapshotRevision);
  try {
    commitWithState(store, { revision, keyChecksum, pendingKeys }, changes);
  } catch (error) {
    // A full disk stops the launch only when the app would otherwise open with data missing.
    if (restoredEntries.length > 0) {
      throw error;
    }
  }
}
