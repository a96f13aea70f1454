import type { WeightUnit } from './units';

export type ExercisePreference = {
  exerciseId: string;
  /** Null uses the default for the exercise's type. */
  restSec: number | null;
  pinnedNote: string;
  /** Null uses the unit in the settings. */
  unit: WeightUnit | null;
  isExcludedFromBuilder: boolean;
};

export function getExercisePreference(
  preferences: readonly ExercisePreference[],
  exerciseId: string,
): ExercisePreference {
  return (
    preferences.find(preference => preference.exerciseId === exerciseId) ?? {
      exerciseId,
      restSec: null,
      pinnedNote: '',
      unit: null,
      isExcludedFromBuilder: false,
    }
  );
}
