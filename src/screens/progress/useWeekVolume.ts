import { useMemo } from 'react';
import { computeVolumeOfWeek } from '@/application/trainingState';
import type { LocalDate } from '@/domain/calendar';
import type { PerMuscle } from '@/domain/muscle';
import { useTrainingSources } from '@/hooks/useTrainingState';

/** Returns the hard sets of the ISO week that contains `date`. */
export function useWeekVolume(date: LocalDate): PerMuscle<number> {
  const sources = useTrainingSources();
  return useMemo(() => computeVolumeOfWeek(sources, date), [sources, date]);
}
