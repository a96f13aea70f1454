import { z } from 'zod';
import { ANALYTICS_KEY_PREFIX, isUserDataKey, SNAPSHOT_STATE_KEY } from '@/data/storageKeys';
import { parseStoredValue } from '@/data/storedRecord';
import { hashText } from '@/domain/hash';
import type { Changes, TextStore } from './textStore';

/** What the store knows about its snapshot. It is committed with the changes that it describes. */
export type SnapshotState = {
  /** Counts completed snapshot updates. A snapshot with a higher one proves a rollback. */
  revision: number;
  /** The exclusive or of the hashes of all keys. A mismatch proves that a key was lost. */
  keyChecksum: number;
  /** The user data that changed after the last snapshot update. */
  pendingKeys: Record<string, 'written' | 'removed'>;
};

export const INITIAL_SNAPSHOT_STATE: SnapshotState = {
  revision: 0,
  keyChecksum: 0,
  pendingKeys: {},
};

const snapshotStateSchema = z.object({
  revision: z.int(),
  keyChecksum: z.int(),
  pendingKeys: z.record(z.string(), z.enum(['written', 'removed'])),
});

export function readSnapshotState(store: TextStore): SnapshotState | undefined {
  return parseStoredValue(store.getString(SNAPSHOT_STATE_KEY), snapshotStateSchema);
}

function isChecksummedKey(key: string): boolean {
  return key !== SNAPSHOT_STATE_KEY && !key.startsWith(ANALYTICS_KEY_PREFIX);
}

export function computeKeyChecksum(store: TextStore): number {
  return store
    .listKeys('')
    .filter(isChecksummedKey)
    .reduce((checksum, key) => checksum ^ hashText(key), 0);
}

/** Commits `changes` together with `state`, updated for them. An unchanged state is not written. */
export function commitWithState(store: TextStore, state: SnapshotState, changes: Changes): void {
  let { keyChecksum } = state;
  const pendingKeys = { ...state.pendingKeys };
  changes.forEach((text, key) => {
    const exists = store.getString(key) !== undefined;
    if (isChecksummedKey(key) && exists !== (text !== null)) {
      keyChecksum ^= hashText(key);
    }
    if (isUserDataKey(key)) {
      pendingKeys[key] = text === null ? 'removed' : 'written';
    }
  });
  const stateText = JSON.stringify({ revision: state.revision, keyChecksum, pendingKeys });
  const isStateUnchanged = stateText === store.getString(SNAPSHOT_STATE_KEY);
  store.commit(isStateUnchanged ? changes : new Map([...changes, [SNAPSHOT_STATE_KEY, stateText]]));
}
