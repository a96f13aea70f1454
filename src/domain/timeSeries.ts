import type { LocalDate } from './calendar';
import { addCalendarMonths } from './calendarGrid';

export type DatedValue = { date: LocalDate; value: number };

export const TREND_RANGES = ['month', 'quarter', 'year', 'all'] as const;
export type TrendRange = (typeof TREND_RANGES)[number];

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 } as const;
const MAX_POINT_COUNT = 200;

/** Returns undefined for all time. */
export function getTrendStart(range: TrendRange, today: LocalDate): LocalDate | undefined {
  return range === 'all' ? undefined : addCalendarMonths(today, -MONTH_COUNTS[range]);
}

/** Returns the earliest lowest and the earliest highest of `points`, which must not be empty. */
export function findExtremes(points: readonly DatedValue[]): { low: DatedValue; high: DatedValue } {
  return {
    low: points.reduce((low, point) => (point.value < low.value ? point : low)),
    high: points.reduce((high, point) => (point.value > high.value ? point : high)),
  };
}

/**
 * Returns at most `MAX_POINT_COUNT` of `points`, in order: the first, the last, and the lowest and
 * highest of each bucket between them. No value is averaged, so every peak is a logged one.
 */
export function downsamplePoints(points: readonly DatedValue[]): readonly DatedValue[] {
  if (points.length <= MAX_POINT_COUNT) {
    return points;
  }
  const innerPoints = points.slice(1, -1);
  const bucketCount = MAX_POINT_COUNT / 2 - 1;
  const getBucketStart = (index: number) => Math.floor((index * innerPoints.length) / bucketCount);
  const extremes = Array.from({ length: bucketCount }, (_, index) => {
    const bucket = innerPoints.slice(getBucketStart(index), getBucketStart(index + 1));
    const { low, high } = findExtremes(bucket);
    return bucket.filter(point => point === low || point === high);
  });
  return [...points.slice(0, 1), ...extremes.flat(), ...points.slice(-1)];
}
