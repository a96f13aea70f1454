import { findExerciseCautions } from './cautions';
import { sumBy } from './collections';
import {
  getMuscleScore,
  listPrimaryMuscleIds,
  type Equipment,
  type Exercise,
  type ExercisePriority,
} from './exercise';
import { getExercisePreference, type ExercisePreference } from './exercisePreference';
import type { Injury } from './injury';
import { MUSCLE_IDS } from './muscle';
import { compareExerciseNames } from './ranking';

export type AlternativeCriteria = {
  equipment: readonly Equipment[];
  injuries: readonly Injury[];
  preferences: readonly ExercisePreference[];
};

/** Added to the score overlap, which is in [0, 1]. */
const SAME_PATTERN_BONUS = 0.4;
const SAME_TYPE_BONUS = 0.1;
const PRIORITY_BONUSES: Record<ExercisePriority, number> = { staple: 0.1, common: 0.05, niche: 0 };

/** The weighted Jaccard index of the muscle scores: 1 when equal, 0 with no muscle in common. */
function computeScoreOverlap(first: Exercise, second: Exercise): number {
  const sumScores = (combine: (firstScore: number, secondScore: number) => number) =>
    sumBy(MUSCLE_IDS, id => combine(getMuscleScore(first, id), getMuscleScore(second, id)));
  return sumScores(Math.min) / sumScores(Math.max);
}

function computeSimilarity(original: Exercise, candidate: Exercise): number {
  const hasSamePattern =
    original.movementPattern !== 'other' && candidate.movementPattern === original.movementPattern;
  return (
    computeScoreOverlap(original, candidate) +
    (hasSamePattern ? SAME_PATTERN_BONUS : 0) +
    (candidate.type === original.type ? SAME_TYPE_BONUS : 0) +
    PRIORITY_BONUSES[candidate.priority]
  );
}

/**
 * Returns the `candidates` that share a primary muscle with `original` and fit `equipment`, most
 * similar first. Those with a caution come last, and those excluded from the builder are left out.
 */
export function rankAlternatives(
  original: Exercise,
  candidates: readonly Exercise[],
  { equipment, injuries, preferences }: AlternativeCriteria,
): Exercise[] {
  const primaryMuscleIds = listPrimaryMuscleIds(original);
  return candidates
    .filter(
      candidate =>
        candidate.id !== original.id &&
        listPrimaryMuscleIds(candidate).some(muscleId => primaryMuscleIds.includes(muscleId)) &&
        candidate.equipment.every(item => equipment.includes(item)) &&
        !getExercisePreference(preferences, candidate.id).isExcludedFromBuilder,
    )
    .map(exercise => ({
      exercise,
      hasCaution: findExerciseCautions(exercise, injuries).length > 0,
      similarity: computeSimilarity(original, exercise),
    }))
    .sort(
      (first, second) =>
        Number(first.hasCaution) - Number(second.hasCaution) ||
        second.similarity - first.similarity ||
        compareExerciseNames(first.exercise, second.exercise),
    )
    .map(({ exercise }) => exercise);
}
