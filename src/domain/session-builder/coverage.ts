import type { MovementPattern } from '@/domain/exercise';
import { mapMuscles, type MuscleId, type PerMuscle } from '@/domain/muscle';
import type { Candidate } from './candidates';
import { MUSCLE_REGIONS, type Region } from './muscleRoles';
import { MAX_EXERCISES_PER_MUSCLE, type SelectionReason, type SessionGoal } from './session';

export type SelectedExercise = Candidate & { maxSetCount: number; reason: SelectionReason };

/** What the exercises selected so far train. */
export type Coverage = {
  exerciseIds: ReadonlySet<string>;
  patterns: ReadonlySet<MovementPattern>;
  targetMuscleIds: ReadonlySet<MuscleId>;
  /** An exercise counts for each of its primary muscles. */
  exerciseCounts: PerMuscle<number>;
  maxSetCounts: PerMuscle<number>;
  /** A compound exercise adds 1 and any other 0.5, so that a curl does not offset a press. */
  regionLoads: Record<Region, number>;
};

export function computeCoverage(selection: readonly SelectedExercise[]): Coverage {
  const exerciseCounts = mapMuscles(() => 0);
  const maxSetCounts = { ...exerciseCounts };
  const regionLoads = { push: 0, pull: 0, legs: 0 };
  for (const { exercise, primaryMuscleIds, targetMuscleId, maxSetCount } of selection) {
    for (const muscleId of primaryMuscleIds) {
      exerciseCounts[muscleId] += 1;
      maxSetCounts[muscleId] += maxSetCount;
    }
    const region = MUSCLE_REGIONS[targetMuscleId];
    if (region) {
      regionLoads[region] += exercise.type === 'compound' ? 1 : 0.5;
    }
  }
  return {
    exerciseIds: new Set(selection.map(({ exercise }) => exercise.id)),
    patterns: new Set(selection.map(({ exercise }) => exercise.movementPattern)),
    targetMuscleIds: new Set(selection.map(({ targetMuscleId }) => targetMuscleId)),
    exerciseCounts,
    maxSetCounts,
    regionLoads,
  };
}

export function repeatsPattern({ exercise }: Candidate, coverage: Coverage): boolean {
  return exercise.movementPattern !== 'other' && coverage.patterns.has(exercise.movementPattern);
}

export function computeRemainingQuota(
  { targetMuscleId }: Candidate,
  coverage: Coverage,
  goal: SessionGoal,
): number {
  return (goal.setQuotas?.[targetMuscleId] ?? Infinity) - coverage.maxSetCounts[targetMuscleId];
}

/** Returns whether `candidate` is new and within the limits of its muscles. */
export function canAddCandidate(
  candidate: Candidate,
  coverage: Coverage,
  goal: SessionGoal,
): boolean {
  return (
    !coverage.exerciseIds.has(candidate.exercise.id) &&
    candidate.primaryMuscleIds.every(
      muscleId => coverage.exerciseCounts[muscleId] < MAX_EXERCISES_PER_MUSCLE,
    ) &&
    computeRemainingQuota(candidate, coverage, goal) > 0
  );
}
