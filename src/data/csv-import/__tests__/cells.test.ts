import { createDateCellParser } from '@/data/csv-import/dateCells';
import { parseDurationCell } from '@/data/csv-import/durationCells';
import { parseNumberCell } from '@/data/csv-import/numberCells';

function parseDate(text, otherTexts = []) {
  return createDateCellParser(new Map([text, ...otherTexts].map(key => [key, 2])))(text);
}

describe('dates', () => {
  it.each([
    ['2021-07-10 16:35:45', [2021, 6, 10, 16, 35, 45]],
    ['2020-09-13', [2020, 8, 13, 12]],
    ['21 May 2025, 20:44', [2025, 4, 21, 20, 44]],
    ['Jun 11, 2026, 1:01 PM', [2026, 5, 11, 13, 1]],
    ['Jun 11, 2026, 12:01\u202fAM', [2026, 5, 11, 0, 1]],
    ['4 Sept 2026, 15:16', [2026, 8, 4, 15, 16]],
    ['30 Abr 2026, 19:37', [2026, 3, 30, 19, 37]],
    ['4 de set. de 2026, 15:16', [2026, 8, 4, 15, 16]],
    ['3 févr. 2026, 18:05', [2026, 1, 3, 18, 5]],
    ['14 août 2026, 07:30', [2026, 7, 14, 7, 30]],
    ['3. März 2026, 18:05', [2026, 2, 3, 18, 5]],
    ['1 dic 2026, 9:00', [2026, 11, 1, 9, 0]],
    ['03.02.2026 18:05', [2026, 1, 3, 18, 5]],
    ['2026/2/3 5:49', [2026, 1, 3, 5, 49]],
    ['3-Feb-26', [2026, 1, 3, 12]],
    ['8/14/26 6:05 PM', [2026, 7, 14, 18, 5]],
  ])('reads "%s" as local time', (text, dateParts) => {
    expect(parseDate(text)).toBe(new Date(...dateParts).getTime());
  });

  it.each([
    ['14/08/2026', [2026, 1, 3, 12]],
    ['08/14/2026', [2026, 2, 2, 12]],
  ])('takes the order of day and month in "03/02/2026" from "%s"', (otherText, dateParts) => {
    expect(parseDate('03/02/2026', [otherText])).toBe(new Date(...dateParts).getTime());
  });

  it.each(['', '46056', '2026-02-30', '2026-02-03 25:00', '0026-02-03', 'yesterday'])(
    'finds no date in "%s"',
    text => {
      expect(parseDate(text)).toBeUndefined();
    },
  );
});

it.each([
  ['', undefined, 0],
  ['10.0', undefined, 10],
  ['82,5', undefined, 82.5],
  ['61.235', undefined, 61.235],
  ['61,235', ',', 61.235],
  ['1,000', '.', 1000],
  ['1.000', ',', 1000],
  ['1,000.5', '.', 1000.5],
  ['1 000,5', ',', 1000.5],
  ['1,000', undefined, 'ambiguousNumber'],
  ['8x', '.', 'number'],
  ['1.2.3', '.', 'number'],
])('reads the number "%s", with the decimal separator %s, as %s', (text, separator, expected) => {
  expect(parseNumberCell(text, separator)).toBe(expected);
});

it.each([
  ['55s', 55],
  ['51m', 3060],
  ['2h', 7200],
  ['1h 25m', 5100],
  ['1h 9min', 4140],
  ['0:01:00', 60],
  ['1:30', undefined],
])('reads the duration "%s" as %s seconds', (text, expectedSeconds) => {
  expect(parseDurationCell(text)).toBe(expectedSeconds);
});
