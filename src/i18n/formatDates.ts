import { format } from 'date-fns/format';
import {
  countDaysBetween,
  getYearKey,
  HOUR_MS,
  MINUTE_MS,
  parseLocalDate,
  type LocalDate,
  type Timestamp,
} from '@/domain/calendar';
import { i18n } from './i18n';

const DATE_PATTERNS = { short: 'd MMM', medium: 'EEE d MMM', long: 'EEEE d MMMM' } as const;

/** Formats `date` with the date-fns `pattern`, followed by the year unless it is today's. */
export function formatDatePattern(date: LocalDate, today: LocalDate, pattern: string): string {
  const yearPattern = getYearKey(date) === getYearKey(today) ? '' : ' yyyy';
  return format(parseLocalDate(date), pattern + yearPattern);
}

/** Returns `21 Jan`, `Thu 21 Jan` or `Thursday 21 January`, with the year unless it is today's. */
export function formatDate(
  date: LocalDate,
  today: LocalDate,
  style: keyof typeof DATE_PATTERNS = 'medium',
): string {
  return formatDatePattern(date, today, DATE_PATTERNS[style]);
}

/** Returns `Today`, `Yesterday` or the date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  switch (countDaysBetween(date, today)) {
    case 0:
      return i18n.t('common.today');
    case 1:
      return i18n.t('common.yesterday');
    default:
      return formatDate(date, today);
  }
}

/** Follows the phone's locale. No formatter is cached, because it would keep an old time zone. */
export function formatTimeOfDay(time: Timestamp): string {
  return new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' }).format(time);
}

/** Returns `54 min`, `1 h` or `3 h 47 min`. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('common.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('common.hours', { hours })
    : i18n.t('common.hoursAndMinutes', { hours, minutes });
}

/** Like `formatDuration`, in whole hours from 3 hours and in whole days from 2 days. */
export function formatApproximateDuration(durationMs: number): string {
  const hours = Math.round(durationMs / HOUR_MS);
  if (hours >= 48) {
    return i18n.t('common.days', { days: Math.round(hours / 24) });
  }
  return formatDuration(durationMs >= 3 * HOUR_MS ? hours * HOUR_MS : durationMs);
}

/** Returns `1:24` or `1:02:05`. */
export function formatClock(totalSeconds: number): string {
  const padDigits = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padDigits(Math.floor(totalSeconds) % 60);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
