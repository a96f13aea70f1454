import { groupBy, sumBy } from './collections';
import type { Measurement } from './exercise';
import type { Performance, RecordKind } from './records';
import type { DatedValue } from './timeSeries';

export type ExerciseMetric = RecordKind | 'volume';

/** The first is the default. A bodyweight exercise's weights are only its added load. */
const METRICS_BY_MEASUREMENT: Record<Measurement, readonly ExerciseMetric[]> = {
  'weight-reps': ['e1rm', 'volume', 'maxWeight', 'maxReps'],
  'bodyweight-reps': ['maxReps', 'e1rm', 'volume', 'maxWeight'],
  'assisted-reps': ['maxReps'],
  duration: ['maxDuration'],
};

/** Returns the metrics that have data, given the kinds of record that the exercise has. */
export function listExerciseMetrics(
  measurement: Measurement,
  recordKinds: readonly RecordKind[],
): ExerciseMetric[] {
  return METRICS_BY_MEASUREMENT[measurement].filter(metric =>
    recordKinds.includes(metric === 'volume' ? 'maxWeight' : metric),
  );
}

/** Returns one point a date that has `metric`: the day's total volume, or its best value. */
export function toDailyPoints(
  performances: readonly Performance[],
  metric: ExerciseMetric,
): DatedValue[] {
  return [...groupBy(performances, performance => performance.localDate)]
    .map(([date, dayPerformances]) => ({
      date,
      value:
        metric === 'volume'
          ? sumBy(dayPerformances, performance => performance.volumeKg)
          : Math.max(...dayPerformances.map(performance => performance.bestValues[metric] ?? 0)),
    }))
    .filter(point => point.value > 0);
}
