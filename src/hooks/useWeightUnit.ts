import { getExercisePreference } from '@/domain/exercisePreference';
import type { WeightUnit } from '@/domain/units';
import { useStoreSelector } from './useStoreValue';

/** Returns the unit that the user chose for `exerciseId`, or else the unit in the settings. */
export function useWeightUnit(exerciseId?: string): WeightUnit {
  const defaultUnit = useStoreSelector('settings', settings => settings.unit);
  const exerciseUnit = useStoreSelector('exercisePreferences', preferences =>
    exerciseId === undefined ? null : getExercisePreference(preferences, exerciseId).unit,
  );
  return exerciseUnit ?? defaultUnit;
}
