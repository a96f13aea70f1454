import type { Candidate } from './candidates';
import { repeatsPattern, type Coverage } from './coverage';
import { computeVolumeGap, isRecovered } from './goals';
import { MUSCLE_REGIONS } from './muscleRoles';
import type { SelectionReason, SessionRequest } from './session';

type ReasonKind = SelectionReason['kind'];

function findBalanceReason(
  { targetMuscleId }: Candidate,
  { regionLoads }: Coverage,
): ReasonKind | undefined {
  const region = MUSCLE_REGIONS[targetMuscleId];
  if (region === 'pull' && regionLoads.push > 0 && regionLoads.pull === 0) {
    return 'balancesPush';
  }
  return region === 'push' && regionLoads.pull > 0 && regionLoads.push === 0
    ? 'balancesPull'
    : undefined;
}

/** Returns the most informative reason to add `candidate` to a session with `coverage`. */
export function findReasonKind(
  candidate: Candidate,
  coverage: Coverage,
  { context, goal }: SessionRequest,
): ReasonKind {
  const { exercise, targetMuscleId } = candidate;
  if (!isRecovered(targetMuscleId, context)) {
    return 'recovering';
  }
  if (coverage.targetMuscleIds.has(targetMuscleId)) {
    return repeatsPattern(candidate, coverage) ? 'extraVolume' : 'newPattern';
  }
  // Early in the week every muscle is under its target, which tells the user nothing.
  const isGapRelevant = goal.setQuotas !== undefined || context.weeklyVolume[targetMuscleId] > 0;
  if (isGapRelevant && computeVolumeGap(targetMuscleId, context) > 0) {
    return 'underTarget';
  }
  if (context.loggedExerciseIds.has(exercise.id)) {
    return 'logged';
  }
  const typeReason = exercise.type === 'compound' ? 'mainLift' : 'directWork';
  return findBalanceReason(candidate, coverage) ?? typeReason;
}
