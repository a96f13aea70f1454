import { ignoreStorageWriteError } from '@/data/errors';
import { addDamageCounts, NO_DAMAGE } from '@/data/storage/damageCounts';
import { REPAIR_REQUIRED_KEY } from '@/data/storageKeys';
import type { Application } from './application';

/**
 * After damage was found, rebuilds the indexes and adds the damage to the report for the user. On a
 * full disk the repair stays required, and runs again at the next launch.
 */
export function repairStorage({ database, stores }: Application): void {
  if (!database.findUnrepairedDamage()) {
    return;
  }
  ignoreStorageWriteError(() =>
    database.transact(() => {
      stores.history.getValue().rebuildIndexes();
      // The rebuild reads every workout, so it can find more damage.
      const damageCounts = database.findUnrepairedDamage() ?? NO_DAMAGE;
      stores.damageReport.updateValue(report => addDamageCounts(report, damageCounts));
      database.remove(REPAIR_REQUIRED_KEY);
    }),
  );
}
