import { addCalendarDays, countDaysBetween, getWeekRange, toLocalDate } from '@/domain/calendar';

it('takes the date of a late evening from the local zone, not from UTC', () => {
  expect(toLocalDate(new Date(2027, 0, 13, 23, 30))).toBe('2027-01-13');
});

it('adds calendar days across a daylight saving change', () => {
  expect(addCalendarDays('2027-11-06', 2)).toBe('2027-11-08');
});

it('counts calendar days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it('puts a Sunday at the end of its week', () => {
  expect(getWeekRange('2027-01-17')).toEqual({ first: '2027-01-11', last: '2027-01-17' });
});
