import { useMemo } from 'react';
import type { TrainingState } from '@/application/trainingState';
import {
  addCaution,
  describeReadiness,
  describeVolume,
  type MuscleStatus,
} from '@/components/body/muscleStatus';
import { mapMuscles, type PerMuscle } from '@/domain/muscle';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useVolumeTargets } from '@/hooks/useTrainingState';
import type { MapMode } from './mapOptions';

export function useMuscleStatuses(
  mode: MapMode,
  { readiness, weeklyVolume }: TrainingState,
): PerMuscle<MuscleStatus> {
  const targets = useVolumeTargets();
  const injuries = useStoreValue('injuries');
  return useMemo(
    () =>
      mapMuscles(muscleId => {
        const status =
          mode === 'readiness'
            ? describeReadiness(muscleId, readiness[muscleId])
            : describeVolume(weeklyVolume[muscleId], targets[muscleId]);
        return addCaution(status, muscleId, injuries);
      }),
    [mode, readiness, weeklyVolume, targets, injuries],
  );
}
