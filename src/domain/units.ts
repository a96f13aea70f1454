import { LIMITS } from './limits';
import type { NumberRule } from './numberInput';
import { FLOAT_TOLERANCE, roundToDecimals } from './numberRange';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

export function convertToKilograms(weight: number, unit: WeightUnit): number {
  return weight * KILOGRAMS_PER_UNIT[unit];
}

export function convertFromKilograms(weightKg: number, unit: WeightUnit): number {
  return weightKg / KILOGRAMS_PER_UNIT[unit];
}

/**
 * Returns the number to show for `weightKg`: exact when it can have been typed in `unit`, and
 * otherwise rounded to one decimal. The result must never be stored.
 */
export function toDisplayWeight(weightKg: number, unit: WeightUnit): number {
  const weight = convertFromKilograms(weightKg, unit);
  const typedWeight = roundToDecimals(weight, LIMITS.weightKg.decimalCount);
  const isExact = Math.abs(weight - typedWeight) < FLOAT_TOLERANCE;
  return isExact ? typedWeight : roundToDecimals(weight, 1);
}

/** Returns the kilograms to store. Retyping the rounded display value keeps `previousKg` exactly. */
export function toStoredWeight(typedWeight: number, unit: WeightUnit, previousKg?: number): number {
  return previousKg !== undefined && toDisplayWeight(previousKg, unit) === typedWeight
    ? previousKg
    : convertToKilograms(typedWeight, unit);
}

/** Returns the rule for a weight that is typed in `unit`. */
export function getWeightRule(unit: WeightUnit): NumberRule {
  return { ...LIMITS.weightKg, max: toDisplayWeight(LIMITS.weightKg.max, unit) };
}
