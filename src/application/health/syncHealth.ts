import type { Application } from '@/application/application';
import { StorageWriteError } from '@/data/errors';
import { addCalendarDays, MINUTE_MS, toLocalDate, type Timestamp } from '@/domain/calendar';
import { listSyncDates, selectLongerRange } from '@/domain/healthImport';
import { applyHealthAccess, checkHealthAccess } from './healthAccess';
import { readHealthSamples, type ReadResult } from './readHealthSamples';

/** Switching apps between sets must not use up the store's read quota. */
const MIN_SYNC_INTERVAL_MS = 5 * MINUTE_MS;

function saveReadResult(
  { database, stores }: Application,
  { samples, failedDate }: ReadResult,
  startTime: Timestamp,
): void {
  database.transact(() => {
    stores.healthSamples.getValue().saveSamples(samples);
    if (failedDate === undefined) {
      stores.settings.updateValue(settings => ({ ...settings, lastHealthSync: startTime }));
      stores.healthImportStatus.updateValue(status => ({ ...status, importedRange: null }));
      return;
    }
    const readRange = { first: addCalendarDays(failedDate, 1), last: toLocalDate(startTime) };
    stores.healthImportStatus.updateValue(status => ({
      ...status,
      problem: 'unreachable',
      importedRange: selectLongerRange(readRange, status.importedRange),
    }));
  });
}

async function importSamples(application: Application, isCancelled: () => boolean): Promise<void> {
  const { services, stores } = application;
  const access = await checkHealthAccess(application);
  if (isCancelled()) return;
  if (access.problem && access.problem !== 'denied') {
    const { problem } = access;
    stores.healthImportStatus.updateValue(status => ({ ...status, problem }));
    return;
  }
  applyHealthAccess(application, access);
  if (access.problem) return;

  const startTime = services.clock.getTime();
  const { lastHealthSync } = stores.settings.getValue();
  if (lastHealthSync !== null && Math.abs(startTime - lastHealthSync) < MIN_SYNC_INTERVAL_MS) {
    return;
  }
  const today = toLocalDate(startTime);
  const { importedRange } = stores.healthImportStatus.getValue();
  const result = await readHealthSamples(application, {
    metrics: access.grantedMetrics,
    dates: listSyncDates(today, lastHealthSync, importedRange),
    today,
    isCancelled,
  });
  if (!isCancelled()) saveReadResult(application, result, startTime);
}

/**
 * Imports new samples when the import is on. It writes nothing once `signal` has aborted or the
 * import has been off, even briefly, which deleting all data also causes. After any failure,
 * `lastHealthSync` is unchanged, so the next call reads the missing dates.
 */
export async function syncHealth(application: Application, signal?: AbortSignal): Promise<void> {
  const { settings } = application.stores;
  if (!settings.getValue().healthImport) return;
  let wasDisabled = false;
  const unsubscribe = settings.state.subscribe(({ value }) => {
    wasDisabled ||= !value.healthImport;
  });
  try {
    await importSamples(application, () => wasDisabled || signal?.aborted === true);
  } catch (error) {
    if (!(error instanceof StorageWriteError)) throw error;
  } finally {
    unsubscribe();
  }
}
