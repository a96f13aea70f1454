import { readList, type Database } from '@/data/database';
import { getYearKey, toLocalDate, type LocalDate, type Timestamp } from '@/domain/calendar';
import type { ExerciseLookup } from '@/domain/exercise';
import type { Performance, PersonalRecord } from '@/domain/records';
import {
  compareChronologically,
  listExerciseIds,
  listExerciseSets,
  type FinishedWorkout,
  type SetEntry,
  type WorkoutReference,
} from '@/domain/workout';
import {
  getExerciseSummaryRecord,
  getRecordMarkersRecord,
  getWorkoutRecord,
  loggedExerciseIdsRecord,
  type ExerciseSummary,
} from './historyRecords';
import { readPerformances } from './performanceRows';
import { resolveRecord } from './recordIndex';

export type ExerciseQueries = {
  listLoggedExerciseIds: () => readonly string[];
  /** Undefined for an exercise that no finished workout has. */
  findExerciseSummary: (exerciseId: string) => ExerciseSummary | undefined;
  /** Returns the performances from `firstDate` on, or of all time, oldest first. */
  listPerformances: (exerciseId: string, firstDate?: LocalDate) => Performance[];
  /**
   * Returns the newest `limit` performances that have a hard set, newest first. Without `before`,
   * it leaves out those that an import or a wrong clock dated in the future.
   */
  listLatestPerformances: (
    exerciseId: string,
    limit: number,
    before?: WorkoutReference,
  ) => Performance[];
  /** Returns the sets of the newest performance that has a hard set. */
  listPreviousSets: (exerciseId: string, before?: WorkoutReference) => SetEntry[];
  /** Returns the current records of every exercise. */
  listRecords: () => PersonalRecord[];
  /** Returns the records that `workout` set when it was performed, in its exercise order. */
  listWorkoutRecords: (workout: FinishedWorkout) => PersonalRecord[];
  countWorkoutRecords: (workoutId: string) => number;
};

export function createExerciseQueries(
  database: Database,
  getExercise: ExerciseLookup,
  getTime: () => Timestamp,
): ExerciseQueries {
  const listLoggedExerciseIds = () => readList(database, loggedExerciseIdsRecord);
  const findExerciseSummary = (exerciseId: string) =>
    database.read(getExerciseSummaryRecord(exerciseId));
  const listYears = (exerciseId: string) => findExerciseSummary(exerciseId)?.years ?? [];
  const readYear = (exerciseId: string, year: string) =>
    readPerformances(database, exerciseId, year);
  const readMarkers = (workoutId: string) => readList(database, getRecordMarkersRecord(workoutId));

  function listLatestPerformances(
    exerciseId: string,
    limit: number,
    before?: WorkoutReference,
  ): Performance[] {
    const now = getTime();
    const today = toLocalDate(now);
    // A change of time zone can put either the date or the time of a past workout ahead.
    const isEarlier = (performance: Performance) =>
      before
        ? compareChronologically(performance, before) < 0
        : performance.localDate <= today || performance.startedAt <= now;
    const performances: Performance[] = [];
    const years = listYears(exerciseId).filter(
      year => !before || year <= getYearKey(before.localDate),
    );
    for (const year of years.reverse()) {
      if (performances.length >= limit) {
        break;
      }
      const yearPerformances = readYear(exerciseId, year)
        .filter(performance => performance.hardSetCount > 0)
        .filter(isEarlier);
      performances.push(...yearPerformances.reverse());
    }
    return performances.slice(0, limit);
  }

  function listPreviousSets(exerciseId: string, before?: WorkoutReference): SetEntry[] {
    const [performance] = listLatestPerformances(exerciseId, 1, before);
    const workout = performance && database.read(getWorkoutRecord(performance.workoutId));
    return workout ? listExerciseSets(workout, exerciseId) : [];
  }

  function listWorkoutRecords(workout: FinishedWorkout): PersonalRecord[] {
    return listExerciseIds(workout).flatMap(exerciseId =>
      readMarkers(workout.id)
        .filter(marker => marker.exerciseId === exerciseId)
        .flatMap(marker => resolveRecord(marker, workout, getExercise(exerciseId)) ?? []),
    );
  }

  return {
    listLoggedExerciseIds,
    findExerciseSummary,
    listPerformances: (exerciseId, firstDate = '') =>
      listYears(exerciseId)
        .filter(year => year >= getYearKey(firstDate))
        .flatMap(year => readYear(exerciseId, year))
        .filter(performance => performance.localDate >= firstDate),
    listLatestPerformances,
    listPreviousSets,
    listRecords: () =>
      listLoggedExerciseIds().flatMap(exerciseId => findExerciseSummary(exerciseId)?.records ?? []),
    listWorkoutRecords,
    countWorkoutRecords: workoutId => readMarkers(workoutId).length,
  };
}
