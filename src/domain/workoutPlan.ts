import { sumBy } from './collections';
import type { Exercise, ExerciseLookup } from './exercise';
import { LIMITS } from './limits';
import { clamp, type NumberRange } from './numberRange';
import { isRegularSet } from './setTypes';
import type { ProgramPosition, SetEntry, Workout, WorkoutSource } from './workout';

/** An exercise with its targets, as in a generated session, a routine or a program day. */
export type PlannedExercise = {
  exerciseId: string;
  /** The number of working sets. */
  setCount: number;
  /** Null for a timed exercise. */
  repRange: NumberRange | null;
  supersetId: string | null;
};

export type WorkoutPlan = {
  name: string;
  source: WorkoutSource;
  exercises: readonly PlannedExercise[];
  program?: { runId: string; position: ProgramPosition };
};

export type RoutineDraft = { name: string; exercises: readonly PlannedExercise[] };
export type Routine = RoutineDraft & { id: string };

export const WARM_UP_MINUTES = 5;
const DEFAULT_SET_COUNT = 3;
const DEFAULT_REPS = 8;
const DEFAULT_DURATION_SEC = 30;

export function getMinutesPerSet(exercise: Exercise): number {
  return exercise.type === 'compound' ? 3 : 2;
}

/** Includes the warm-up. */
export function estimateMinutes(
  exercises: readonly PlannedExercise[],
  getExercise: ExerciseLookup,
): number {
  const liftingMinutes = sumBy(
    exercises,
    ({ exerciseId, setCount }) => setCount * getMinutesPerSet(getExercise(exerciseId)),
  );
  return WARM_UP_MINUTES + liftingMinutes;
}

export function getDefaultRestSec(exercise: Exercise): number {
  return exercise.type === 'compound' ? 120 : 60;
}

function getDefaultRepRange(exercise: Exercise): NumberRange | null {
  if (exercise.measurement === 'duration') {
    return null;
  }
  if (exercise.type === 'isolation') {
    return { min: 10, max: 15 };
  }
  const isHeavyLift = exercise.type === 'compound' && exercise.equipment.includes('barbell');
  return isHeavyLift ? { min: 5, max: 8 } : { min: 8, max: 12 };
}

/** Returns `exercise` with the default targets for its type. */
export function planExercise(exercise: Exercise, setCount = DEFAULT_SET_COUNT): PlannedExercise {
  return {
    exerciseId: exercise.id,
    setCount,
    repRange: getDefaultRepRange(exercise),
    supersetId: null,
  };
}

/** A timed exercise has no rep range, and any other keeps `repRange` or takes its default. */
export function conformRepRange(
  repRange: NumberRange | null,
  exercise: Exercise,
): NumberRange | null {
  const defaultRepRange = getDefaultRepRange(exercise);
  return defaultRepRange && (repRange ?? defaultRepRange);
}

/** Returns `planned` with `replacement` as its exercise, keeping its targets and its superset. */
export function replacePlannedExercise(
  planned: PlannedExercise,
  replacement: Exercise,
): PlannedExercise {
  return {
    exerciseId: replacement.id,
    setCount: planned.setCount,
    repRange: conformRepRange(planned.repRange, replacement),
    supersetId: planned.supersetId,
  };
}

/** Returns the exercises of `workout` as a plan. Warm-up sets and drop sets are not counted. */
export function toPlannedExercises(workout: Workout): PlannedExercise[] {
  return workout.exercises.map(({ exerciseId, sets, repRange, supersetId }) => {
    const setCount = clamp(sets.filter(isRegularSet).length, LIMITS.setCount);
    return { exerciseId, setCount, repRange, supersetId };
  });
}

export type SetValues = Pick<SetEntry, 'weightKg' | 'reps' | 'durationSec' | 'kind'>;

/** Returns a set that is not done, with the weight, reps, duration and kind of `values`. */
export function createSet(id: string, values: SetValues): SetEntry {
  const { weightKg, reps, durationSec, kind } = values;
  return {
    id,
    weightKg,
    reps,
    durationSec,
    kind,
    technique: null,
    rpe: null,
    note: '',
    done: false,
    completedAt: null,
  };
}

/** Converts `values` between timed and counted when they differ from what `exercise` measures. */
export function conformSetValues<Values extends SetValues>(
  values: Values,
  exercise: Exercise,
): Values {
  if (exercise.measurement === 'duration') {
    return values.durationSec === null
      ? { ...values, reps: 1, durationSec: DEFAULT_DURATION_SEC }
      : values;
  }
  return { ...values, durationSec: null };
}

/**
 * Returns the values for the rows of `planned`: the previous warm-up sets, then `setCount` working
 * sets that repeat the previous ones in order. The last previous set fills any further rows.
 */
export function prefillSets(
  planned: PlannedExercise,
  exercise: Exercise,
  previousSets: readonly SetEntry[],
): SetValues[] {
  const isTimed = exercise.measurement === 'duration';
  const firstTimeValues: SetValues = {
    kind: 'working',
    weightKg: 0,
    reps: isTimed ? 1 : (planned.repRange?.min ?? DEFAULT_REPS),
    durationSec: isTimed ? DEFAULT_DURATION_SEC : null,
  };
  const warmUpSets = previousSets.filter(set => set.kind === 'warmup');
  // A drop set is lighter by design, so it is no guide for a regular set.
  const workingSets = previousSets.filter(set => isRegularSet(set) && set.reps > 0);
  const workingValues = Array.from(
    { length: planned.setCount },
    (_, index) => workingSets[index] ?? workingSets.at(-1) ?? firstTimeValues,
  );
  return [...warmUpSets, ...workingValues].map(values => conformSetValues(values, exercise));
}
