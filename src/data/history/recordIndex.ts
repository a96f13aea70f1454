import { readList, writeList, type Database } from '@/data/database';
import { getYearKey } from '@/domain/calendar';
import { compareKeys, groupBy } from '@/domain/collections';
import type { Exercise } from '@/domain/exercise';
import {
  findBestSets,
  findRecordEvents,
  getRecordState,
  RECORD_KINDS,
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
import { readPerformances } from './performanceRows';

/** The part of an exercise's history that a change can affect. */
type RecordScope = {
  /** The earliest workout that changed. */
  start: WorkoutReference;
  lastChangedYear: string;
  /** The years that have performances after the change, ascending. */
  years: readonly string[];
};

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

/** Returns the events of `exerciseId` after a change within `scope`, reading as few years as it can. */
function recomputeEvents(
  database: Database,
  exerciseId: string,
  storedEvents: readonly RecordEvent[],
  { start, lastChangedYear, years }: RecordScope,
): RecordEvent[] {
  const events = storedEvents.filter(event => compareChronologically(event, start) < 0);
  for (const year of years.filter(candidate => candidate >= getYearKey(start.localDate))) {
    const performances = readPerformances(database, exerciseId, year).filter(
      performance => compareChronologically(performance, start) >= 0,
    );
    events.push(...findRecordEvents(performances, events));

    // When a year after the change ends on the records that it had before, later events stay valid.
    const eventsUntilYear = storedEvents.filter(event => getYearKey(event.localDate) <= year);
    const hasSameRecords =
      JSON.stringify(getRecordState(events)) === JSON.stringify(getRecordState(eventsUntilYear));
    if (year >= lastChangedYear && hasSameRecords) {
      return [...events, ...storedEvents.slice(eventsUntilYear.length)];
    }
  }
  return events;
}

/** Recomputes the records of `exercise` from its stored performances. Returns the current ones. */
export function updateRecordIndex(
  database: Database,
  exercise: Exercise,
  scope: RecordScope,
): PersonalRecord[] {
  const eventsRecord = getRecordEventsRecord(exercise.id);
  const storedEvents = readList(database, eventsRecord);
  const events = recomputeEvents(database, exercise.id, storedEvents, scope);
  const isAffected = (event: RecordEvent) => compareChronologically(event, scope.start) >= 0;
  writeList(database, eventsRecord, events);
  updateRecordMarkers(
    database,
    exercise.id,
    storedEvents.filter(isAffected),
    events.filter(isAffected),
  );

  return RECORD_KINDS.flatMap(kind => {
    const event = events.findLast(candidate => candidate.kind === kind);
    const workout = event && database.read(getWorkoutRecord(event.workoutId));
    return (workout && resolveRecord(event, workout, exercise)) ?? [];
  });
}
