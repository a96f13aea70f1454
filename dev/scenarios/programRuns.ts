import { saveRun, startProgram } from '@/application/programRuns';
import { addCalendarDays } from '@/domain/calendar';
import { findActiveRun, type ProgramRun } from '@/domain/programRun';
import { getToday } from '@/services/clock';
import type { Scenario } from './scenario';

/** Starts `templateId` `startOffsetDays` from today, then applies `overrides` to its run. */
export function createProgramScenario(
  templateId: string,
  overrides: Partial<ProgramRun> = {},
  startOffsetDays = 0,
): Scenario {
  return application => {
    const today = getToday(application.services.clock);
    const startDate = addCalendarDays(today, startOffsetDays);
    const run = startProgram(application, { templateId, startDate, exerciseSwaps: {} });
    saveRun(application.stores, { ...run, ...overrides });
  };
}

/** Week 3, day 4. The two latest workouts, if any, become days 1 and 3, so day 2 is skipped. */
const addActiveProgram: Scenario = (application, services) => {
  createProgramScenario(
    'upper-lower',
    { currentWeek: 3, currentDay: 4 },
    -19,
  )(application, services);
  const programRunId = findActiveRun(application.stores.programRuns.getValue())?.id ?? null;
  const history = application.stores.history.getValue();
  const latestWorkouts = history.listWorkouts(history.listLatestReferences(2)).reverse();
  history.saveWorkouts(
    latestWorkouts.map((workout, index) => ({
      ...workout,
      programRunId,
      programPosition: { week: 3, day: 2 * index + 1 },
    })),
  );
};

export const PROGRAM_SCENARIOS: Record<string, Scenario> = {
  'program-active': addActiveProgram,
  'program-last-day': createProgramScenario(
    'five-by-five',
    { currentWeek: 12, currentDay: 3 },
    -82,
  ),
  'program-upcoming': createProgramScenario('push-pull-legs', {}, 2),
};
