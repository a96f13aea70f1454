import { sumBy } from './collections';
import type { ExerciseLookup } from './exercise';
import { MUSCLE_IDS, type MuscleId } from './muscle';
import { creditSetsToMuscles } from './volume';
import {
  computeWorkoutVolumeKg,
  isHardSet,
  listSets,
  type FinishedWorkout,
  type SetEntry,
} from './workout';

export type WorkoutTotals = {
  durationMs: number;
  /** True for a workout of HIIT work phases only. Its `setCount` counts them, not hard sets. */
  isIntervalWorkout: boolean;
  setCount: number;
  volumeKg: number;
  /** Of the counted sets that are not timed. */
  repCount: number;
  /** Of the counted sets that are timed. */
  timedSec: number;
};

export type WorkedMuscle = { muscleId: MuscleId; setCount: number; isPrimary: boolean };

/** Returns whether `set` is a HIIT work phase. */
export function isIntervalSet(set: SetEntry): boolean {
  return set.done && set.reps === 0 && set.durationSec !== null;
}

function isIntervalWorkout(workout: FinishedWorkout): boolean {
  const sets = listSets(workout);
  return sets.some(isIntervalSet) && !sets.some(isHardSet);
}

function getCountedSetFilter(workout: FinishedWorkout): (set: SetEntry) => boolean {
  return isIntervalWorkout(workout) ? isIntervalSet : isHardSet;
}

export function computeWorkoutTotals(
  workout: FinishedWorkout,
  getExercise: ExerciseLookup,
): WorkoutTotals {
  const sets = listSets(workout).filter(getCountedSetFilter(workout));
  return {
    durationMs: workout.endedAt - workout.startedAt,
    isIntervalWorkout: isIntervalWorkout(workout),
    setCount: sets.length,
    volumeKg: computeWorkoutVolumeKg(workout, getExercise),
    repCount: sumBy(sets, set => (set.durationSec === null ? set.reps : 0)),
    timedSec: sumBy(sets, set => set.durationSec ?? 0),
  };
}

/** Returns the muscles by descending sets. A primary one has at least half the sets of the first. */
export function listWorkedMuscles(
  workout: FinishedWorkout,
  getExercise: ExerciseLookup,
): WorkedMuscle[] {
  const isCounted = getCountedSetFilter(workout);
  const setCounts = creditSetsToMuscles(
    workout.exercises.map(({ exerciseId, sets }) => ({
      exerciseId,
      setCount: sets.filter(isCounted).length,
    })),
    getExercise,
  );
  const maxSetCount = Math.max(...Object.values(setCounts));
  return MUSCLE_IDS.filter(muscleId => setCounts[muscleId] > 0)
    .sort((first, second) => setCounts[second] - setCounts[first])
    .map(muscleId => ({
      muscleId,
      setCount: setCounts[muscleId],
      isPrimary: setCounts[muscleId] >= maxSetCount / 2,
    }));
}
