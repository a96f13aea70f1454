import { MUSCLE_IDS } from '@/domain/muscle';
import type { Scenario } from './scenario';

/** Sets every weekly minimum to 0, so that no muscle is under its target. */
export const clearWeeklyMinimums: Scenario = ({ stores }) => {
  stores.volumeTargets.updateValue(() =>
    MUSCLE_IDS.map(muscleId => ({ muscleId, minSets: 0, maxSets: 20 })),
  );
};
