import type { Application } from '@/application/application';
import type { HealthImportProblem } from '@/domain/healthImport';
import type { HealthMetric } from '@/domain/healthSample';
import type { HealthSource } from '@/services/healthSource';
import { applyTimeout } from './applyTimeout';

export type HealthAccess =
  | { grantedMetrics: readonly HealthMetric[]; problem?: undefined }
  | { problem: HealthImportProblem };

async function queryAccess(
  source: HealthSource,
  listMetrics: () => Promise<readonly HealthMetric[]>,
): Promise<HealthAccess> {
  try {
    const availability = await applyTimeout(source.connect());
    if (availability !== 'available') {
      return { problem: availability };
    }
    const grantedMetrics = await listMetrics();
    return grantedMetrics.length > 0 ? { grantedMetrics } : { problem: 'denied' };
  } catch {
    return { problem: 'unreachable' };
  }
}

/** Asks for permission. The dialog has no timeout, since it waits for the user. Never rejects. */
export function requestHealthAccess({ services }: Application): Promise<HealthAccess> {
  return queryAccess(services.healthSource, services.healthSource.requestAccess);
}

/** Returns the current permissions without a dialog. Never rejects. */
export function checkHealthAccess({ services }: Application): Promise<HealthAccess> {
  const { healthSource } = services;
  return queryAccess(healthSource, () => applyTimeout(healthSource.listGrantedMetrics()));
}

/** Turns the import off, and keeps the samples. `problem` is the reason to show, if any. */
export function disableHealthImport(
  { database, stores }: Application,
  problem: HealthImportProblem | null = null,
): void {
  database.transact(() => {
    stores.settings.updateValue(settings => ({ ...settings, healthImport: false }));
    stores.healthImportStatus.updateValue(status => ({ ...status, problem }));
  });
}

/** Turns the import on when `access` grants a metric, and off when it does not. */
export function applyHealthAccess(application: Application, access: HealthAccess): void {
  if (access.problem) {
    disableHealthImport(application, access.problem);
    return;
  }
  const { database, stores } = application;
  const { grantedMetrics } = access;
  const status = stores.healthImportStatus.getValue();
  // A newly granted metric has no history yet, so the next sync counts as a first one.
  const hasNewMetric = grantedMetrics.some(metric => !status.grantedMetrics.includes(metric));
  database.transact(() => {
    stores.settings.updateValue(settings => ({
      ...settings,
      healthImport: true,
      lastHealthSync: hasNewMetric ? null : settings.lastHealthSync,
    }));
    stores.healthImportStatus.updateValue(() => ({
      grantedMetrics,
      problem: null,
      importedRange: hasNewMetric ? null : status.importedRange,
    }));
  });
}
