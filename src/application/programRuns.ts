import { getProgramTemplate } from '@/content/programs/programTemplates';
import { upsertById } from '@/domain/collections';
import {
  abandonActiveRun,
  advanceRun,
  findActiveRun,
  getRunPosition,
  isCurrentDayWorkout,
  markDayDone,
  type ProgramRun,
} from '@/domain/programRun';
import type { FinishedWorkout, Workout } from '@/domain/workout';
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
    skippedPositions: [],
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
  const today = getToday(application.services.clock);
  saveRun(stores, {
    ...advanceRun(run, getProgramTemplate(run.templateId), today),
    skippedPositions: [...run.skippedPositions, getRunPosition(run)],
  });
  const runsAfterSkip = stores.programRuns.getValue();
  return () => {
    if (stores.programRuns.getValue() === runsAfterSkip) {
      saveRun(stores, run);
    }
  };
}

/** Advances the active run past its current day. A repeat of an earlier day only marks it done. */
export function advanceRunOfWorkout(stores: Stores, workout: FinishedWorkout): void {
  const run = findActiveRun(stores.programRuns.getValue());
  if (run?.id !== workout.programRunId || !workout.programPosition) {
    return;
  }
  saveRun(
    stores,
    isCurrentDayWorkout(run, workout)
      ? advanceRun(run, getProgramTemplate(run.templateId), workout.localDate)
      : markDayDone(run, workout.programPosition),
  );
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
