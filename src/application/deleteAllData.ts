import { StorageWriteError } from '@/data/errors';
import { ensureCurrentFormat } from '@/data/formatVersion';
import type { Application } from './application';

/** Removes every record, the snapshot and the shared exports. An analytics opt-out stays. */
export function deleteAllData({ services, database, stores }: Application): void {
  const { analytics } = stores.settings.getValue();
  const keys = database.listKeys('');
  try {
    services.fileSharing.removeSharedFiles();
    database.clear();
  } catch (error) {
    throw new StorageWriteError(keys, error);
  }
  database.transact(() => {
    ensureCurrentFormat(database);
    stores.settings.updateValue(settings => ({ ...settings, analytics }));
    // A workout that a full disk kept from being stored exists only in memory.
    stores.activeWorkout.removeWorkout();
  });
}
