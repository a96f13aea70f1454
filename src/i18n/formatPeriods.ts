import { format } from 'date-fns/format';
import {
  countDaysBetween,
  getMonthKey,
  getWeekRange,
  parseLocalDate,
  type DateRange,
  type LocalDate,
} from '@/domain/calendar';
import { formatDatePattern } from './formatDates';
import { i18n } from './i18n';

/** Returns `18 – 24 January` or `28 Dec – 3 Jan`, with the year unless it is today's. */
export function formatDateRange({ first, last }: DateRange, today: LocalDate): string {
  const [firstPattern, lastPattern] =
    getMonthKey(first) === getMonthKey(last) ? ['d', 'd MMMM'] : ['d MMM', 'd MMM'];
  const firstText = format(parseLocalDate(first), firstPattern);
  return `${firstText} – ${formatDatePattern(last, today, lastPattern)}`;
}

/** Returns `This week`, `Last week` or the dates of `week`. */
export function formatRelativeWeek(week: DateRange, today: LocalDate): string {
  switch (countDaysBetween(week.first, getWeekRange(today).first)) {
    case 0:
      return i18n.t('periods.thisWeek');
    case 7:
      return i18n.t('periods.lastWeek');
    default:
      return formatDateRange(week, today);
  }
}

/** Returns `January 2027`, or `Jan 2027`. */
export function formatMonth(date: LocalDate, style: 'long' | 'short' = 'long'): string {
  return format(parseLocalDate(date), style === 'long' ? 'MMMM yyyy' : 'MMM yyyy');
}

export function formatWeekdayInitial(date: LocalDate): string {
  return format(parseLocalDate(date), 'EEEEE');
}
