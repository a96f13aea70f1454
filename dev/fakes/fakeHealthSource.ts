import { countDaysBetween, type LocalDate } from '@/domain/calendar';
import { HEALTH_METRICS, type HealthMetric } from '@/domain/healthSample';
import { roundToDecimals } from '@/domain/numberRange';
import { createRandomSource } from '@/domain/random';
import type { HealthAvailability, HealthSource } from '@/services/healthSource';

export type FakeHealthSource = HealthSource & {
  availability: HealthAvailability;
  /** What the permission dialog grants and later checks report. Empty is a denial. */
  grantedMetrics: readonly HealthMetric[];
  /** While true, no request settles. */
  isUnresponsive: boolean;
  /** Answers each read. It may throw. */
  getValue: (metric: HealthMetric, date: LocalDate) => number | undefined;
  reads: { metric: HealthMetric; date: LocalDate }[];
  openedSettingsCount: number;
  /** Acts as a tap on the privacy link of the permission dialog. */
  requestRationale: () => void;
};

const CANNED_VALUES = {
  bodyweight: { mean: 82.5, drift: 1.6, noise: 0.25 },
  sleepHours: { mean: 7.4, drift: 0.2, noise: 0.9 },
  restingHr: { mean: 56, drift: 2, noise: 2.5 },
  hrv: { mean: 62, drift: -5, noise: 8 },
};

/** Returns a plausible value that depends only on `metric` and `date`. Sleep is never short. */
export function getCannedValue(metric: HealthMetric, date: LocalDate): number {
  const { mean, drift, noise } = CANNED_VALUES[metric];
  const dayIndex = countDaysBetween('2027-01-23', date);
  const random = createRandomSource(dayIndex ** 2 * 31 + HEALTH_METRICS.indexOf(metric));
  return roundToDecimals(mean - drift * Math.sin(dayIndex / 70) + noise * (2 * random() - 1), 1);
}

export function createFakeHealthSource(): FakeHealthSource {
  const rationaleListeners = new Set<() => void>();

  function createResponse<Value>(getResponse: () => Value): Promise<Value> {
    return new Promise(resolve => {
      if (!source.isUnresponsive) resolve(getResponse());
    });
  }

  const source: FakeHealthSource = {
    availability: 'available',
    grantedMetrics: HEALTH_METRICS,
    isUnresponsive: false,
    getValue: getCannedValue,
    reads: [],
    openedSettingsCount: 0,
    requestRationale: () => rationaleListeners.forEach(listener => listener()),
    connect: () => createResponse(() => source.availability),
    requestAccess: () => createResponse(() => source.grantedMetrics),
    listGrantedMetrics: () => createResponse(() => source.grantedMetrics),
    readDailyValue(metric, date) {
      source.reads.push({ metric, date });
      return createResponse(() => source.getValue(metric, date));
    },
    openSettings() {
      source.openedSettingsCount += 1;
    },
    subscribeToRationaleRequests(listener) {
      rationaleListeners.add(listener);
      return () => rationaleListeners.delete(listener);
    },
  };
  return source;
}
