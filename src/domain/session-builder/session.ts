import type { Equipment, Exercise } from '@/domain/exercise';
import type { Injury } from '@/domain/injury';
import type { MuscleId, PerMuscle } from '@/domain/muscle';
import type { VolumeTarget } from '@/domain/volume';
import type { PlannedExercise } from '@/domain/workoutPlan';

export const MAX_EXERCISES_PER_MUSCLE = 2;
export const SESSION_SET_COUNT = { min: 2, max: 5 } as const;
/** The share of the available time that a session fills when the limits allow. */
export const MIN_TIME_SHARE = 0.8;

/** What the builder knows about the user. */
export type BuilderContext = {
  exercises: readonly Exercise[];
  injuries: readonly Injury[];
  /** The exercises marked "never suggest". */
  excludedExerciseIds: ReadonlySet<string>;
  loggedExerciseIds: ReadonlySet<string>;
  readiness: PerMuscle<number>;
  weeklyVolume: PerMuscle<number>;
  volumeTargets: PerMuscle<VolumeTarget>;
};

/** The muscles that a session is for. */
export type SessionGoal = {
  /** Returns the muscle that an exercise would be chosen for, or undefined if it does not match. */
  findTargetMuscle: (primaryMuscleIds: readonly MuscleId[]) => MuscleId | undefined;
  /** Up to about 100. A higher weight is covered earlier, and 0 is outside the goal. */
  muscleWeights: PerMuscle<number>;
  /** When present, a muscle gets no further exercise once it has this many sets. */
  setQuotas?: PerMuscle<number>;
};

export type SessionRequest = {
  minutes: number;
  equipment: readonly Equipment[];
  goal: SessionGoal;
  context: BuilderContext;
  /** The same integer gives the same session. */
  seed: number;
};

export type SelectionReason = {
  kind:
    | 'mainLift'
    | 'directWork'
    | 'logged'
    | 'underTarget'
    | 'balancesPush'
    | 'balancesPull'
    | 'newPattern'
    | 'extraVolume'
    | 'recovering';
  muscleId: MuscleId;
};

export type SessionExercise = PlannedExercise & { reason: SelectionReason };

/**
 * What kept a session empty or under `MIN_TIME_SHARE`. `muscleLimit` is `MAX_EXERCISES_PER_MUSCLE`,
 * `exclusions` is "never suggest", and `quota` is `SessionGoal.setQuotas`.
 */
export type LimitingFactor = 'equipment' | 'injuries' | 'exclusions' | 'muscleLimit' | 'quota';

export type Session = {
  exercises: readonly SessionExercise[];
  /** Null when the session fills the time. */
  limitingFactor: LimitingFactor | null;
};
