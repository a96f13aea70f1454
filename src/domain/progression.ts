import { sumBy } from './collections';
import type { Exercise } from './exercise';
import { LIMITS } from './limits';
import { clamp, FLOAT_TOLERANCE, type NumberRange } from './numberRange';
import { DEFAULT_PLATE_INVENTORIES } from './plates';
import { isRegularSet } from './setTypes';
import { convertFromKilograms, type WeightUnit } from './units';
import { getWeightStep, stepWeight, toValidKilograms } from './weightSteps';
import { isHardSet, type SetEntry } from './workout';

export type SetTarget = Pick<SetEntry, 'weightKg' | 'reps'>;

export type Progression = {
  reason: 'addLoad' | 'addRep' | 'repeat' | 'deload';
  /** One for each working set of the previous performance. */
  targets: readonly SetTarget[];
  previous: readonly SetTarget[];
  /** The size of the change of load on the first set. */
  changeKg: number;
};

export type ProgressionInput = {
  exercise: Exercise;
  repRange: NumberRange | null;
  unit: WeightUnit;
  /** The sets of the last `PROGRESSION_SESSION_COUNT` performances, newest first. */
  sessions: readonly (readonly SetEntry[])[];
};

const STALL_LIMIT = 3;
const DELOAD_FRACTION = 0.1;
/** The oldest stall is measured against the session before it. */
export const PROGRESSION_SESSION_COUNT = STALL_LIMIT + 1;

type Session = readonly SetTarget[];

function isSameWeight(firstKg: number, secondKg: number): boolean {
  return Math.abs(firstKg - secondKg) < FLOAT_TOLERANCE;
}

function hasSameLoad(first: Session, second: Session): boolean {
  const getTopWeight = (session: Session) => Math.max(...session.map(set => set.weightKg));
  return isSameWeight(getTopWeight(first), getTopWeight(second));
}

function hasMissedReps(session: Session, repRange: NumberRange): boolean {
  return session.some(set => set.reps < repRange.min);
}

/** A stall gains no reps at an unchanged load, or misses the range at a new one. */
function isStall(session: Session, earlier: Session | undefined, repRange: NumberRange): boolean {
  const getMeanReps = (sets: Session) => sumBy(sets, set => set.reps) / sets.length;
  return earlier && hasSameLoad(session, earlier)
    ? getMeanReps(session) <= getMeanReps(earlier)
    : hasMissedReps(session, repRange);
}

function isDeloadDue(
  sessions: readonly Session[],
  latest: Session,
  repRange: NumberRange,
): boolean {
  const stalls = sessions
    .slice(0, STALL_LIMIT)
    .filter(
      (session, index) =>
        hasSameLoad(session, latest) && isStall(session, sessions[index + 1], repRange),
    );
  return stalls.length === STALL_LIMIT;
}

/** Returns the multiple of the exercise's step that is nearest to `weightKg`. */
function roundToStep(weightKg: number, { exercise, unit }: ProgressionInput): number {
  const step = getWeightStep(exercise, unit);
  return toValidKilograms(Math.round(convertFromKilograms(weightKg, unit) / step) * step, unit);
}

/** Less assistance is harder, so an assisted exercise progresses downwards. */
function getHarderDirection(exercise: Exercise): -1 | 1 {
  return exercise.measurement === 'assisted-reps' ? -1 : 1;
}

/** Returns the first multiple of the exercise's step that is at least half a step harder. */
function increaseLoad(weightKg: number, { exercise, unit }: ProgressionInput): number {
  const step = getWeightStep(exercise, unit);
  const direction = getHarderDirection(exercise);
  const stepCount = (direction * convertFromKilograms(weightKg, unit)) / step;
  return toValidKilograms(direction * Math.ceil(stepCount + 0.5 - FLOAT_TOLERANCE) * step, unit);
}

/** Eases the load by at least one step, and never below the bar or the lightest weight. */
function reduceLoad(weightKg: number, input: ProgressionInput): number {
  const { exercise, unit } = input;
  const step = getWeightStep(exercise, unit);
  const oneStepKg = stepWeight(weightKg, getHarderDirection(exercise) > 0 ? -1 : 1, step, unit);
  if (exercise.measurement === 'assisted-reps') {
    return Math.max(roundToStep(weightKg * (1 + DELOAD_FRACTION), input), oneStepKg);
  }
  const lightest = exercise.equipment.includes('barbell')
    ? DEFAULT_PLATE_INVENTORIES[unit].barWeight
    : step;
  const reducedKg = Math.min(roundToStep(weightKg * (1 - DELOAD_FRACTION), input), oneStepKg);
  return Math.min(Math.max(reducedKg, toValidKilograms(lightest, unit)), weightKg);
}

function createProgression(
  reason: Progression['reason'],
  previous: Session,
  getTarget: (set: SetTarget) => SetTarget,
): Progression {
  const targets = previous.map(getTarget);
  const changeKg = Math.abs((targets[0]?.weightKg ?? 0) - (previous[0]?.weightKg ?? 0));
  return { reason, targets, previous, changeKg };
}

/**
 * Double progression: add reps up to the top of the range, then add load and start again from its
 * bottom. An exercise with no load only adds reps. Undefined without a range or a history.
 */
export function proposeProgression(input: ProgressionInput): Progression | undefined {
  const { repRange } = input;
  const sessions = input.sessions
    .map(sets =>
      sets
        .filter(set => isHardSet(set) && isRegularSet(set))
        .map(({ weightKg, reps }) => ({ weightKg, reps })),
    )
    .filter(sets => sets.length > 0);
  const [latest] = sessions;
  if (!repRange || !latest || input.exercise.measurement === 'duration') {
    return undefined;
  }
  const isLoaded = latest.some(set => set.weightKg > 0);
  const isRangeComplete = latest.every(set => set.reps >= repRange.max);

  if (isLoaded && isRangeComplete) {
    return createProgression('addLoad', latest, set => ({
      weightKg: increaseLoad(set.weightKg, input),
      reps: repRange.min,
    }));
  }
  const deload = createProgression('deload', latest, set => ({
    weightKg: reduceLoad(set.weightKg, input),
    reps: clamp(set.reps, repRange),
  }));
  if (isLoaded && deload.changeKg > FLOAT_TOLERANCE && isDeloadDue(sessions, latest, repRange)) {
    return deload;
  }
  if (isLoaded && hasMissedReps(latest, repRange)) {
    return createProgression('repeat', latest, set => ({
      ...set,
      reps: Math.max(set.reps, repRange.min),
    }));
  }
  const maxReps = isLoaded ? repRange.max : LIMITS.reps.max;
  return createProgression('addRep', latest, set => ({
    ...set,
    reps: set.reps < maxReps ? set.reps + 1 : set.reps,
  }));
}

/** Gives each open working set the target of its position. The last target fills further rows. */
export function applyTargets(sets: readonly SetEntry[], targets: Session): SetEntry[] {
  const regularSets = sets.filter(isRegularSet);
  return sets.map(set => {
    const target = targets[regularSets.indexOf(set)] ?? targets.at(-1);
    if (!target || set.done || !isRegularSet(set)) {
      return set;
    }
    const isMet = isSameWeight(set.weightKg, target.weightKg) && set.reps === target.reps;
    return isMet ? set : { ...set, ...target };
  });
}

export function areTargetsApplied(sets: readonly SetEntry[], targets: Session): boolean {
  return applyTargets(sets, targets).every((set, index) => set === sets[index]);
}
