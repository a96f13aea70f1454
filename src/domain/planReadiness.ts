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
  return Math.floor(weightedSum / sumBy(MUSCLE_IDS, muscleId => setCounts[muscleId]));
}
