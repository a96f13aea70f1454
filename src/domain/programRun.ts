import { countDaysBetween, type LocalDate } from './calendar';
import {
  countProgramDays,
  getProgramDay,
  type ExerciseSwaps,
  type ProgramTemplate,
} from './program';
import type { ProgramPosition, Workout } from './workout';
import type { WorkoutPlan } from './workoutPlan';

export type ProgramRun = {
  id: string;
  templateId: string;
  startDate: LocalDate;
  /** Null while the run is active. */
  endDate: LocalDate | null;
  /** The next unfinished day, or the last day of a completed run. Both numbers start at 1. */
  currentWeek: number;
  currentDay: number;
  status: 'active' | 'completed' | 'abandoned';
  exerciseSwaps: ExerciseSwaps;
  /** The days that the user skipped and has not made up. */
  skippedPositions: readonly ProgramPosition[];
};

const RECENT_COMPLETION_DAYS = 7;

export function findActiveRun(runs: readonly ProgramRun[]): ProgramRun | undefined {
  return runs.find(run => run.status === 'active');
}

export function getRunPosition(run: ProgramRun): ProgramPosition {
  return { week: run.currentWeek, day: run.currentDay };
}

function comparePositions(first: ProgramPosition, second: ProgramPosition): number {
  return first.week - second.week || first.day - second.day;
}

export type DayStatus = 'done' | 'skipped' | 'current' | 'future';

/** With no run, every day is in the future. */
export function getDayStatus(run: ProgramRun | undefined, position: ProgramPosition): DayStatus {
  if (!run) {
    return 'future';
  }
  const order = comparePositions(position, getRunPosition(run));
  if (order >= 0) {
    return order === 0 ? 'current' : 'future';
  }
  const isSkipped = run.skippedPositions.some(skipped => comparePositions(skipped, position) === 0);
  return isSkipped ? 'skipped' : 'done';
}

export function markDayDone(run: ProgramRun, position: ProgramPosition): ProgramRun {
  const skippedPositions = run.skippedPositions.filter(
    skipped => comparePositions(skipped, position) !== 0,
  );
  return { ...run, skippedPositions };
}

export function isCurrentDayWorkout(run: ProgramRun, workout: Workout): boolean {
  const { programRunId, programPosition } = workout;
  return (
    programRunId === run.id &&
    programPosition !== null &&
    comparePositions(programPosition, getRunPosition(run)) === 0
  );
}

/** Returns the fraction of the days of `template` that precede the current day of `run`. */
export function computeRunProgress(run: ProgramRun, template: ProgramTemplate): number {
  const passedDayCount = (run.currentWeek - 1) * template.daysPerWeek + run.currentDay - 1;
  return passedDayCount / countProgramDays(template);
}

/**
 * Moves `run` past its current day on `date`, and completes it after the last day. A `date` before
 * the start date becomes the start date.
 */
export function advanceRun(
  run: ProgramRun,
  template: ProgramTemplate,
  date: LocalDate,
): ProgramRun {
  const startedRun = { ...run, startDate: date < run.startDate ? date : run.startDate };
  if (run.currentDay < template.daysPerWeek) {
    return { ...startedRun, currentDay: run.currentDay + 1 };
  }
  if (run.currentWeek < template.weeks.length) {
    return { ...startedRun, currentWeek: run.currentWeek + 1, currentDay: 1 };
  }
  return { ...startedRun, status: 'completed', endDate: date };
}

export function abandonActiveRun(runs: readonly ProgramRun[], date: LocalDate): ProgramRun[] {
  return runs.map(run =>
    run.status === 'active' ? { ...run, status: 'abandoned', endDate: date } : run,
  );
}

/** Returns the day before the current day of `run`, or undefined on the first day. */
export function findPreviousPosition(
  run: ProgramRun,
  template: ProgramTemplate,
): ProgramPosition | undefined {
  if (run.currentDay > 1) {
    return { week: run.currentWeek, day: run.currentDay - 1 };
  }
  return run.currentWeek > 1 ? { week: run.currentWeek - 1, day: template.daysPerWeek } : undefined;
}

/** Returns the newest of `runs` if it was completed in the 7 days up to `today`. */
export function findRecentlyCompletedRun(
  runs: readonly ProgramRun[],
  today: LocalDate,
): ProgramRun | undefined {
  const run = runs.at(-1);
  if (run?.status !== 'completed' || run.endDate === null) {
    return undefined;
  }
  return countDaysBetween(run.endDate, today) < RECENT_COMPLETION_DAYS ? run : undefined;
}

export function planProgramDay(
  run: ProgramRun,
  template: ProgramTemplate,
  position: ProgramPosition,
): WorkoutPlan {
  const { name, exercises } = getProgramDay(template, position);
  return { name, source: 'program', exercises, program: { runId: run.id, position } };
}
