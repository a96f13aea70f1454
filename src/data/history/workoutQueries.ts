import { readList, type Database } from '@/data/database';
import { WORKOUT_KEY_PREFIX } from '@/data/storageKeys';
import {
  getMonthKey,
  isDateInRange,
  type DateRange,
  type LocalDate,
  type Timestamp,
} from '@/domain/calendar';
import { sumBy } from '@/domain/collections';
import {
  compareChronologically,
  getWorkoutReference,
  type FinishedWorkout,
  type WorkoutReference,
} from '@/domain/workout';
import {
  getMonthEntriesRecord,
  getWorkoutRecord,
  monthSummariesRecord,
  type MonthEntry,
  type MonthSummary,
} from './historyRecords';

export type WorkoutQueries = {
  findWorkout: (workoutId: string) => FinishedWorkout | undefined;
  /** Keeps the order of `references`, and skips those that have no readable workout. */
  listWorkouts: (references: readonly WorkoutReference[]) => FinishedWorkout[];
  countWorkouts: () => number;
  /** Oldest first. Reads every workout without the indexes, so it is for exports and rebuilds. */
  listAllWorkouts: () => FinishedWorkout[];
  /** Returns the newest `limit` references up to `lastDate`, newest first. Reads no workout. */
  listLatestReferences: (limit: number, lastDate?: LocalDate) => WorkoutReference[];
  /** Oldest first. Reads no workout. */
  listReferencesInRange: (range: DateRange) => WorkoutReference[];
  /** Oldest first. */
  listWorkoutsInRange: (range: DateRange) => FinishedWorkout[];
  /** Oldest first. */
  listWorkoutsEndedSince: (time: Timestamp) => FinishedWorkout[];
};

/** Skips ids that have no readable workout. */
export function readWorkouts(database: Database, workoutIds: readonly string[]): FinishedWorkout[] {
  return workoutIds.flatMap(workoutId => database.read(getWorkoutRecord(workoutId)) ?? []);
}

export function readAllWorkouts(database: Database): FinishedWorkout[] {
  const keys = database.listKeys(WORKOUT_KEY_PREFIX);
  const workoutIds = keys.map(key => key.slice(WORKOUT_KEY_PREFIX.length));
  return readWorkouts(database, workoutIds).sort((first, second) =>
    compareChronologically(getWorkoutReference(first), getWorkoutReference(second)),
  );
}

export function createWorkoutQueries(database: Database): WorkoutQueries {
  const readMonths = () => readList(database, monthSummariesRecord);
  const readEntries = ({ month }: MonthSummary) => readList(database, getMonthEntriesRecord(month));
  const listWorkouts = (references: readonly WorkoutReference[]) =>
    readWorkouts(
      database,
      references.map(reference => reference.workoutId),
    );

  function listLatestReferences(limit: number, lastDate = '9999-12-31'): WorkoutReference[] {
    const references: WorkoutReference[] = [];
    const months = readMonths().filter(({ month }) => month <= getMonthKey(lastDate));
    for (const summary of months.reverse()) {
      if (references.length >= limit) {
        break;
      }
      const entries = readEntries(summary).filter(entry => entry.localDate <= lastDate);
      references.push(...entries.reverse());
    }
    return references.slice(0, limit);
  }

  function listReferencesInRange(range: DateRange): MonthEntry[] {
    return readMonths()
      .filter(({ month }) => getMonthKey(range.first) <= month && month <= getMonthKey(range.last))
      .flatMap(readEntries)
      .filter(entry => isDateInRange(entry.localDate, range));
  }

  return {
    findWorkout: workoutId => database.read(getWorkoutRecord(workoutId)),
    listWorkouts,
    countWorkouts: () => sumBy(readMonths(), summary => summary.workoutCount),
    listAllWorkouts: () => readAllWorkouts(database),
    listLatestReferences,
    listReferencesInRange,
    listWorkoutsInRange: range => listWorkouts(listReferencesInRange(range)),
    listWorkoutsEndedSince: time =>
      listWorkouts(
        readMonths()
          .filter(summary => summary.latestEndedAt >= time)
          .flatMap(readEntries)
          .filter(entry => entry.endedAt >= time),
      ),
  };
}
