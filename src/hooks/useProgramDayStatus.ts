import { useMemo } from 'react';
import { listLoggedPositions } from '@/application/programRuns';
import { getDayStatus, type DayStatus, type ProgramRun } from '@/domain/programRun';
import type { ProgramPosition } from '@/domain/workout';
import { useStoreValue } from './useStoreValue';
import { useToday } from './useToday';

/** Returns a lookup of the status of each day of `run`. Without a run, every day is in the future. */
export function useProgramDayStatus(
  run: ProgramRun | undefined,
): (position: ProgramPosition) => DayStatus {
  const history = useStoreValue('history');
  const today = useToday();
  const loggedPositions = useMemo(
    () => (run ? listLoggedPositions(history, run, today) : []),
    [history, run, today],
  );
  return position => (run ? getDayStatus(run, position, loggedPositions) : 'future');
}
