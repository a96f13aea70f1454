import { JOURNAL_KEY } from '@/data/storageKeys';
import type { Services } from '@/services/services';
import { createAtomicStore } from './atomicStore';
import { addQuarantine, type QuarantineStore } from './quarantine';
import { createSnapshotFiles } from './snapshotFiles';
import { addSnapshots, type SnapshotStore } from './snapshotStore';

export type StorageServices = Pick<Services, 'keyValueStore' | 'snapshotFiles'>;
export type Storage = QuarantineStore & SnapshotStore;

/** Stacks the journal, the snapshot and the quarantine, each of which checks itself on opening. */
export function openStorage({ keyValueStore, snapshotFiles }: StorageServices): Storage {
  const atomicStore = createAtomicStore(keyValueStore);
  const snapshotStore = addSnapshots(atomicStore, createSnapshotFiles(snapshotFiles));
  const storage = { ...snapshotStore, ...addQuarantine(snapshotStore) };
  if (atomicStore.damagedJournal !== undefined) {
    storage.quarantine(JOURNAL_KEY, atomicStore.damagedJournal);
  }
  return storage;
}
