/** Both bounds are inclusive. */
export type NumberRange = { min: number; max: number };

export function clamp(value: number, range: NumberRange): number {
  return Math.min(Math.max(value, range.min), range.max);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

/** Differences below this are floating-point error. */
export const FLOAT_TOLERANCE = 1e-6;
