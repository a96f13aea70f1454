import { listExerciseMuscles, type Exercise } from './exercise';
import type { MuscleId } from './muscle';
import { FLOAT_TOLERANCE } from './numberRange';

export const MAIN_LIFTS = ['squat', 'bench', 'deadlift', 'press'] as const;
export type MainLift = (typeof MAIN_LIFTS)[number];

export const MAIN_LIFT_EXERCISE_IDS: Record<MainLift, string> = {
  squat: 'barbell-back-squat',
  bench: 'barbell-bench-press',
  deadlift: 'barbell-deadlift',
  press: 'barbell-overhead-press',
};

/** Today included. */
export const WEAK_POINT_DAY_COUNT = 90;
const RATIO_TOLERANCE = 0.1;
const MIN_NAMED_MUSCLE_COUNT = 2;

const EXPECTED_RATIOS = [
  { lift: 'bench', referenceLift: 'squat', expected: 0.75 },
  { lift: 'deadlift', referenceLift: 'squat', expected: 1.2 },
  { lift: 'press', referenceLift: 'bench', expected: 0.65 },
] as const;

/** The estimated 1RM of `lift` divided by that of `referenceLift`. */
export type LiftRatio = {
  lift: MainLift;
  referenceLift: MainLift;
  actual: number;
  expected: number;
};

export type WeakPoint = {
  lift: MainLift;
  /** The fraction by which the lift is below the value that `ratios` predict. */
  shortfall: number;
  ratios: LiftRatio[];
};

export type WeakPointAnalysis =
  | { status: 'locked'; missingLifts: MainLift[] }
  | { status: 'ready'; ratios: LiftRatio[]; weakPoints: WeakPoint[] };

function computeDeviation({ actual, expected }: LiftRatio): number {
  return actual / expected - 1;
}

function exceedsTolerance(deviation: number): boolean {
  return deviation > RATIO_TOLERANCE + FLOAT_TOLERANCE;
}

/** The squat is only ever a reference, so it lags when both lifts compared with it are ahead. */
function findSquatWeakPoints(allRatios: readonly LiftRatio[]): WeakPoint[] {
  const ratios = allRatios.filter(ratio => ratio.referenceLift === 'squat');
  const deviation = Math.min(...ratios.map(computeDeviation));
  const shortfall = 1 - 1 / (1 + deviation);
  return exceedsTolerance(deviation) ? [{ lift: 'squat', shortfall, ratios }] : [];
}

/** `getBestE1rm` returns 0 for a lift with no data. The largest shortfall comes first. */
export function analyzeWeakPoints(getBestE1rm: (lift: MainLift) => number): WeakPointAnalysis {
  const missingLifts = MAIN_LIFTS.filter(lift => getBestE1rm(lift) === 0);
  if (missingLifts.length > 0) {
    return { status: 'locked', missingLifts };
  }
  const ratios = EXPECTED_RATIOS.map(ratio => ({
    ...ratio,
    actual: getBestE1rm(ratio.lift) / getBestE1rm(ratio.referenceLift),
  }));
  const weakPoints = ratios
    .map((ratio): WeakPoint => ({
      lift: ratio.lift,
      shortfall: -computeDeviation(ratio),
      ratios: [ratio],
    }))
    .filter(weakPoint => exceedsTolerance(weakPoint.shortfall))
    .concat(findSquatWeakPoints(ratios))
    .sort((first, second) => second.shortfall - first.shortfall);
  return { status: 'ready', ratios, weakPoints };
}

/** Returns the muscles to train for `lift`: the primary ones, or else its two strongest. */
export function listLiftMuscleIds(lift: Exercise): MuscleId[] {
  return listExerciseMuscles(lift)
    .filter(({ role }, index) => role === 'primary' || index < MIN_NAMED_MUSCLE_COUNT)
    .map(muscle => muscle.muscleId);
}
