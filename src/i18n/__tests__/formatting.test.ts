import {
  formatApproximateDuration,
  formatClock,
  formatDuration,
  formatRelativeDate,
} from '@/i18n/formatDates';
import { formatSet } from '@/i18n/formatTraining';
import { validateWeightInput } from '@/i18n/validateNumberInput';

it.each([
  [{ weightKg: 100, reps: 5, durationSec: null }, 'weight-reps', '100 kg × 5'],
  [{ weightKg: 10, reps: 8, durationSec: null }, 'bodyweight-reps', '+10 kg × 8'],
  [{ weightKg: 20, reps: 8, durationSec: null }, 'assisted-reps', '−20 kg × 8'],
  [{ weightKg: 0, reps: 1, durationSec: null }, 'bodyweight-reps', '1 rep'],
  [{ weightKg: 0, reps: 1, durationSec: 75 }, 'duration', '1:15'],
])('formats the set %j of a %s exercise as "%s"', (set, measurement, expectedText) => {
  expect(formatSet(set, measurement, 'kg')).toBe(expectedText);
});

it.each([
  ['2027-01-13', 'Today'],
  ['2027-01-12', 'Yesterday'],
  ['2027-01-07', 'Thu 7 Jan'],
  ['2026-12-31', 'Thu 31 Dec 2026'],
])('formats %s as "%s" on 13 January 2027', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-13')).toBe(expectedText);
});

it('formats a duration of over an hour with hours', () => {
  expect(formatDuration(227 * 60_000)).toBe('3 h 47 min');
});

it('leaves the minutes out of a whole number of hours', () => {
  expect(formatDuration(120 * 60_000)).toBe('2 h');
});

it.each([
  [95, '1 h 35 min'],
  [2110, '35 h'],
  [30_000, '21 days'],
])('approximates %i minutes as "%s"', (minutes, expectedText) => {
  expect(formatApproximateDuration(minutes * 60_000)).toBe(expectedText);
});

it('pads the minutes of a clock only after an hour', () => {
  expect([formatClock(84), formatClock(3725)]).toEqual(['1:24', '1:02:05']);
});

it('names the range of a weight in the unit of its field', () => {
  expect(validateWeightInput('9000', 'lb')).toBe('Enter a weight from 0 to 2204.6 lb');
});
