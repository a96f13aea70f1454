import type { NumberRule } from './numberInput';

export const LIMITS = {
  weightKg: { min: 0, max: 1000, decimalCount: 2 },
  reps: { min: 0, max: 100, decimalCount: 0 },
  durationSec: { min: 0, max: 86_400, decimalCount: 0 },
  rpe: { min: 1, max: 10, decimalCount: 1 },
  restSec: { min: 0, max: 900, decimalCount: 0 },
  setCount: { min: 1, max: 20, decimalCount: 0 },
  muscleScore: { min: 0, max: 100, decimalCount: 0 },
  weeklySets: { min: 0, max: 100, decimalCount: 0 },
  sessionMinutes: { min: 15, max: 120, decimalCount: 0 },
  hiitWorkSec: { min: 5, max: 300, decimalCount: 0 },
  hiitRestSec: { min: 0, max: 300, decimalCount: 0 },
  hiitLeadInSec: { min: 0, max: 60, decimalCount: 0 },
  hiitRounds: { min: 1, max: 20, decimalCount: 0 },
} as const satisfies Record<string, NumberRule>;

/** For the name that the user types for a workout, a routine or a circuit. */
export const MAX_NAME_LENGTH = 60;
