import { sumBy } from './collections';
import { MUSCLE_IDS, type MuscleId, type PerMuscle } from './muscle';

export const BROAD_FOCUSES = ['full-body', 'upper', 'lower', 'push', 'pull', 'legs'] as const;
export type BroadFocus = (typeof BROAD_FOCUSES)[number];

/** What a generated session trains. */
export type Focus = BroadFocus | MuscleId;

const PUSH_MUSCLES = ['chest', 'shoulders', 'triceps'] as const;
const PULL_MUSCLES = ['lats', 'traps', 'rear-delts', 'biceps', 'forearms'] as const;
const LEG_MUSCLES = ['quads', 'glutes', 'hamstrings', 'calves', 'adductors', 'tibialis'] as const;

const FOCUS_MUSCLES: Record<BroadFocus, readonly MuscleId[]> = {
  'full-body': MUSCLE_IDS,
  upper: [...PUSH_MUSCLES, ...PULL_MUSCLES],
  lower: [...LEG_MUSCLES, 'lower-back', 'abs', 'obliques'],
  push: PUSH_MUSCLES,
  pull: PULL_MUSCLES,
  legs: LEG_MUSCLES,
};

export function isBroadFocus(focus: Focus): focus is BroadFocus {
  return focus in FOCUS_MUSCLES;
}

export function listFocusMuscleIds(focus: Focus): readonly MuscleId[] {
  return isBroadFocus(focus) ? FOCUS_MUSCLES[focus] : [focus];
}

/** Returns the mean readiness of the muscles of `focus`, rounded down. */
export function computeFocusReadiness(focus: Focus, readiness: PerMuscle<number>): number {
  const muscleIds = listFocusMuscleIds(focus);
  return Math.floor(sumBy(muscleIds, muscleId => readiness[muscleId]) / muscleIds.length);
}

/** Returns the broad focus with the highest readiness. A tie goes to the broader one. */
export function findMostRecoveredFocus(readiness: PerMuscle<number>): BroadFocus {
  return BROAD_FOCUSES.reduce((bestFocus, focus) =>
    computeFocusReadiness(focus, readiness) > computeFocusReadiness(bestFocus, readiness)
      ? focus
      : bestFocus,
  );
}
