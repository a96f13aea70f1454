import { MINUTE_MS, SECOND_MS } from '@/domain/calendar';
import type { WeightUnit } from '@/domain/units';
import type { WorkoutTotals } from '@/domain/workoutTotals';
import { formatClock } from '@/i18n/formatDates';
import { formatNumber, toVolumeQuantity, type Quantity } from '@/i18n/formatNumbers';
import { i18n } from '@/i18n/i18n';

export type WorkoutFigure = Quantity & {
  caption: string;
  /** True when `caption` makes `unit` redundant. */
  isCount?: boolean;
};

function getDurationFigure(durationMs: number, fraction: number): WorkoutFigure {
  const isUnderMinute = durationMs < MINUTE_MS;
  const unitMs = isUnderMinute ? SECOND_MS : MINUTE_MS;
  return {
    value: formatNumber(Math.round((durationMs * fraction) / unitMs)),
    unit: i18n.t(isUnderMinute ? 'common.secondUnit' : 'log.figures.minuteUnit'),
    caption: i18n.t('log.figures.duration'),
  };
}

function getLoadFigure(totals: WorkoutTotals, unit: WeightUnit, fraction: number): WorkoutFigure {
  if (totals.volumeKg > 0) {
    const quantity = toVolumeQuantity(totals.volumeKg * fraction, unit);
    return { ...quantity, caption: i18n.t('log.figures.volume') };
  }
  if (totals.repCount === 0 && totals.timedSec > 0) {
    return {
      value: formatClock(totals.timedSec * fraction),
      unit: i18n.t('log.figures.workUnit'),
      caption: i18n.t('log.figures.workTime'),
      isCount: true,
    };
  }
  return {
    value: formatNumber(Math.round(totals.repCount * fraction)),
    unit: i18n.t('common.repUnit', { count: totals.repCount }),
    caption: i18n.t('log.figures.reps'),
    isCount: true,
  };
}

/**
 * Returns the duration, the sets and the load of a workout, each scaled by `fraction`. A workout
 * that was imported with no duration has only the last two.
 */
export function listWorkoutFigures(
  totals: WorkoutTotals,
  unit: WeightUnit,
  fraction = 1,
): WorkoutFigure[] {
  const { durationMs, isIntervalWorkout, setCount } = totals;
  return [
    ...(durationMs > 0 ? [getDurationFigure(durationMs, fraction)] : []),
    {
      value: formatNumber(Math.round(setCount * fraction)),
      unit: i18n.t(isIntervalWorkout ? 'log.figures.intervalUnit' : 'log.figures.setUnit', {
        count: setCount,
      }),
      caption: i18n.t(isIntervalWorkout ? 'log.figures.intervals' : 'log.figures.hardSets'),
      isCount: true,
    },
    getLoadFigure(totals, unit, fraction),
  ];
}
