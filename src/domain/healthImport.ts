import {
  addCalendarDays,
  countDaysBetween,
  isDateInRange,
  toLocalDate,
  type DateRange,
  type LocalDate,
  type Timestamp,
} from './calendar';
import type { HealthMetric } from './healthSample';

export const HEALTH_IMPORT_PROBLEMS = [
  'denied',
  'unavailable',
  'updateRequired',
  'unreachable',
] as const;
export type HealthImportProblem = (typeof HEALTH_IMPORT_PROBLEMS)[number];

export type HealthImportStatus = {
  grantedMetrics: readonly HealthMetric[];
  problem: HealthImportProblem | null;
  /** Dates that an interrupted sync has stored, so that a long backlog ends despite rate limits. */
  importedRange: DateRange | null;
};

export const INITIAL_HEALTH_IMPORT_STATUS: HealthImportStatus = {
  grantedMetrics: [],
  problem: null,
  importedRange: null,
};

const FIRST_SYNC_DAY_COUNT = 90;

/** Watches deliver late, so a date is final only after this many days. */
const REREAD_DAY_COUNT = 7;

/** Returns the dates that a sync must read, newest first. */
export function listSyncDates(
  today: LocalDate,
  lastSyncTime: Timestamp | null,
  importedRange: DateRange | null,
): LocalDate[] {
  const dayCount =
    lastSyncTime === null
      ? FIRST_SYNC_DAY_COUNT
      : Math.max(countDaysBetween(toLocalDate(lastSyncTime), today), 0) + REREAD_DAY_COUNT + 1;
  const finalRange = importedRange && {
    first: importedRange.first,
    last: addCalendarDays(importedRange.last, -REREAD_DAY_COUNT - 1),
  };
  return Array.from({ length: dayCount }, (_, daysAgo) => addCalendarDays(today, -daysAgo)).filter(
    date => !finalRange || !isDateInRange(date, finalRange),
  );
}

/** A retry that fails early must not discard the progress of the attempt before it. */
export function selectLongerRange(range: DateRange, previousRange: DateRange | null): DateRange {
  const countDays = ({ first, last }: DateRange) => countDaysBetween(first, last);
  return previousRange && countDays(previousRange) > countDays(range) ? previousRange : range;
}
