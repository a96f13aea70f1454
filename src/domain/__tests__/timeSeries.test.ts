import { addCalendarDays } from '@/domain/calendar';
import { downsamplePoints, getTrendStart } from '@/domain/timeSeries';

function createPoints(pointCount, getValue) {
  return Array.from({ length: pointCount }, (_, index) => ({
    date: addCalendarDays('2000-01-01', index),
    value: getValue(index),
  }));
}

it('keeps a series of 200 points whole', () => {
  const points = createPoints(200, index => index);

  expect(downsamplePoints(points)).toEqual(points);
});

it.each([201, 397, 10_000])('reduces %i points to at most 200, in date order', pointCount => {
  const dates = downsamplePoints(createPoints(pointCount, Math.sin)).map(point => point.date);

  expect(dates.length).toBeLessThanOrEqual(200);
  expect(dates).toEqual([...new Set(dates)].sort());
});

it('keeps the ends and a one-day peak and dip', () => {
  const outliers = { 0: 101, 4321: 180, 4322: 20, 9999: 99 };
  const points = downsamplePoints(createPoints(10_000, index => outliers[index] ?? 100));

  expect(points.map(point => point.value).filter(value => value !== 100)).toEqual([
    101, 180, 20, 99,
  ]);
});

it('starts a range on the last day of a shorter month', () => {
  expect(getTrendStart('quarter', '2027-05-31')).toBe('2027-02-28');
});
