import type { Timestamp } from '@/domain/calendar';
import type { ExerciseLookup } from '@/domain/exercise';
import { findCurrentSet, type SetProgress } from '@/domain/setSequence';
import { getSetNumber, listSeriesSets } from '@/domain/setTypes';
import { getLastActivityTime, listSets, type ActiveWorkout } from '@/domain/workout';
import type { SetLocation } from '@/domain/workoutEditing';
import { formatApproximateDuration } from '@/i18n/formatDates';
import { joinDetails } from '@/i18n/formatTraining';
import { i18n } from '@/i18n/i18n';

/** Returns `Set 3 of 4` or `Warm-up 1 of 2`. */
export function formatSetPosition({ workoutExercise: { sets }, set }: SetLocation): string {
  const { series, number } = getSetNumber(sets, set);
  const count = listSeriesSets(sets, series).length;
  return i18n.t(`runner.dock.setPosition.${series}`, { number, count });
}

/** Returns `2 of 17 sets`. */
export function formatProgress({ doneCount, setCount }: SetProgress): string {
  return i18n.t('runner.progress', { doneCount, count: setCount });
}

/** Returns `Bench press · Set 3 of 4`, or undefined when no set is open. */
export function formatCurrentSet(
  workout: ActiveWorkout,
  getExercise: ExerciseLookup,
): string | undefined {
  const location = findCurrentSet(workout);
  return (
    location &&
    joinDetails([
      getExercise(location.workoutExercise.exerciseId).name,
      formatSetPosition(location),
    ])
  );
}

/** Says how many unticked sets Finish leaves out. Undefined when there are none. */
export function formatLeftOutSets(workout: ActiveWorkout): string | undefined {
  const count = listSets(workout).filter(set => !set.done).length;
  return count > 0 ? i18n.t('runner.end.leftOut', { count }) : undefined;
}

/** Explains the offer to end at the last set. */
export function formatIdleMessage(workout: ActiveWorkout, now: Timestamp): string {
  const duration = formatApproximateDuration(now - getLastActivityTime(workout));
  return [i18n.t('runner.end.idle', { duration }), formatLeftOutSets(workout)].join(' ').trim();
}
