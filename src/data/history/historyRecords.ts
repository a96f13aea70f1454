import { z } from 'zod';
import { localDateSchema } from '@/data/schemas/primitives';
import { finishedWorkoutSchema } from '@/data/schemas/workoutSchemas';
import { INDEX_KEY_PREFIX, WORKOUT_KEY_PREFIX } from '@/data/storageKeys';
import type { StoredRecord } from '@/data/storedRecord';
import type { LocalDate, Timestamp } from '@/domain/calendar';
import { RECORD_KINDS, type PersonalRecord, type RecordEvent } from '@/domain/records';
import type { FinishedWorkout, WorkoutReference } from '@/domain/workout';

export type MonthSummary = { month: string; workoutCount: number; latestEndedAt: Timestamp };
export type MonthEntry = WorkoutReference & { endedAt: Timestamp };

export type ExerciseSummary = {
  /** The years that have performances, ascending. */
  years: readonly string[];
  workoutCount: number;
  lastDate: LocalDate;
  /** The current record of each kind. */
  records: readonly PersonalRecord[];
};

/** A record that a workout set when it was performed. The workout itself holds the value. */
export type RecordMarker = Pick<PersonalRecord, 'exerciseId' | 'kind' | 'previousValue'>;

/** A stored `Performance`. An all-time chart parses thousands, and field names double that time. */
export type PerformanceRow = [
  workoutId: string,
  localDate: LocalDate,
  startedAt: Timestamp,
  hardSetCount: number,
  volumeKg: number,
  assistanceKg: number | null,
  e1rm: number | null,
  maxWeight: number | null,
  maxReps: number | null,
  maxDuration: number | null,
];

// Index values derive from validated workouts, so their schemas check no ranges. They check
// dates, because formatting a damaged one throws.
const referenceShape = { workoutId: z.string(), localDate: localDateSchema, startedAt: z.number() };
const recordShape = { kind: z.enum(RECORD_KINDS), previousValue: z.number().nullable() };

const monthEntriesSchema = z.array(z.object({ ...referenceShape, endedAt: z.number() }));
const recordEventsSchema = z.array(
  z.object({
    ...referenceShape,
    ...recordShape,
    value: z.number(),
    assistanceKg: z.number().optional(),
  }),
);
const recordMarkersSchema = z.array(z.object({ ...recordShape, exerciseId: z.string() }));
const nullableNumberSchema = z.number().nullable();
const performanceRowsSchema = z.array(
  z.tuple([
    z.string(),
    localDateSchema,
    z.number(),
    z.number(),
    z.number(),
    nullableNumberSchema,
    nullableNumberSchema,
    nullableNumberSchema,
    nullableNumberSchema,
    nullableNumberSchema,
  ]),
);
const exerciseSummarySchema = z.object({
  years: z.array(z.string()),
  workoutCount: z.number(),
  lastDate: localDateSchema,
  records: z.array(
    z.object({
      ...recordShape,
      exerciseId: z.string(),
      value: z.number(),
      workoutId: z.string(),
      date: localDateSchema,
      setId: z.string(),
      weightKg: z.number(),
      reps: z.number(),
    }),
  ),
});

export function getWorkoutRecord(workoutId: string): StoredRecord<FinishedWorkout> {
  return {
    key: WORKOUT_KEY_PREFIX + workoutId,
    schema: finishedWorkoutSchema,
    matchesKey: workout => workout.id === workoutId,
  };
}

/** Ascending by month. */
export const monthSummariesRecord: StoredRecord<readonly MonthSummary[]> = {
  key: `${INDEX_KEY_PREFIX}months`,
  schema: z.array(
    z.object({ month: z.string(), workoutCount: z.number(), latestEndedAt: z.number() }),
  ),
};

/** Oldest first. */
export function getMonthEntriesRecord(month: string): StoredRecord<readonly MonthEntry[]> {
  return { key: `${INDEX_KEY_PREFIX}month/${month}`, schema: monthEntriesSchema };
}

/** Sorted. */
export const loggedExerciseIdsRecord: StoredRecord<readonly string[]> = {
  key: `${INDEX_KEY_PREFIX}exercises`,
  schema: z.array(z.string()),
};

export function getExerciseSummaryRecord(exerciseId: string): StoredRecord<ExerciseSummary> {
  return { key: `${INDEX_KEY_PREFIX}exercise/${exerciseId}`, schema: exerciseSummarySchema };
}

/** Oldest first. */
export function getPerformancesRecord(
  exerciseId: string,
  year: string,
): StoredRecord<readonly PerformanceRow[]> {
  return {
    key: `${INDEX_KEY_PREFIX}performances/${exerciseId}/${year}`,
    schema: performanceRowsSchema,
  };
}

/** Oldest first. */
export function getRecordEventsRecord(exerciseId: string): StoredRecord<readonly RecordEvent[]> {
  return { key: `${INDEX_KEY_PREFIX}record-events/${exerciseId}`, schema: recordEventsSchema };
}

/** Sorted by exercise id. */
export function getRecordMarkersRecord(workoutId: string): StoredRecord<readonly RecordMarker[]> {
  return { key: `${INDEX_KEY_PREFIX}record-markers/${workoutId}`, schema: recordMarkersSchema };
}
