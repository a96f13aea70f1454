import { z } from 'zod';
import { StorageWriteError } from '@/data/errors';
import { JOURNAL_KEY } from '@/data/storageKeys';
import { parseStoredValue } from '@/data/storedRecord';
import type { KeyValueStore } from '@/services/keyValueStore';
import type { Changes, TextStore } from './textStore';

export type AtomicStore = TextStore & {
  /** The text of the journal, when it could not be parsed at opening. */
  damagedJournal: string | undefined;
};

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

/**
 * Adds multi-key transactions to `store` with a redo journal. Writing the journal commits the
 * transaction. If the process is killed or the disk fills while its keys are written, reads are
 * answered from the journal, and it is applied again at the next commit or launch.
 */
export function createAtomicStore(store: KeyValueStore): AtomicStore {
  const journalText = store.getString(JOURNAL_KEY);
  const journalEntries = parseStoredValue(journalText, journalSchema);
  let journal: Changes = new Map(journalEntries);

  function writeKeys(changes: Changes): void {
    for (const [key, text] of changes) {
      if (text === null) {
        store.remove(key);
      } else {
        store.set(key, text);
      }
    }
  }

  function applyJournal(): void {
    if (journal.size > 0) {
      writeKeys(journal);
      store.remove(JOURNAL_KEY);
      journal = new Map();
    }
  }

  function tryApplyJournal(): void {
    try {
      applyJournal();
    } catch {
      // The journal is durable, so the transaction stands. The next commit reports the failure.
    }
  }

  function commit(changes: Changes): void {
    try {
      applyJournal();
      if (changes.size > 1) {
        store.set(JOURNAL_KEY, JSON.stringify([...changes]));
        journal = changes;
      } else {
        writeKeys(changes);
      }
    } catch (error) {
      throw new StorageWriteError([...changes.keys()], error);
    }
    tryApplyJournal();
  }

  function getString(key: string): string | undefined {
    return journal.has(key) ? (journal.get(key) ?? undefined) : store.getString(key);
  }

  function listKeys(prefix: string): string[] {
    const keys = new Set([...store.getAllKeys(), ...journal.keys()]);
    keys.delete(JOURNAL_KEY);
    return [...keys].filter(key => key.startsWith(prefix) && journal.get(key) !== null);
  }

  function clear(): void {
    store.clear();
    journal = new Map();
  }

  tryApplyJournal();
  const damagedJournal = journalEntries ? undefined : journalText;
  return { getString, listKeys, commit, clear, damagedJournal };
}
