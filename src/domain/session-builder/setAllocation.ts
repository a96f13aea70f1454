import { sumBy } from '@/domain/collections';
import type { Exercise } from '@/domain/exercise';
import { getMinutesPerSet, WARM_UP_MINUTES } from '@/domain/workoutPlan';
import type { SelectedExercise } from './coverage';
import { MIN_TIME_SHARE, SESSION_SET_COUNT } from './session';

export type AllocatedExercise = SelectedExercise & { setCount: number };

/** More sets than this are added only to reach `MIN_TIME_SHARE`. */
export const PREFERRED_MAX_SET_COUNT = 4;

export function fillsTime(sessionMinutes: number, availableMinutes: number): boolean {
  return sessionMinutes >= availableMinutes * MIN_TIME_SHARE;
}

/** Returns the length of `selection`, warm-up included, with up to `getSetCount` sets each. */
export function computeSelectionMinutes(
  selection: readonly SelectedExercise[],
  getSetCount: (exercise: Exercise) => number,
): number {
  const liftingMinutes = sumBy(
    selection,
    ({ exercise, maxSetCount }) =>
      Math.min(getSetCount(exercise), maxSetCount) * getMinutesPerSet(exercise),
  );
  return WARM_UP_MINUTES + liftingMinutes;
}

/** Starts each exercise at the minimum, then adds one set at a time in selection order. */
export function allocateSets(
  selection: readonly SelectedExercise[],
  availableMinutes: number,
): { allocation: AllocatedExercise[]; sessionMinutes: number } {
  const allocation = selection.map((selected): AllocatedExercise => ({
    ...selected,
    setCount: SESSION_SET_COUNT.min,
  }));
  let sessionMinutes = computeSelectionMinutes(selection, () => SESSION_SET_COUNT.min);
  for (let setCount = SESSION_SET_COUNT.min + 1; setCount <= SESSION_SET_COUNT.max; setCount += 1) {
    for (const allocated of allocation) {
      const setMinutes = getMinutesPerSet(allocated.exercise);
      const isAllowed =
        setCount <= allocated.maxSetCount && sessionMinutes + setMinutes <= availableMinutes;
      const isUseful =
        setCount <= PREFERRED_MAX_SET_COUNT || !fillsTime(sessionMinutes, availableMinutes);
      if (isAllowed && isUseful) {
        allocated.setCount = setCount;
        sessionMinutes += setMinutes;
      }
    }
  }
  return { allocation, sessionMinutes };
}
