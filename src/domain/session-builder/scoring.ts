import { findMaxBy, groupBy } from '@/domain/collections';
import type { MuscleId } from '@/domain/muscle';
import type { Candidate } from './candidates';
import { repeatsPattern, type Coverage } from './coverage';
import { isLargeMuscle, MUSCLE_REGIONS } from './muscleRoles';
import type { SessionGoal } from './session';

const SECOND_EXERCISE_FACTORS = { large: 0.55, small: 0.35 } as const;
/** For a muscle that only another muscle's exercise trains, as a chin-up does the biceps. */
const INDIRECT_WORK_FACTOR = 0.7;
/** Applied once for each unit of load by which a region leads the least loaded one. */
const REGION_LEAD_FACTOR = 0.55;
/** A small muscle has few patterns, so two of a kind are usual. */
const REPEATED_PATTERN_POINTS = { large: -22, small: -10 } as const;
const OTHER_MUSCLE_POINTS = 4;
/** Exceeds the noise, so that a bodyweight session reaches the biceps through a chin-up. */
const UNTARGETABLE_MUSCLE_POINTS = 12;
const MISSING_COMPOUND_POINTS = -25;
const REDUNDANT_COMPOUND_POINTS = -14;
const TWO_COMPOUND_MUSCLES: readonly MuscleId[] = ['chest', 'lats', 'quads', 'glutes'];

function getMuscleSize(muscleId: MuscleId): 'large' | 'small' {
  return isLargeMuscle(muscleId) ? 'large' : 'small';
}

/** Returns how much `muscleId` needs another exercise. */
export function computeMuscleNeed(
  muscleId: MuscleId,
  coverage: Coverage,
  goal: SessionGoal,
): number {
  const weight = goal.muscleWeights[muscleId];
  if (coverage.targetMuscleIds.has(muscleId)) {
    return weight * SECOND_EXERCISE_FACTORS[getMuscleSize(muscleId)];
  }
  return coverage.exerciseCounts[muscleId] > 0 ? weight * INDIRECT_WORK_FACTOR : weight;
}

function findNextMuscle(
  muscleIds: readonly MuscleId[],
  coverage: Coverage,
  goal: SessionGoal,
): MuscleId | undefined {
  const regions = muscleIds.flatMap(muscleId => MUSCLE_REGIONS[muscleId] ?? []);
  const lowestLoad = Math.min(...regions.map(region => coverage.regionLoads[region]));
  return findMaxBy(muscleIds, muscleId => {
    const region = MUSCLE_REGIONS[muscleId];
    const regionLead = region ? coverage.regionLoads[region] - lowestLoad : 0;
    return computeMuscleNeed(muscleId, coverage, goal) * REGION_LEAD_FACTOR ** regionLead;
  });
}

/** Large muscles start with a compound exercise. Small muscles get direct work. */
function computeTypePoints({ exercise, targetMuscleId }: Candidate, coverage: Coverage): number {
  const isCompound = exercise.type === 'compound';
  if (isLargeMuscle(targetMuscleId) && coverage.exerciseCounts[targetMuscleId] === 0) {
    return isCompound ? 0 : MISSING_COMPOUND_POINTS;
  }
  const isRedundant = isCompound && !TWO_COMPOUND_MUSCLES.includes(targetMuscleId);
  return isRedundant ? REDUNDANT_COMPOUND_POINTS : 0;
}

/** Rewards an exercise that also trains a muscle of the goal that has no exercise yet. */
function computeOtherMusclePoints(
  { targetMuscleId, primaryMuscleIds }: Candidate,
  coverage: Coverage,
  goal: SessionGoal,
  targetableMuscleIds: ReadonlySet<MuscleId>,
): number {
  const uncoveredMuscleIds = primaryMuscleIds.filter(
    muscleId =>
      muscleId !== targetMuscleId &&
      goal.muscleWeights[muscleId] > 0 &&
      coverage.exerciseCounts[muscleId] === 0,
  );
  if (uncoveredMuscleIds.some(muscleId => !targetableMuscleIds.has(muscleId))) {
    return UNTARGETABLE_MUSCLE_POINTS;
  }
  return uncoveredMuscleIds.length > 0 ? OTHER_MUSCLE_POINTS : 0;
}

function scoreCandidate(candidate: Candidate, coverage: Coverage): number {
  const { targetMuscleId, baseScore } = candidate;
  const patternPoints = REPEATED_PATTERN_POINTS[getMuscleSize(targetMuscleId)];
  return (
    baseScore +
    computeTypePoints(candidate, coverage) +
    (repeatsPattern(candidate, coverage) ? patternPoints : 0)
  );
}

/**
 * Returns the best exercise for the muscle that needs one most. `targetableMuscleIds` are the
 * target muscles of all allowed exercises, including those absent from `candidates`.
 */
export function findBestCandidate(
  candidates: readonly Candidate[],
  coverage: Coverage,
  goal: SessionGoal,
  targetableMuscleIds: ReadonlySet<MuscleId>,
): Candidate | undefined {
  const candidatesByMuscle = groupBy(candidates, candidate => candidate.targetMuscleId);
  const muscleId = findNextMuscle([...candidatesByMuscle.keys()], coverage, goal);
  const muscleCandidates = (muscleId && candidatesByMuscle.get(muscleId)) ?? [];
  return findMaxBy(
    muscleCandidates,
    candidate =>
      scoreCandidate(candidate, coverage) +
      computeOtherMusclePoints(candidate, coverage, goal, targetableMuscleIds),
  );
}
