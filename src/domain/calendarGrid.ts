import { addMonths } from 'date-fns/addMonths';
import {
  addCalendarDays,
  getMonthKey,
  getWeekRange,
  parseLocalDate,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from './calendar';

/** Returns Monday to Sunday of the ISO week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const { first } = getWeekRange(date);
  return Array.from({ length: 7 }, (_, dayIndex) => addCalendarDays(first, dayIndex));
}

export function addCalendarMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}

export function getMonthRange(date: LocalDate): DateRange {
  const first = `${getMonthKey(date)}-01`;
  return { first, last: addCalendarDays(addCalendarMonths(first, 1), -1) };
}

/** Returns six weeks, the most that a month spans, from the first one of the month of `date`. */
export function listMonthWeeks(date: LocalDate): LocalDate[][] {
  const { first } = getMonthRange(date);
  return Array.from({ length: 6 }, (_, weekIndex) =>
    listWeekDates(addCalendarDays(first, 7 * weekIndex)),
  );
}
