import { StorageWriteError } from '@/data/errors';
import { getOriginalKey, QUARANTINE_KEY_PREFIX, REPAIR_REQUIRED_KEY } from '@/data/quarantine';
import { INDEX_KEY_PREFIX } from '@/data/storedRecord';
import type { Application } from './application';

/** After a value was quarantined, rebuilds the indexes and updates the report for the user. */
export function repairStorage({ database, stores }: Application): void {
  if (!database.isRepairRequired()) {
    return;
  }
  try {
    database.transact(() => {
      stores.history.getValue().rebuildIndexes();
      const damagedCount = database
        .listKeys(QUARANTINE_KEY_PREFIX)
        .filter(key => !getOriginalKey(key).startsWith(INDEX_KEY_PREFIX)).length;
      stores.damageReport.updateValue(report => ({ ...report, damagedCount }));
      database.remove(REPAIR_REQUIRED_KEY);
    });
  } catch (error) {
    // On a full disk the repair stays required, and runs again at the next launch.
    if (!(error instanceof StorageWriteError)) {
      throw error;
    }
  }
}
