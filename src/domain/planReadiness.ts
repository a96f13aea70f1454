import { sumBy } from './collections';
import type { ExerciseLookup } from './exercise';
import { MUSCLE_IDS, type PerMuscle } from './muscle';
import { creditSetsToMuscles } from './volume';
import type { PlannedExercise } from './workoutPlan';

/** Returns the mean readiness, weighted by the sets that `exercises` give each muscle. */
export function computePlanReadiness(
  exercises: readonly PlannedExercise[],
  getExercise: ExerciseLookup,
  readiness: PerMuscle<number>,
): number {
  const setCounts = creditSetsToMuscles(exercises, getExercise);
  const weightedSum = sumBy(MUSCLE_IDS, muscleId => setCounts[muscleId] * readiness[muscleId]);
  const setCount = sumBy(MUSCLE_IDS, muscleId => setCounts[muscleId]);
  // An imported exercise has no muscles, so nothing of it is fatigued.
  return setCount > 0 ? Math.floor(weightedSum / setCount) : 100;
}
