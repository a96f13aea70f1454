import { roundToDecimals } from '@/domain/numberRange';
import { convertFromKilograms, toDisplayWeight, type WeightUnit } from '@/domain/units';

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

/** A number and its unit, for layouts that style them apart. */
export type Quantity = { value: string; unit: string };

/** Groups thousands, so it is for display and never for an input's text. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

/** Returns the text of a weight field, such as `220.5`. */
export function formatWeightInput(weightKg: number, unit: WeightUnit): string {
  return String(toDisplayWeight(weightKg, unit));
}

/** For a weight that was entered, such as 82.25 kg. */
export function toWeightQuantity(weightKg: number, unit: WeightUnit): Quantity {
  return { value: formatNumber(toDisplayWeight(weightKg, unit)), unit };
}

/** For a computed weight, such as 116.7 kg. */
export function toEstimateQuantity(weightKg: number, unit: WeightUnit): Quantity {
  return { value: formatNumber(roundToDecimals(convertFromKilograms(weightKg, unit), 1)), unit };
}

/** For a total, such as 2,690 kg. */
export function toVolumeQuantity(volumeKg: number, unit: WeightUnit): Quantity {
  return { value: formatNumber(Math.round(convertFromKilograms(volumeKg, unit))), unit };
}

export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return formatQuantity(toWeightQuantity(weightKg, unit));
}
