import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import type { Timestamp } from '@/domain/calendar';
import { FileRefusedError } from '@/domain/fileProblem';

/** Returns undefined for text that is no date. A date with no time is at 12:00 local time. */
export type DateCellParser = (text: string) => Timestamp | undefined;

type DateFormat = { pattern: string; locale: Locale };

const ISO_DATE_TIME = /^\d{4}-\d\d-\d\d[ T]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/;
const TIME_SUFFIX = /\s(\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]m)?)$/i;
/** `03/02/2026` is in February or in March, depending on the file. */
const ORDER_DEPENDENT_DATE = /^(\d{1,2})[/-](\d{1,2})[/-](\d\d|\d{4})\b/;

const TIME_PATTERNS = ['H:mm', 'H:mm:ss', 'h:mm a', 'h:mm:ss a', 'h:mma'];
const MONTH_NAME_LOCALES = [enUS, ptBR, es, fr, de, it, nl, pl];
/** Two-digit years are read as within 50 years of this date. */
const REFERENCE_DATE = new Date(2030, 0, 1);
const MIN_YEAR = 1970;

/** Drops the punctuation and filler words that differ between locales. */
function normalizeDateText(text: string): string {
  return text
    .replace(/(\p{L})\./gu, '$1')
    .replace(/\b(de|at|à|às|um)\s/g, ' ')
    .replace(/[\s,/.-]+/g, ' ')
    .trim();
}

/** Throws `FileRefusedError` when no date shows the order, and the order changes a date. */
function isDayFirst(linesByText: ReadonlyMap<string, number>): boolean {
  const dates = [...linesByText].flatMap(([value, line]) => {
    const match = ORDER_DEPENDENT_DATE.exec(value);
    return match ? { line, value, first: Number(match[1]), second: Number(match[2]) } : [];
  });
  const hasDayFirstDate = dates.some(date => date.first > 12 && date.second <= 12);
  const hasMonthFirstDate = dates.some(date => date.second > 12 && date.first <= 12);
  const ambiguousDate = dates.find(
    date => date.first <= 12 && date.second <= 12 && date.first !== date.second,
  );
  if (ambiguousDate && hasDayFirstDate === hasMonthFirstDate) {
    const { line, value } = ambiguousDate;
    throw new FileRefusedError({ kind: 'ambiguousDates', line, value });
  }
  return !hasMonthFirstDate;
}

function listDateFormats(numericPattern: string): DateFormat[] {
  const listYearFormats = (pattern: string, locale: Locale) =>
    ['yy', 'yyyy'].map(year => ({ pattern: `${pattern} ${year}`, locale }));
  return [
    ...listYearFormats(numericPattern, enUS),
    { pattern: 'yyyy M d', locale: enUS },
    ...MONTH_NAME_LOCALES.flatMap(locale => [
      ...listYearFormats('d MMMM', locale),
      ...listYearFormats('MMMM d', locale),
    ]),
  ];
}

/** Returns the first valid result, and moves its format to the front for the file's next date. */
function parseWithAnyFormat(text: string, formats: DateFormat[], base: Date): Date | undefined {
  for (const [index, { pattern, locale }] of formats.entries()) {
    const date = parse(text, pattern, base, { locale });
    if (date.getFullYear() >= MIN_YEAR) {
      formats.unshift(...formats.splice(index, 1));
      return date;
    }
  }
  return undefined;
}

/** `linesByText` holds each distinct start date of the file, with the line where it first is. */
export function createDateCellParser(linesByText: ReadonlyMap<string, number>): DateCellParser {
  const dayFirstFormats = listDateFormats('d M');
  const orderDependentFormats = isDayFirst(linesByText) ? dayFirstFormats : listDateFormats('M d');
  const timeFormats = TIME_PATTERNS.map(pattern => ({ pattern, locale: enUS }));

  return text => {
    if (ISO_DATE_TIME.test(text)) {
      const date = parseISO(text);
      return date.getFullYear() >= MIN_YEAR ? date.getTime() : undefined;
    }
    const [dateText = '', timeText = '12:00'] = normalizeDateText(text).split(TIME_SUFFIX);
    const formats = ORDER_DEPENDENT_DATE.test(text) ? orderDependentFormats : dayFirstFormats;
    const date = parseWithAnyFormat(dateText, formats, REFERENCE_DATE);
    return date && parseWithAnyFormat(timeText, timeFormats, date)?.getTime();
  };
}
