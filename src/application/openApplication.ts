import { createDatabase } from '@/data/database';
import { ensureCurrentFormat } from '@/data/formatVersion';
import { createDefaultSettings } from '@/domain/settings';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/stores';
import type { Application } from './application';
import { undoIncompleteImports } from './import/undoImport';
import { repairStorage } from './storageRepair';

/** Opens and checks the store. Throws `NewerFormatError` when a later version wrote it. */
export function openApplication(services: Services): Application {
  const database = createDatabase(services);
  ensureCurrentFormat(database);
  const defaultSettings = createDefaultSettings(services.getRegionalUnit());
  const stores = createStores(database, defaultSettings, services.clock.getTime);
  const application = { services, database, stores };

  repairStorage(application);
  undoIncompleteImports(application);
  // Deferred, because damage can be found while React renders or a transaction runs.
  database.subscribeToDamage(() => setTimeout(() => repairStorage(application)));
  return application;
}
