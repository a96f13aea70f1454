import type { LocalDate } from './calendar';
import type { Measurement } from './exercise';
import { FLOAT_TOLERANCE } from './numberRange';
import { isHardSet, type SetEntry, type WorkoutReference } from './workout';

/** In order of prominence. */
export const RECORD_KINDS = ['e1rm', 'maxWeight', 'maxReps', 'maxDuration'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** Kilograms for `e1rm` and `maxWeight`, a count for `maxReps`, seconds for `maxDuration`. */
export type RecordValues = Partial<Record<RecordKind, number>>;

export type PersonalRecord = {
  exerciseId: string;
  kind: RecordKind;
  value: number;
  /** The record that this one exceeded. Null for a first performance. */
  previousValue: number | null;
  workoutId: string;
  date: LocalDate;
  setId: string;
  /** The weight and reps of the set. */
  weightKg: number;
  reps: number;
};

/** What one finished workout did in one exercise. */
export type Performance = WorkoutReference & {
  hardSetCount: number;
  volumeKg: number;
  bestValues: RecordValues;
  /** The least assistance of a hard set. Only for an assisted exercise. */
  assistanceKg?: number;
};

/** A performance that exceeded all earlier ones in one kind of record. */
export type RecordEvent = WorkoutReference & {
  kind: RecordKind;
  value: number;
  previousValue: number | null;
  assistanceKg?: number;
};

const MAX_E1RM_REPS = 12;

/** The Epley formula. Returns undefined outside 1 to 12 reps, where it is unreliable. */
export function estimateOneRepMax(weightKg: number, reps: number): number | undefined {
  return reps >= 1 && reps <= MAX_E1RM_REPS ? weightKg * (1 + reps / 30) : undefined;
}

/** Returns the value of `set` for each kind of record that it can set. */
export function getRecordValues(set: SetEntry, measurement: Measurement): RecordValues {
  if (!isHardSet(set)) {
    return {};
  }
  if (measurement === 'duration') {
    return set.durationSec ? { maxDuration: set.durationSec } : {};
  }
  if (measurement === 'assisted-reps' || set.weightKg === 0) {
    return { maxReps: set.reps };
  }
  const e1rm = estimateOneRepMax(set.weightKg, set.reps);
  return e1rm === undefined
    ? { maxWeight: set.weightKg, maxReps: set.reps }
    : { e1rm, maxWeight: set.weightKg, maxReps: set.reps };
}

/** A tie is no record, and any value exceeds an absent one. */
export function exceedsRecord(value: number, recordValue: number | undefined): boolean {
  return recordValue === undefined || value > recordValue + FLOAT_TOLERANCE;
}

/** Returns undefined for an exercise that is not assisted, and when no set is a hard set. */
export function findLeastAssistanceKg(
  sets: readonly SetEntry[],
  measurement: Measurement,
): number | undefined {
  const hardSets = measurement === 'assisted-reps' ? sets.filter(isHardSet) : [];
  return hardSets.length > 0 ? Math.min(...hardSets.map(set => set.weightKg)) : undefined;
}

/** More assistance is never a record. False when either assistance is undefined. */
export function usesMoreAssistance(assistanceKg?: number, referenceKg?: number): boolean {
  return (
    assistanceKg !== undefined &&
    referenceKg !== undefined &&
    assistanceKg > referenceKg + FLOAT_TOLERANCE
  );
}

export type BestSet = { set: SetEntry; value: number };

/**
 * Returns, for each kind of record, the earliest set with the highest value. Of assisted sets, only
 * those with the least assistance count.
 */
export function findBestSets(
  sets: readonly SetEntry[],
  measurement: Measurement,
): Partial<Record<RecordKind, BestSet>> {
  const bestSets: Partial<Record<RecordKind, BestSet>> = {};
  const leastAssistanceKg = findLeastAssistanceKg(sets, measurement);
  for (const set of sets) {
    if (usesMoreAssistance(set.weightKg, leastAssistanceKg)) {
      continue;
    }
    const values = getRecordValues(set, measurement);
    for (const kind of RECORD_KINDS) {
      const value = values[kind];
      if (value !== undefined && exceedsRecord(value, bestSets[kind]?.value)) {
        bestSets[kind] = { set, value };
      }
    }
  }
  return bestSets;
}

export function findBestValues(sets: readonly SetEntry[], measurement: Measurement): RecordValues {
  const bestSets = Object.entries(findBestSets(sets, measurement));
  return Object.fromEntries(bestSets.map(([kind, { value }]) => [kind, value]));
}

/** Returns all that `events` decide about later performances: the values to exceed. */
export function getRecordState(events: readonly RecordEvent[]): {
  values: RecordValues;
  assistanceKg: number | undefined;
} {
  const values: RecordValues = {};
  for (const kind of RECORD_KINDS) {
    values[kind] = events.findLast(event => event.kind === kind)?.value;
  }
  return { values, assistanceKg: events.at(-1)?.assistanceKg };
}

/** Returns the record events in `performances`, which follow `earlierEvents` in time order. */
export function findRecordEvents(
  performances: readonly Performance[],
  earlierEvents: readonly RecordEvent[],
): RecordEvent[] {
  const { values: recordValues, assistanceKg: earlierAssistanceKg } = getRecordState(earlierEvents);
  const events: RecordEvent[] = [];
  let recordAssistanceKg = earlierAssistanceKg;
  for (const { workoutId, localDate, startedAt, bestValues, assistanceKg } of performances) {
    if (usesMoreAssistance(assistanceKg, recordAssistanceKg)) {
      continue;
    }
    for (const kind of RECORD_KINDS) {
      const value = bestValues[kind];
      if (value !== undefined && exceedsRecord(value, recordValues[kind])) {
        const previousValue = recordValues[kind] ?? null;
        events.push({ workoutId, localDate, startedAt, kind, value, previousValue, assistanceKg });
        recordValues[kind] = value;
        recordAssistanceKg = assistanceKg;
      }
    }
  }
  return events;
}
