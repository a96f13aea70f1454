import type { LocalDate } from '@/domain/calendar';
import type { HealthMetric } from '@/domain/healthSample';

export type HealthAvailability = 'available' | 'updateRequired' | 'unavailable';

/** Read access to the phone's health store. Any promise may reject, or never settle. */
export type HealthSource = {
  /** Must resolve with `available` before any other promise is requested. */
  connect: () => Promise<HealthAvailability>;
  /** Shows the system's permission dialog, and resolves with the metrics that may be read. */
  requestAccess: () => Promise<readonly HealthMetric[]>;
  listGrantedMetrics: () => Promise<readonly HealthMetric[]>;
  /** Resolves with the value of one local day, or with undefined when that day has no data. */
  readDailyValue: (metric: HealthMetric, date: LocalDate) => Promise<number | undefined>;
  /** Opens the system page where the user grants access. */
  openSettings: () => void;
  /** Calls `listener` when the system asks for the privacy policy. Returns the unsubscribe function. */
  subscribeToRationaleRequests: (listener: () => void) => () => void;
};

/** The store refuses reads until its quota refills. */
export class HealthRateLimitError extends Error {}
