import type { HealthSampleRepository } from '@/data/healthSampleRepository';
import type { WorkoutHistory } from '@/data/history/workoutHistory';
import { addCalendarDays, type DateRange, type LocalDate } from '@/domain/calendar';
import { compareKeys, sumBy } from '@/domain/collections';
import { toDailyPoints, type ExerciseMetric } from '@/domain/exerciseTrend';
import { selectDailySamples, type HealthMetric } from '@/domain/healthSample';
import { downsamplePoints, type DatedValue } from '@/domain/timeSeries';
import {
  analyzeWeakPoints,
  MAIN_LIFT_EXERCISE_IDS,
  WEAK_POINT_DAY_COUNT,
  type WeakPointAnalysis,
} from '@/domain/weakPoints';

// The history queries in this module read indexes only, never a workout.

/** Returns the chart points from `firstDate` on, or of all time. */
export function readExerciseTrend(
  history: WorkoutHistory,
  exerciseId: string,
  metric: ExerciseMetric,
  firstDate?: LocalDate,
): readonly DatedValue[] {
  return downsamplePoints(toDailyPoints(history.listPerformances(exerciseId, firstDate), metric));
}

/** Returns the chart points from `firstDate` on, or of all time. */
export function readHealthTrend(
  healthSamples: HealthSampleRepository,
  metric: HealthMetric,
  firstDate?: LocalDate,
): readonly DatedValue[] {
  return downsamplePoints(selectDailySamples(healthSamples.listSamples(metric, firstDate)));
}

/** Returns the exercises that have a record, the one with the newest record first. */
export function listRecordHolderIds(history: WorkoutHistory): string[] {
  const newestFirst = history
    .listRecords()
    .sort((first, second) => compareKeys(second.date, first.date));
  return [...new Set(newestFirst.map(record => record.exerciseId))];
}

/** Returns the exercises that have a chart: main lifts first, then by their last workout. */
export function listChartedExerciseIds(history: WorkoutHistory): string[] {
  const mainLiftIds = Object.values(MAIN_LIFT_EXERCISE_IDS);
  return history
    .listLoggedExerciseIds()
    .flatMap(exerciseId => {
      const summary = history.findExerciseSummary(exerciseId);
      const isMainLift = mainLiftIds.includes(exerciseId);
      return summary?.records.length ? { exerciseId, isMainLift, ...summary } : [];
    })
    .sort(
      (first, second) =>
        Number(second.isMainLift) - Number(first.isMainLift) ||
        compareKeys(second.lastDate, first.lastDate) ||
        second.workoutCount - first.workoutCount,
    )
    .map(exercise => exercise.exerciseId);
}

export function readWeakPoints(history: WorkoutHistory, today: LocalDate): WeakPointAnalysis {
  const firstDate = addCalendarDays(today, 1 - WEAK_POINT_DAY_COUNT);
  return analyzeWeakPoints(lift => {
    const performances = history
      .listPerformances(MAIN_LIFT_EXERCISE_IDS[lift], firstDate)
      .filter(performance => performance.localDate <= today);
    return Math.max(0, ...performances.map(performance => performance.bestValues.e1rm ?? 0));
  });
}

export function countRecordsInRange(history: WorkoutHistory, range: DateRange): number {
  return sumBy(history.listReferencesInRange(range), ({ workoutId }) =>
    history.countWorkoutRecords(workoutId),
  );
}
