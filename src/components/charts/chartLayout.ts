import { addCalendarDays, countDaysBetween, type LocalDate } from '@/domain/calendar';
import type { NumberRange } from '@/domain/numberRange';
import type { DatedValue } from '@/domain/timeSeries';

export const CHART_HEIGHT = 168;
export const CHART_PADDING = { top: 12, right: 46, bottom: 24, left: 8 };

const MIN_DAY_SPAN = 6;
const DATE_TICK_COUNT = 4;
const MAX_VALUE_INTERVAL_COUNT = 3;

/** `x` counts days from the first date of the axis, and `y` is in the displayed unit. */
export type ChartPoint = { x: number; y: number };

export type ChartLayout = {
  width: number;
  points: ChartPoint[];
  firstDate: LocalDate;
  daySpan: number;
  dateTicks: number[];
  valueRange: NumberRange;
  valueTicks: number[];
};

/** Returns 1, 2 or 5 times a power of ten, and at least 1, so that no tick needs a decimal. */
function roundUpStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minStep, 1)));
  return magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
}

/** Returns at least two round ticks that enclose `values`, which must not be negative. */
export function computeValueTicks(values: readonly number[]): number[] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const margin = min === max ? Math.max(1, max * 0.05) : 0;
  const step = roundUpStep((max - min + 2 * margin) / MAX_VALUE_INTERVAL_COUNT);
  const firstIndex = Math.floor(Math.max(0, min - margin) / step);
  const tickCount = Math.ceil((max + margin) / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}

/** The date axis ends today, or at a later point. `points` must be oldest first and not empty. */
export function computeChartLayout(
  points: readonly DatedValue[],
  today: LocalDate,
  width: number,
): ChartLayout {
  const newestDate = points.at(-1)?.date ?? today;
  const lastDate = newestDate > today ? newestDate : today;
  const daySpan = Math.max(MIN_DAY_SPAN, countDaysBetween(points[0]?.date ?? today, lastDate));
  const firstDate = addCalendarDays(lastDate, -daySpan);
  const valueTicks = computeValueTicks(points.map(point => point.value));
  return {
    width,
    points: points.map(({ date, value }) => ({ x: countDaysBetween(firstDate, date), y: value })),
    firstDate,
    daySpan,
    dateTicks: Array.from({ length: DATE_TICK_COUNT }, (_, index) =>
      Math.round((index * daySpan) / (DATE_TICK_COUNT - 1)),
    ),
    valueRange: { min: Math.min(...valueTicks), max: Math.max(...valueTicks) },
    valueTicks,
  };
}

/** Returns the offset of `point` from the chart's top left corner. */
export function locatePoint(
  { width, daySpan, valueRange }: ChartLayout,
  point: ChartPoint,
): { left: number; top: number } {
  const { top, right, bottom, left } = CHART_PADDING;
  const depth = (valueRange.max - point.y) / (valueRange.max - valueRange.min);
  return {
    left: left + (point.x / daySpan) * (width - left - right),
    top: top + depth * (CHART_HEIGHT - top - bottom),
  };
}

/** Returns the index of the point that is horizontally nearest to the offset `left`. */
export function findNearestIndex(layout: ChartLayout, left: number): number {
  const distances = layout.points.map(point => Math.abs(locatePoint(layout, point).left - left));
  return distances.indexOf(Math.min(...distances));
}
