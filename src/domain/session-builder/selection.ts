import type { Exercise } from '@/domain/exercise';
import { clamp } from '@/domain/numberRange';
import { getMinutesPerSet } from '@/domain/workoutPlan';
import type { Candidate } from './candidates';
import {
  canAddCandidate,
  computeCoverage,
  computeRemainingQuota,
  type SelectedExercise,
} from './coverage';
import { findReasonKind } from './reasons';
import { computeMuscleNeed, findBestCandidate } from './scoring';
import { SESSION_SET_COUNT, type SessionRequest } from './session';
import { computeSelectionMinutes, fillsTime, PREFERRED_MAX_SET_COUNT } from './setAllocation';

/** A short session cuts sets to the minimum before it has fewer exercises than this. */
const PREFERRED_MIN_EXERCISE_COUNT = 3;
/** Below this need, another set of a selected exercise is worth more than a new exercise. */
const MIN_MUSCLE_NEED = 32;
const STANDARD_SET_COUNT = 3;
/** A session longer than this plans more sets of each exercise instead of more exercises. */
const LONG_SESSION_MINUTES = { compound: 60, accessory: 90, isolation: 90 } as const;

/** Returns the minutes left for another exercise after reserving time for `selection`. */
function computeFreeMinutes(selection: readonly SelectedExercise[], minutes: number): number {
  function getReservedSetCount(exercise: Exercise): number {
    if (selection.length < PREFERRED_MIN_EXERCISE_COUNT) {
      return SESSION_SET_COUNT.min;
    }
    const isLongSession = minutes > LONG_SESSION_MINUTES[exercise.type];
    return isLongSession ? PREFERRED_MAX_SET_COUNT : STANDARD_SET_COUNT;
  }
  return minutes - computeSelectionMinutes(selection, getReservedSetCount);
}

function selectNextExercise(
  candidates: readonly Candidate[],
  selection: readonly SelectedExercise[],
  request: SessionRequest,
): SelectedExercise | undefined {
  const { minutes, goal } = request;
  const coverage = computeCoverage(selection);
  const freeMinutes = computeFreeMinutes(selection, minutes);
  const fillsTimeAt = (setCount: number) =>
    fillsTime(
      computeSelectionMinutes(selection, () => setCount),
      minutes,
    );
  const minNeed = fillsTimeAt(PREFERRED_MAX_SET_COUNT) ? MIN_MUSCLE_NEED : 0;
  const fittingCandidates = candidates.filter(
    candidate =>
      SESSION_SET_COUNT.min * getMinutesPerSet(candidate.exercise) <= freeMinutes &&
      canAddCandidate(candidate, coverage, goal) &&
      computeMuscleNeed(candidate.targetMuscleId, coverage, goal) >= minNeed,
  );
  const regularCandidates = fittingCandidates.filter(candidate => !candidate.isFallback);
  const needsFallback = regularCandidates.length === 0 && !fillsTimeAt(SESSION_SET_COUNT.max);
  const candidate = findBestCandidate(
    needsFallback ? fittingCandidates : regularCandidates,
    coverage,
    goal,
    new Set(candidates.map(({ targetMuscleId }) => targetMuscleId)),
  );
  return (
    candidate && {
      ...candidate,
      maxSetCount: clamp(
        Math.ceil(computeRemainingQuota(candidate, coverage, goal)),
        SESSION_SET_COUNT,
      ),
      reason: {
        kind: findReasonKind(candidate, coverage, request),
        muscleId: candidate.targetMuscleId,
      },
    }
  );
}

/** Greedy: returns the exercises from the most to the least important. */
export function selectExercises(
  candidates: readonly Candidate[],
  request: SessionRequest,
): SelectedExercise[] {
  const allowedCandidates = candidates.filter(candidate => candidate.blockedBy === null);
  const selection: SelectedExercise[] = [];
  let next = selectNextExercise(allowedCandidates, selection, request);
  while (next) {
    selection.push(next);
    next = selectNextExercise(allowedCandidates, selection, request);
  }
  return selection;
}
