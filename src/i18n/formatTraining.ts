import type { Exercise, Measurement } from '@/domain/exercise';
import type { Injury } from '@/domain/injury';
import type { RecordKind } from '@/domain/records';
import type { WeightUnit } from '@/domain/units';
import type { SetEntry } from '@/domain/workout';
import type { PlannedExercise } from '@/domain/workoutPlan';
import { formatClock } from './formatDates';
import {
  formatNumber,
  formatWeight,
  formatWeightInput,
  toEstimateQuantity,
  toWeightQuantity,
  type Quantity,
} from './formatNumbers';
import { i18n } from './i18n';

type SetResult = Pick<SetEntry, 'weightKg' | 'reps' | 'durationSec'>;

const WEIGHT_SIGNS: Record<Measurement, string> = {
  'weight-reps': '',
  'bodyweight-reps': '+',
  'assisted-reps': '−',
  duration: '',
};

/** Returns `100 kg × 5`, `+10 kg × 8`, `12 reps` or `1:00`. `compact` leaves out the unit. */
export function formatSet(
  set: SetResult,
  measurement: Measurement,
  unit: WeightUnit,
  style: 'full' | 'compact' = 'full',
): string {
  const isTimed = measurement === 'duration' || set.reps === 0;
  const duration = isTimed && set.durationSec !== null ? formatClock(set.durationSec) : undefined;
  if (set.weightKg === 0) {
    return duration ?? i18n.t('common.repCount', { count: set.reps });
  }
  const weight = (style === 'full' ? formatWeight : formatWeightInput)(set.weightKg, unit);
  return `${WEIGHT_SIGNS[measurement]}${weight} × ${duration ?? set.reps}`;
}

/** Returns `3 × 8–12`, `5 × 5` or `3 sets`. */
export function formatTarget({
  setCount,
  repRange,
}: Pick<PlannedExercise, 'setCount' | 'repRange'>): string {
  if (!repRange) {
    return i18n.t('common.setCount', { count: setCount });
  }
  const { min, max } = repRange;
  return min === max ? `${setCount} × ${min}` : `${setCount} × ${min}–${max}`;
}

/** `value` is a record of `kind`, or the difference between two. */
export function toRecordQuantity(kind: RecordKind, value: number, unit: WeightUnit): Quantity {
  switch (kind) {
    case 'e1rm':
      return toEstimateQuantity(value, unit);
    case 'maxWeight':
      return toWeightQuantity(value, unit);
    case 'maxReps':
      return { value: formatNumber(value), unit: i18n.t('common.repUnit', { count: value }) };
    case 'maxDuration':
      return { value: formatNumber(value), unit: i18n.t('common.secondUnit') };
  }
}

export function formatEquipment(exercise: Exercise): string {
  return exercise.equipment.map(equipment => i18n.t(`terms.equipment.${equipment}`)).join(', ');
}

/** Returns `Compound · Barbell`. */
export function formatExerciseKind(exercise: Exercise): string {
  return joinDetails([i18n.t(`terms.exerciseType.${exercise.type}`), formatEquipment(exercise)]);
}

/** Returns `Left knee`, or `Knee` for both sides. */
export function formatInjury({ area, side }: Pick<Injury, 'area' | 'side'>): string {
  const areaName = i18n.t(`terms.injuryArea.${area}`);
  return side === 'both'
    ? areaName
    : i18n.t(`terms.injury.${side}`, { area: areaName.toLowerCase() });
}

/** Returns `Knee, Hip`, naming each area once. */
export function formatInjuryAreas(injuries: readonly Injury[]): string {
  return [...new Set(injuries.map(({ area }) => i18n.t(`terms.injuryArea.${area}`)))].join(', ');
}

/** Joins the parts of a caption with a middle dot, skipping empty ones. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
