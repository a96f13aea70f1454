import type { Injury } from '@/domain/injury';
import type { Exercise } from '@/domain/exercise';
import type { ExercisePreference } from '@/domain/exercisePreference';
import type { PerMuscle } from '@/domain/muscle';
import type { BuilderContext } from '@/domain/session-builder/session';
import type { VolumeTarget } from '@/domain/volume';
import { computeTrainingState, type TrainingSources } from './trainingState';

type BuilderSettings = {
  exercises: readonly Exercise[];
  injuries: readonly Injury[];
  preferences: readonly ExercisePreference[];
  volumeTargets: PerMuscle<VolumeTarget>;
};

/** Reads the workouts of `computeTrainingState` and the index of logged exercise ids. */
export function readBuilderContext(
  sources: TrainingSources,
  { preferences, ...settings }: BuilderSettings,
): BuilderContext {
  const { readiness, weeklyVolume } = computeTrainingState(sources);
  const excludedPreferences = preferences.filter(preference => preference.isExcludedFromBuilder);
  return {
    ...settings,
    readiness,
    weeklyVolume,
    excludedExerciseIds: new Set(excludedPreferences.map(preference => preference.exerciseId)),
    loggedExerciseIds: new Set(sources.history.listLoggedExerciseIds()),
  };
}
