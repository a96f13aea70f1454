import type { WorkoutHistory } from '@/data/history/workoutHistory';
import { HOUR_MS, MINUTE_MS, toLocalDate, type Timestamp } from '@/domain/calendar';
import { listSets, type FinishedWorkout } from '@/domain/workout';
import { listFileSets, type FileWorkout } from './workoutFile';

/** Below the 23 hours between the same time on two days at a daylight saving change. */
const MAX_TIME_ZONE_SHIFT_MS = 22 * HOUR_MS;

/** A spreadsheet can drop the seconds of a time. */
function countMinutesBetween(first: Timestamp, second: Timestamp): number {
  return Math.abs(Math.floor(first / MINUTE_MS) - Math.floor(second / MINUTE_MS));
}

function hasSameReps(stored: FinishedWorkout, candidate: FileWorkout): boolean {
  // A timed set is stored with 1 rep where its row has none.
  const describeReps = (sets: readonly { reps: number }[]) =>
    sets.map(set => Math.max(1, Math.floor(set.reps))).join();
  return describeReps(listSets(stored)) === describeReps(listFileSets([candidate]));
}

/**
 * Returns whether `history` has `candidate` already: from an earlier import, from an export made in
 * another time zone, or because the file is Sinew's own export.
 */
export function isInHistory(candidate: FileWorkout, history: WorkoutHistory): boolean {
  if (history.findWorkout(candidate.id)) {
    return true;
  }
  const references = history.listReferencesInRange({
    first: toLocalDate(candidate.startedAt - MAX_TIME_ZONE_SHIFT_MS),
    last: toLocalDate(candidate.startedAt + MAX_TIME_ZONE_SHIFT_MS),
  });
  return references.some(({ workoutId, startedAt }) => {
    const minuteCount = countMinutesBetween(startedAt, candidate.startedAt);
    const isWholeHourShift =
      minuteCount % 60 === 0 && minuteCount * MINUTE_MS <= MAX_TIME_ZONE_SHIFT_MS;
    const stored = isWholeHourShift ? history.findWorkout(workoutId) : undefined;
    return (
      stored?.name === candidate.title && (minuteCount === 0 || hasSameReps(stored, candidate))
    );
  });
}
