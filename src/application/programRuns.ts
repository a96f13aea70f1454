import { getProgramTemplate } from '@/content/programs/programTemplates';
import type { WorkoutQueries } from '@/data/history/workoutQueries';
import type { LocalDate } from '@/domain/calendar';
import { upsertById } from '@/domain/collections';
import {
  abandonActiveRun,
  advanceRun,
  findActiveRun,
  isCurrentDayWorkout,
  type ProgramRun,
} from '@/domain/programRun';
import type { FinishedWorkout, ProgramPosition, Workout } from '@/domain/workout';
import { getToday } from '@/services/clock';
import type { Stores } from '@/stores/stores';
import type { Application } from './application';

export function saveRun(stores: Stores, run: ProgramRun): void {
  stores.programRuns.updateValue(runs => upsertById(runs, run));
}

/** Abandons the active run, if any, in the same write. */
export function startProgram(
  application: Application,
  options: Pick<ProgramRun, 'templateId' | 'startDate' | 'exerciseSwaps'>,
): ProgramRun {
  const run: ProgramRun = {
    ...options,
    id: application.services.createId(),
    endDate: null,
    currentWeek: 1,
    currentDay: 1,
    status: 'active',
  };
  application.stores.programRuns.updateValue(runs => [
    ...abandonActiveRun(runs, getToday(application.services.clock)),
    run,
  ]);
  return run;
}

export function leaveProgram(application: Application): void {
  application.stores.programRuns.updateValue(runs =>
    abandonActiveRun(runs, getToday(application.services.clock)),
  );
}

/** Returns a function that undoes the skip, unless a run has changed since. */
export function skipProgramDay(application: Application, run: ProgramRun): () => void {
  const { stores } = application;
  saveRun(
    stores,
    advanceRun(run, getProgramTemplate(run.templateId), getToday(application.services.clock)),
  );
  const runsAfterSkip = stores.programRuns.getValue();
  return () => {
    if (stores.programRuns.getValue() === runsAfterSkip) {
      saveRun(stores, run);
    }
  };
}

/** Does nothing unless `workout` is the current day of the active run, so a repeat never advances. */
export function advanceRunOfWorkout(stores: Stores, workout: FinishedWorkout): void {
  const run = findActiveRun(stores.programRuns.getValue());
  if (run && isCurrentDayWorkout(run, workout)) {
    saveRun(stores, advanceRun(run, getProgramTemplate(run.templateId), workout.localDate));
  }
}

/** Returns the days of `run` that have a workout, reading from its start date to `today`. */
export function listLoggedPositions(
  history: WorkoutQueries,
  run: ProgramRun,
  today: LocalDate,
): ProgramPosition[] {
  return history
    .listWorkoutsInRange({ first: run.startDate, last: today })
    .filter(workout => workout.programRunId === run.id)
    .flatMap(workout => workout.programPosition ?? []);
}

/** True for a workout in a deload week of a program, which proposes no progression. */
export function isDeloadWorkout(stores: Stores, workout: Workout): boolean {
  const { programRunId, programPosition } = workout;
  const run = stores.programRuns.getValue().find(({ id }) => id === programRunId);
  if (!run || !programPosition) {
    return false;
  }
  return getProgramTemplate(run.templateId).weeks[programPosition.week - 1]?.phase === 'deload';
}
