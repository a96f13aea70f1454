import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date in the user's time zone, formatted as `yyyy-MM-dd`. Sorts chronologically. */
export type LocalDate = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** Both bounds are inclusive. */
export type DateRange = { first: LocalDate; last: LocalDate };

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export function toLocalDate(time: Timestamp | Date): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns local midnight at the start of `date`. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns a negative count when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(end), parseLocalDate(start));
}

/** Returns the ISO week, Monday to Sunday, that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const first = toLocalDate(startOfISOWeek(parseLocalDate(date)));
  return { first, last: addCalendarDays(first, 6) };
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return range.first <= date && date <= range.last;
}

/** Returns `yyyy`. */
export function getYearKey(date: LocalDate): string {
  return date.slice(0, 4);
}

/** Returns `yyyy-MM`. */
export function getMonthKey(date: LocalDate): string {
  return date.slice(0, 7);
}
