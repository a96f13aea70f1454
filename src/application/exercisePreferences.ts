import { getExercisePreference, type ExercisePreference } from '@/domain/exercisePreference';
import type { Application } from './application';

/** Throws `StorageWriteError` when the write fails. */
export function updateExercisePreference(
  { stores }: Application,
  exerciseId: string,
  changes: Partial<Omit<ExercisePreference, 'exerciseId'>>,
): void {
  stores.exercisePreferences.updateValue(preferences => [
    ...preferences.filter(preference => preference.exerciseId !== exerciseId),
    { ...getExercisePreference(preferences, exerciseId), ...changes },
  ]);
}

/** Remembers `restSec` for later workouts, and applies it to the one in progress. */
export function setExerciseRest(
  application: Application,
  exerciseId: string,
  restSec: number,
): void {
  updateExercisePreference(application, exerciseId, { restSec });
  application.stores.activeWorkout.updateWorkout(workout => ({
    ...workout,
    exercises: workout.exercises.map(item =>
      item.exerciseId === exerciseId ? { ...item, restSec } : item,
    ),
  }));
}
