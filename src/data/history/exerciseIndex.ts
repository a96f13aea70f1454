import { readList, writeList, type Database } from '@/data/database';
import { getYearKey } from '@/domain/calendar';
import type { Exercise, ExerciseLookup } from '@/domain/exercise';
import { findBestValues, findLeastAssistanceKg, type Performance } from '@/domain/records';
import {
  compareChronologically,
  computeVolumeKg,
  countHardSets,
  getWorkoutReference,
  listExerciseIds,
  listExerciseSets,
  type FinishedWorkout,
  type WorkoutReference,
} from '@/domain/workout';
import { applyChangeToEntries, partitionChange, type HistoryChange } from './historyChange';
import { getExerciseSummaryRecord, loggedExerciseIdsRecord } from './historyRecords';
import { readPerformances, writePerformances } from './performanceRows';
import { updateRecordIndex } from './recordIndex';

function createPerformance(workout: FinishedWorkout, exercise: Exercise): Performance {
  const sets = listExerciseSets(workout, exercise.id);
  const { workoutId, localDate, startedAt } = getWorkoutReference(workout);
  return {
    workoutId,
    localDate,
    startedAt,
    hardSetCount: countHardSets(sets),
    volumeKg: computeVolumeKg(sets, exercise.measurement),
    bestValues: findBestValues(sets, exercise.measurement),
    assistanceKg: findLeastAssistanceKg(sets, exercise.measurement),
  };
}

function findEarliestReference(change: HistoryChange): WorkoutReference {
  return [...change.removed, ...change.added]
    .map(getWorkoutReference)
    .reduce((earliest, reference) =>
      compareChronologically(reference, earliest) < 0 ? reference : earliest,
    );
}

/** Returns whether `exercise` has any performance after `change`. */
function updateExerciseEntries(
  database: Database,
  exercise: Exercise,
  change: HistoryChange,
): boolean {
  const summaryRecord = getExerciseSummaryRecord(exercise.id);
  const summary = database.read(summaryRecord);
  const readYear = (year: string) => readPerformances(database, exercise.id, year);

  const yearChanges = partitionChange(change, workout => [getYearKey(workout.localDate)]);
  const years = (summary?.years ?? []).filter(year => !yearChanges.has(year));
  for (const [year, yearChange] of yearChanges) {
    const performances = applyChangeToEntries(readYear(year), yearChange, workout =>
      createPerformance(workout, exercise),
    );
    writePerformances(database, exercise.id, year, performances);
    if (performances.length > 0) {
      years.push(year);
    }
  }
  years.sort();

  const start = findEarliestReference(change);
  const lastChangedYear = [...yearChanges.keys()].reduce((last, year) =>
    year > last ? year : last,
  );
  const records = updateRecordIndex(database, exercise, { start, lastChangedYear, years });

  const lastPerformance = years.slice(-1).flatMap(readYear).at(-1);
  if (!lastPerformance) {
    database.remove(summaryRecord.key);
    return false;
  }
  const workoutCount = (summary?.workoutCount ?? 0) + change.added.length - change.removed.length;
  const lastDate = lastPerformance.localDate;
  database.write(summaryRecord, { years, workoutCount, lastDate, records });
  return true;
}

/** Rewrites the performances and records of the exercises that `change` touches. */
export function updateExerciseIndex(
  database: Database,
  change: HistoryChange,
  getExercise: ExerciseLookup,
): void {
  const loggedExerciseIds = new Set(readList(database, loggedExerciseIdsRecord));
  for (const [exerciseId, exerciseChange] of partitionChange(change, listExerciseIds)) {
    const isLogged = updateExerciseEntries(database, getExercise(exerciseId), exerciseChange);
    if (isLogged) {
      loggedExerciseIds.add(exerciseId);
    } else {
      loggedExerciseIds.delete(exerciseId);
    }
  }
  writeList(database, loggedExerciseIdsRecord, [...loggedExerciseIds].sort());
}
