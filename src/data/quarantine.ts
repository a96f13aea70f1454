import { JOURNAL_KEY, type AtomicStore, type Changes } from './atomicStore';

export const QUARANTINE_KEY_PREFIX = 'quarantine/';
/** Present from the moment a value is quarantined until the store has been repaired. */
export const REPAIR_REQUIRED_KEY = 'repair-required';

export type QuarantiningStore = Omit<AtomicStore, 'damagedJournal'> & {
  /** Moves `text` from `key` to `quarantine/<key>#<n>`, where nothing overwrites it. */
  quarantine: (key: string, text: string) => void;
};

/** Returns the key under which the value at `quarantineKey` was stored. */
export function getOriginalKey(quarantineKey: string): string {
  return quarantineKey.slice(QUARANTINE_KEY_PREFIX.length, quarantineKey.lastIndexOf('#'));
}

export function addQuarantine(store: AtomicStore): QuarantiningStore {
  /** Moves that a full disk has delayed. They precede any write that would replace the value. */
  const pendingChanges = new Map<string, string | null>();

  function getString(key: string): string | undefined {
    return pendingChanges.has(key) ? (pendingChanges.get(key) ?? undefined) : store.getString(key);
  }

  function commit(changes: Changes): void {
    store.commit(new Map([...pendingChanges, ...changes]));
    pendingChanges.clear();
  }

  function quarantine(key: string, text: string): void {
    let copyNumber = 1;
    while (getString(`${QUARANTINE_KEY_PREFIX}${key}#${copyNumber}`) !== undefined) {
      copyNumber += 1;
    }
    pendingChanges.set(`${QUARANTINE_KEY_PREFIX}${key}#${copyNumber}`, text);
    pendingChanges.set(REPAIR_REQUIRED_KEY, 'true');
    // The journal is replaced by the journal of this commit, and removed with it.
    if (key !== JOURNAL_KEY) {
      pendingChanges.set(key, null);
    }
    try {
      commit(new Map());
    } catch {
      // The move stays in pendingChanges, and the next commit reports the failure.
    }
  }

  if (store.damagedJournal !== undefined) {
    quarantine(JOURNAL_KEY, store.damagedJournal);
  }
  return { getString, listKeys: store.listKeys, commit, quarantine };
}
