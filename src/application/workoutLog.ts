import type { WorkoutHistory } from '@/data/history/workoutHistory';
import { getWeekRange, type DateRange, type LocalDate } from '@/domain/calendar';
import { groupBy, sumBy } from '@/domain/collections';
import type { ExerciseLookup } from '@/domain/exercise';
import type { PersonalRecord } from '@/domain/records';
import type { FinishedWorkout } from '@/domain/workout';
import {
  computeWorkoutTotals,
  listWorkedMuscles,
  type WorkedMuscle,
  type WorkoutTotals,
} from '@/domain/workoutTotals';

const LOG_PAGE_SIZE = 30;

type LogSources = { history: WorkoutHistory; getExercise: ExerciseLookup };

export type LogEntry = { workout: FinishedWorkout; totals: WorkoutTotals; recordCount: number };

export type LogSection = {
  range: DateRange;
  /** Newest first. */
  entries: LogEntry[];
  /** Undefined when the section continues on the next page. */
  totals?: Pick<WorkoutTotals, 'durationMs' | 'volumeKg'>;
};

export type LogPages = { sections: LogSection[]; hasNextPage: boolean };

export type WorkoutReport = {
  workout: FinishedWorkout;
  totals: WorkoutTotals;
  records: PersonalRecord[];
  muscles: WorkedMuscle[];
};

function createSection(
  { history, getExercise }: LogSources,
  range: DateRange,
  workouts: readonly FinishedWorkout[],
): LogSection {
  const entries = workouts.map(workout => ({
    workout,
    totals: computeWorkoutTotals(workout, getExercise),
    recordCount: history.countWorkoutRecords(workout.id),
  }));
  const totals = {
    durationMs: sumBy(entries, entry => entry.totals.durationMs),
    volumeKg: sumBy(entries, entry => entry.totals.volumeKg),
  };
  return { range, entries, totals };
}

/** Returns the newest `pageCount` pages up to `lastDate`, by week. Reads no other workout. */
export function readLogPages(
  sources: LogSources,
  pageCount: number,
  lastDate?: LocalDate,
): LogPages {
  const limit = pageCount * LOG_PAGE_SIZE;
  const references = sources.history.listLatestReferences(limit + 1, lastDate);
  const nextReference = references[limit];
  const workouts = sources.history.listWorkouts(references.slice(0, limit));
  const workoutsByWeek = groupBy(workouts, workout => getWeekRange(workout.localDate).first);
  const sections = [...workoutsByWeek].map(([monday, weekWorkouts]) => {
    const section = createSection(sources, getWeekRange(monday), weekWorkouts);
    const isPartial = nextReference !== undefined && nextReference.localDate >= monday;
    return isPartial ? { ...section, totals: undefined } : section;
  });
  return { sections, hasNextPage: nextReference !== undefined };
}

export function readLogDay(sources: LogSources, date: LocalDate): LogPages {
  const range = { first: date, last: date };
  const workouts = sources.history.listWorkoutsInRange(range).reverse();
  const sections = workouts.length > 0 ? [createSection(sources, range, workouts)] : [];
  return { sections, hasNextPage: false };
}

/** Returns the dates in `range` that have a workout. Reads no workout. */
export function listTrainedDates(history: WorkoutHistory, range: DateRange): LocalDate[] {
  return history.listReferencesInRange(range).map(reference => reference.localDate);
}

/** Returns undefined when no workout has `workoutId`. */
export function readWorkoutReport(
  { history, getExercise }: LogSources,
  workoutId: string,
): WorkoutReport | undefined {
  const workout = history.findWorkout(workoutId);
  return (
    workout && {
      workout,
      totals: computeWorkoutTotals(workout, getExercise),
      records: history.listWorkoutRecords(workout),
      muscles: listWorkedMuscles(workout, getExercise),
    }
  );
}
