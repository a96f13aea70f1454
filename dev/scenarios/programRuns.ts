import { saveRun, startProgram } from '@/application/programRuns';
import { addCalendarDays } from '@/domain/calendar';
import type { ProgramRun } from '@/domain/programRun';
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

export const PROGRAM_SCENARIOS: Record<string, Scenario> = {
  'program-active': createProgramScenario(
    'upper-lower',
    { currentWeek: 3, currentDay: 4, skippedPositions: [{ week: 3, day: 2 }] },
    -19,
  ),
  'program-last-day': createProgramScenario(
    'five-by-five',
    { currentWeek: 12, currentDay: 3 },
    -82,
  ),
  'program-upcoming': createProgramScenario('push-pull-legs', {}, 2),
};
