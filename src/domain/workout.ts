import type { LocalDate, Timestamp } from './calendar';
import { compareKeys, sumBy } from './collections';
import type { ExerciseLookup, Measurement } from './exercise';
import type { NumberRange } from './numberRange';

export const WORKOUT_SOURCES = ['builder', 'program', 'free', 'hiit', 'routine', 'import'] as const;
export const SET_KINDS = ['warmup', 'working'] as const;
export const SET_TECHNIQUES = ['drop', 'failure'] as const;

export type WorkoutSource = (typeof WORKOUT_SOURCES)[number];
export type SetKind = (typeof SET_KINDS)[number];
export type SetTechnique = (typeof SET_TECHNIQUES)[number];

export type SetEntry = {
  id: string;
  /** Its meaning depends on the exercise's `Measurement`. */
  weightKg: number;
  /** 1 for a timed set, and 0 for a HIIT work phase, which is not a hard set. */
  reps: number;
  durationSec: number | null;
  kind: SetKind;
  technique: SetTechnique | null;
  rpe: number | null;
  note: string;
  done: boolean;
  /** Null unless `done`. */
  completedAt: Timestamp | null;
};

export type WorkoutExercise = {
  id: string;
  exerciseId: string;
  note: string;
  restSec: number;
  /** Exercises with the same id alternate their sets. */
  supersetId: string | null;
  /** Target repetitions. Null when there is no target, as for a timed exercise. */
  repRange: NumberRange | null;
  sets: readonly SetEntry[];
};

/** A day of a program. Both numbers start at 1. */
export type ProgramPosition = { week: number; day: number };

export type RestTimer = { startedAt: Timestamp; deadline: Timestamp };

/** The countdown of a timed set. */
export type HoldTimer = RestTimer & { setId: string };

type WorkoutFields = {
  id: string;
  name: string;
  note: string;
  source: WorkoutSource;
  startedAt: Timestamp;
  /** The calendar date at `startedAt`, kept when the phone's time zone changes. */
  localDate: LocalDate;
  programRunId: string | null;
  programPosition: ProgramPosition | null;
  exercises: readonly WorkoutExercise[];
};

export type ActiveWorkout = WorkoutFields & {
  status: 'in_progress';
  endedAt: null;
  restTimer: RestTimer | null;
  holdTimer: HoldTimer | null;
  /** The `WorkoutExercise` that the user opened since the last completed set. */
  selectedExerciseId: string | null;
  /** Sets whose weight the user entered. A weight edit does not carry over to these. */
  editedSetIds: readonly string[];
};

export type FinishedWorkout = WorkoutFields & { status: 'finished'; endedAt: Timestamp };

export type Workout = ActiveWorkout | FinishedWorkout;

/** The fields that order workouts. */
export type WorkoutReference = { workoutId: string; localDate: LocalDate; startedAt: Timestamp };

export function getWorkoutReference(workout: Workout): WorkoutReference {
  return { workoutId: workout.id, localDate: workout.localDate, startedAt: workout.startedAt };
}

/** Orders workouts from oldest to newest. */
export function compareChronologically(first: WorkoutReference, second: WorkoutReference): number {
  return (
    compareKeys(first.localDate, second.localDate) ||
    first.startedAt - second.startedAt ||
    compareKeys(first.workoutId, second.workoutId)
  );
}

export function isHardSet(set: SetEntry): boolean {
  return set.done && set.kind === 'working' && set.reps >= 1;
}

export function listSets(workout: Pick<Workout, 'exercises'>): SetEntry[] {
  return workout.exercises.flatMap(workoutExercise => workoutExercise.sets);
}

/** Returns the sets of `exerciseId`, which can appear more than once in `workout`. */
export function listExerciseSets(
  workout: Pick<Workout, 'exercises'>,
  exerciseId: string,
): SetEntry[] {
  return workout.exercises
    .filter(workoutExercise => workoutExercise.exerciseId === exerciseId)
    .flatMap(workoutExercise => workoutExercise.sets);
}

export function listExerciseIds(workout: Workout): string[] {
  return [...new Set(workout.exercises.map(workoutExercise => workoutExercise.exerciseId))];
}

export function countHardSets(sets: readonly SetEntry[]): number {
  return sets.filter(isHardSet).length;
}

/** Sums weight × reps over hard sets. Assistance is not lifted, so it adds nothing. */
export function computeVolumeKg(sets: readonly SetEntry[], measurement: Measurement): number {
  return measurement === 'assisted-reps'
    ? 0
    : sumBy(sets.filter(isHardSet), set => set.weightKg * set.reps);
}

export function computeWorkoutVolumeKg(workout: Workout, getExercise: ExerciseLookup): number {
  return sumBy(workout.exercises, ({ exerciseId, sets }) =>
    computeVolumeKg(sets, getExercise(exerciseId).measurement),
  );
}

/** Returns the time of the last done set, or the start when no set is done. */
export function getLastActivityTime(workout: Workout): Timestamp {
  return Math.max(workout.startedAt, ...listSets(workout).map(set => set.completedAt ?? 0));
}

/** Drops the sets that are not done, and the exercises that this leaves empty. */
export function toFinishedWorkout(workout: ActiveWorkout, endedAt: Timestamp): FinishedWorkout {
  const { restTimer, holdTimer, selectedExerciseId, editedSetIds, ...fields } = workout;
  return {
    ...fields,
    status: 'finished',
    // A clock change can put endedAt before a set.
    endedAt: Math.max(endedAt, getLastActivityTime(workout)),
    exercises: workout.exercises
      .map(exercise => ({ ...exercise, sets: exercise.sets.filter(set => set.done) }))
      .filter(exercise => exercise.sets.length > 0),
  };
}
