import type { Application } from '@/application/application';
import { addCalendarDays, type LocalDate } from '@/domain/calendar';
import { isPlausibleValue, type HealthMetric, type HealthSample } from '@/domain/healthSample';
import { HealthRateLimitError } from '@/services/healthSource';
import { applyTimeout, TimeoutError } from './applyTimeout';

type ReadRequest = {
  metrics: readonly HealthMetric[];
  /** Newest first. */
  dates: readonly LocalDate[];
  today: LocalDate;
  isCancelled: () => boolean;
};

/** `failedDate` is the date at which reading stopped. Every later date has been read. */
export type ReadResult = { samples: HealthSample[]; failedDate?: LocalDate };

/**
 * Without the history permission, the store can refuse data from more than 30 days before the grant.
 * The margin covers the part of today that has passed and the evening before a night of sleep.
 */
const UNRESTRICTED_DAY_COUNT = 28;

/** Reads one day and metric at a time, and stops at the first failure. Never rejects. */
export async function readHealthSamples(
  { services }: Application,
  { metrics, dates, today, isCancelled }: ReadRequest,
): Promise<ReadResult> {
  const samples: HealthSample[] = [];
  const firstUnrestrictedDate = addCalendarDays(today, -UNRESTRICTED_DAY_COUNT);
  for (const date of dates) {
    for (const metric of metrics) {
      if (isCancelled()) {
        return { samples, failedDate: date };
      }
      try {
        const value = await applyTimeout(services.healthSource.readDailyValue(metric, date));
        if (value !== undefined && isPlausibleValue(metric, value)) {
          samples.push({ id: services.createId(), metric, value, date, source: 'health' });
        }
      } catch (error) {
        const isTransient = error instanceof TimeoutError || error instanceof HealthRateLimitError;
        if (isTransient || date >= firstUnrestrictedDate) {
          return { samples, failedDate: date };
        }
      }
    }
  }
  return { samples };
}
