import type { Exercise } from './exercise';
import { clamp, FLOAT_TOLERANCE } from './numberRange';
import { convertToKilograms, getWeightRule, toDisplayWeight, type WeightUnit } from './units';

/** Returns the smallest usual change of load for `exercise`, in `unit`. */
export function getWeightStep(exercise: Exercise, unit: WeightUnit): number {
  if (unit === 'lb') {
    return 5;
  }
  if (exercise.equipment.includes('kettlebell')) {
    return 4;
  }
  return exercise.equipment.includes('dumbbell') ? 2 : 2.5;
}

/** Converts `weight` in `unit` to kilograms within the limits. */
export function toValidKilograms(weight: number, unit: WeightUnit): number {
  return convertToKilograms(clamp(weight, getWeightRule(unit)), unit);
}

/** Returns the next multiple of `step`, which is in `unit`, above or below `weightKg`. */
export function stepWeight(
  weightKg: number,
  direction: -1 | 1,
  step: number,
  unit: WeightUnit,
): number {
  const stepCount = toDisplayWeight(weightKg, unit) / step;
  const nextStepCount =
    direction > 0
      ? Math.floor(stepCount + FLOAT_TOLERANCE) + 1
      : Math.ceil(stepCount - FLOAT_TOLERANCE) - 1;
  return toValidKilograms(nextStepCount * step, unit);
}
