import { HOUR_MS, SECOND_MS, type Timestamp } from './calendar';
import { LIMITS } from './limits';
import { clamp } from './numberRange';
import { listRounds } from './setSequence';
import { getLastActivityTime, listSets, type ActiveWorkout, type RestTimer } from './workout';
import { findSet, updateSet, type ContentEdit } from './workoutEditing';

const IDLE_LIMIT_MS = 4 * HOUR_MS;

/** Applies `edit`, and stops the countdown of a set that it removed. */
export function applyContentEdit(workout: ActiveWorkout, edit: ContentEdit): ActiveWorkout {
  const editedWorkout = { ...workout, ...edit(workout) };
  const { holdTimer } = editedWorkout;
  return holdTimer && !findSet(editedWorkout, holdTimer.setId)
    ? { ...editedWorkout, holdTimer: null }
    : editedWorkout;
}

/** Rest starts after the round, and lasts as long as its most demanding exercise asks. */
function createRestTimer(workout: ActiveWorkout, setId: string, now: Timestamp): RestTimer | null {
  const round =
    listRounds(workout.exercises).find(locations =>
      locations.some(({ set }) => set.id === setId),
    ) ?? [];
  const laterSets = round.slice(round.findIndex(({ set }) => set.id === setId) + 1);
  const restSec = Math.max(0, ...round.map(({ workoutExercise }) => workoutExercise.restSec));
  return restSec > 0 && laterSets.every(({ set }) => set.done)
    ? { startedAt: now, deadline: now + restSec * SECOND_MS }
    : null;
}

export function completeSet(workout: ActiveWorkout, setId: string, now: Timestamp): ActiveWorkout {
  return {
    ...workout,
    ...updateSet(workout, setId, { done: true, completedAt: now }),
    restTimer: createRestTimer(workout, setId, now),
    holdTimer: null,
    selectedExerciseId: null,
  };
}

/** Also stops the rest that the set started. */
export function reopenSet(workout: ActiveWorkout, setId: string): ActiveWorkout {
  const startedRest = findSet(workout, setId)?.set.completedAt === workout.restTimer?.startedAt;
  return {
    ...workout,
    ...updateSet(workout, setId, { done: false, completedAt: null }),
    restTimer: startedRest ? null : workout.restTimer,
  };
}

/** Moves the deadline by `offsetSec`, and ends a rest that this puts in the past. */
export function adjustRest(
  workout: ActiveWorkout,
  offsetSec: number,
  now: Timestamp,
): ActiveWorkout {
  if (!workout.restTimer) {
    return workout;
  }
  const deadline = workout.restTimer.deadline + offsetSec * SECOND_MS;
  return { ...workout, restTimer: deadline > now ? { ...workout.restTimer, deadline } : null };
}

export function skipRest(workout: ActiveWorkout): ActiveWorkout {
  return { ...workout, restTimer: null };
}

export function startHold(workout: ActiveWorkout, setId: string, now: Timestamp): ActiveWorkout {
  const durationSec = findSet(workout, setId)?.set.durationSec ?? 0;
  const deadline = now + durationSec * SECOND_MS;
  return { ...workout, restTimer: null, holdTimer: { setId, startedAt: now, deadline } };
}

export function cancelHold(workout: ActiveWorkout): ActiveWorkout {
  return { ...workout, holdTimer: null };
}

/** Logs the timed set with the time held, which ends at the deadline at the latest. */
export function completeHold(workout: ActiveWorkout, now: Timestamp): ActiveWorkout {
  if (!workout.holdTimer) {
    return workout;
  }
  const { setId, startedAt, deadline } = workout.holdTimer;
  const endedAt = Math.min(now, deadline);
  const durationSec = clamp(Math.round((endedAt - startedAt) / SECOND_MS), LIMITS.durationSec);
  return completeSet({ ...workout, ...updateSet(workout, setId, { durationSec }) }, setId, endedAt);
}

export function hasDoneSets(workout: ActiveWorkout): boolean {
  return listSets(workout).some(set => set.done);
}

/** True when the last set is so long ago that the workout should end there rather than now. */
export function isWorkoutIdle(workout: ActiveWorkout, now: Timestamp): boolean {
  return hasDoneSets(workout) && now - getLastActivityTime(workout) > IDLE_LIMIT_MS;
}
