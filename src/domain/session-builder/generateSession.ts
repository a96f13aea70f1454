import { EXERCISE_TYPES, getMuscleScore } from '@/domain/exercise';
import type { PerMuscle } from '@/domain/muscle';
import { compareExerciseNames } from '@/domain/ranking';
import { planExercise, type PlannedExercise } from '@/domain/workoutPlan';
import { listCandidates, type Candidate } from './candidates';
import { canAddCandidate, computeCoverage, type SelectedExercise } from './coverage';
import { findFixedLoadRepRange } from './repRanges';
import { selectExercises } from './selection';
import type {
  LimitingFactor,
  Session,
  SessionExercise,
  SessionGoal,
  SessionRequest,
} from './session';
import { allocateSets, fillsTime, type AllocatedExercise } from './setAllocation';

/** Enough to vary the choice among a muscle's best exercises, and too little to reach its worst. */
const NOISE_POINTS = 9;
const NOISE_POINTS_PER_RETRY = 4;
const MAX_RETRY_COUNT = 16;

const BLOCKING_FACTORS = ['injuries', 'exclusions', 'equipment'] as const;

function compareSessionOrder(
  first: Candidate,
  second: Candidate,
  readiness: PerMuscle<number>,
): number {
  const firstMuscleId = first.primaryMuscleIds[0] ?? first.targetMuscleId;
  const secondMuscleId = second.primaryMuscleIds[0] ?? second.targetMuscleId;
  return (
    EXERCISE_TYPES.indexOf(first.exercise.type) - EXERCISE_TYPES.indexOf(second.exercise.type) ||
    readiness[secondMuscleId] - readiness[firstMuscleId] ||
    getMuscleScore(second.exercise, secondMuscleId) -
      getMuscleScore(first.exercise, firstMuscleId) ||
    compareExerciseNames(first.exercise, second.exercise)
  );
}

/** Returns what blocks the exercises that could otherwise extend `selection`. */
function findLimitingFactor(
  candidates: readonly Candidate[],
  selection: readonly SelectedExercise[],
  goal: SessionGoal,
): LimitingFactor {
  const coverage = computeCoverage(selection);
  const addableCandidates = candidates.filter(candidate =>
    canAddCandidate(candidate, coverage, goal),
  );
  const blockingFactor = BLOCKING_FACTORS.find(factor =>
    addableCandidates.some(candidate => candidate.blockedBy === factor),
  );
  return blockingFactor ?? (goal.setQuotas ? 'quota' : 'muscleLimit');
}

function toSessionExercise({ exercise, setCount, reason }: AllocatedExercise): SessionExercise {
  const planned = planExercise(exercise, setCount);
  return { ...planned, repRange: findFixedLoadRepRange(exercise) ?? planned.repRange, reason };
}

/** The session has no exercises when none matches `request`. */
export function generateSession(request: SessionRequest, noisePoints = NOISE_POINTS): Session {
  const candidates = listCandidates(request, noisePoints);
  const selection = selectExercises(candidates, request);
  const { allocation, sessionMinutes } = allocateSets(selection, request.minutes);
  return {
    exercises: allocation
      .sort((first, second) => compareSessionOrder(first, second, request.context.readiness))
      .map(toSessionExercise),
    limitingFactor: fillsTime(sessionMinutes, request.minutes)
      ? null
      : findLimitingFactor(candidates, selection, request.goal),
  };
}

/**
 * Returns a session with other exercises than `currentExercises`, or undefined when it finds none.
 * Each retry adds noise, so the best alternatives come first.
 */
export function generateAlternativeSession(
  request: SessionRequest,
  currentExercises: readonly PlannedExercise[],
): Session | undefined {
  const currentIds = new Set(currentExercises.map(planned => planned.exerciseId));
  for (let retryCount = 0; retryCount <= MAX_RETRY_COUNT; retryCount += 1) {
    const session = generateSession(
      { ...request, seed: request.seed + retryCount },
      NOISE_POINTS + retryCount * NOISE_POINTS_PER_RETRY,
    );
    if (session.exercises.some(({ exerciseId }) => !currentIds.has(exerciseId))) {
      return session;
    }
  }
  return undefined;
}
