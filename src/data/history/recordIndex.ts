import { readList, writeList, type Database } from '@/data/database';
import { compareKeys, groupBy } from '@/domain/collections';
import type { Exercise } from '@/domain/exercise';
import {
  findBestSets,
  findRecordEvents,
  RECORD_KINDS,
  type Performance,
  type PersonalRecord,
  type RecordEvent,
} from '@/domain/records';
import {
  compareChronologically,
  listExerciseSets,
  type FinishedWorkout,
  type WorkoutReference,
} from '@/domain/workout';
import {
  getRecordEventsRecord,
  getRecordMarkersRecord,
  getWorkoutRecord,
  type RecordMarker,
} from './historyRecords';

/** Completes `marker` with the set of `workout` that holds the record. */
export function resolveRecord(
  { kind, previousValue }: Omit<RecordMarker, 'exerciseId'>,
  workout: FinishedWorkout,
  exercise: Exercise,
): PersonalRecord | undefined {
  const bestSet = findBestSets(listExerciseSets(workout, exercise.id), exercise.measurement)[kind];
  return (
    bestSet && {
      exerciseId: exercise.id,
      kind,
      value: bestSet.value,
      previousValue,
      workoutId: workout.id,
      date: workout.localDate,
      setId: bestSet.set.id,
      weightKg: bestSet.set.weightKg,
      reps: bestSet.set.reps,
    }
  );
}

function updateRecordMarkers(
  database: Database,
  exerciseId: string,
  oldEvents: readonly RecordEvent[],
  newEvents: readonly RecordEvent[],
): void {
  const oldGroups = groupBy(oldEvents, event => event.workoutId);
  const newGroups = groupBy(newEvents, event => event.workoutId);
  const toMarkers = (events: readonly RecordEvent[] = []): RecordMarker[] =>
    events.map(({ kind, previousValue }) => ({ exerciseId, kind, previousValue }));

  for (const workoutId of new Set([...oldGroups.keys(), ...newGroups.keys()])) {
    const newMarkers = toMarkers(newGroups.get(workoutId));
    if (JSON.stringify(newMarkers) !== JSON.stringify(toMarkers(oldGroups.get(workoutId)))) {
      const record = getRecordMarkersRecord(workoutId);
      const markers = readList(database, record)
        .filter(marker => marker.exerciseId !== exerciseId)
        .concat(newMarkers)
        .sort((first, second) => compareKeys(first.exerciseId, second.exerciseId));
      writeList(database, record, markers);
    }
  }
}

/**
 * Recomputes the records of `exercise` from `start` on, given its performances from `start` on.
 * Returns its current records.
 */
export function updateRecordIndex(
  database: Database,
  exercise: Exercise,
  start: WorkoutReference,
  performances: readonly Performance[],
): PersonalRecord[] {
  const eventsRecord = getRecordEventsRecord(exercise.id);
  const storedEvents = readList(database, eventsRecord);
  const earlierEvents = storedEvents.filter(event => compareChronologically(event, start) < 0);
  const laterEvents = findRecordEvents(performances, earlierEvents);
  const events = [...earlierEvents, ...laterEvents];
  writeList(database, eventsRecord, events);
  updateRecordMarkers(database, exercise.id, storedEvents.slice(earlierEvents.length), laterEvents);

  return RECORD_KINDS.flatMap(kind => {
    const event = events.findLast(candidate => candidate.kind === kind);
    const workout = event && database.read(getWorkoutRecord(event.workoutId));
    return (workout && resolveRecord(event, workout, exercise)) ?? [];
  });
}
