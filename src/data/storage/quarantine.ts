import {
  isUserDataKey,
  JOURNAL_KEY,
  QUARANTINE_KEY_PREFIX,
  REPAIR_REQUIRED_KEY,
} from '@/data/storageKeys';
import { addDamageCounts, NO_DAMAGE, parseDamageCounts, type DamageCounts } from './damageCounts';
import type { Changes, TextStore } from './textStore';

export type QuarantineStore = TextStore & {
  /**
   * Moves `damagedText` from `key` to `quarantine/<key>#<n>`, where nothing overwrites it, and
   * stores `restoredText` in its place.
   */
  quarantine: (key: string, damagedText: string, restoredText?: string) => void;
};

function countDamage(key: string, isRestored: boolean): DamageCounts {
  if (!isUserDataKey(key)) {
    return NO_DAMAGE;
  }
  return isRestored ? { restoredCount: 1, lostCount: 0 } : { restoredCount: 0, lostCount: 1 };
}

export function addQuarantine(store: TextStore): QuarantineStore {
  /** Moves that a full disk has delayed. They precede any write that would replace the value. */
  const pendingChanges = new Map<string, string | null>();

  function getString(key: string): string | undefined {
    return pendingChanges.has(key) ? (pendingChanges.get(key) ?? undefined) : store.getString(key);
  }

  function commit(changes: Changes): void {
    store.commit(pendingChanges.size > 0 ? new Map([...pendingChanges, ...changes]) : changes);
    pendingChanges.clear();
  }

  function findUnusedKey(key: string, copyNumber = 1): string {
    const quarantineKey = `${QUARANTINE_KEY_PREFIX}${key}#${copyNumber}`;
    return getString(quarantineKey) === undefined
      ? quarantineKey
      : findUnusedKey(key, copyNumber + 1);
  }

  function quarantine(key: string, damagedText: string, restoredText?: string): void {
    const damageCounts = addDamageCounts(
      parseDamageCounts(getString(REPAIR_REQUIRED_KEY)),
      countDamage(key, restoredText !== undefined),
    );
    pendingChanges.set(findUnusedKey(key), damagedText);
    pendingChanges.set(REPAIR_REQUIRED_KEY, JSON.stringify(damageCounts));
    // A damaged journal is replaced by the journal of this commit, and removed with it.
    if (key !== JOURNAL_KEY) {
      pendingChanges.set(key, restoredText ?? null);
    }
    try {
      commit(new Map());
    } catch {
      // The move stays in pendingChanges, and the next commit reports the failure.
    }
  }

  function clear(): void {
    store.clear();
    pendingChanges.clear();
  }

  return { getString, listKeys: store.listKeys, commit, clear, quarantine };
}
