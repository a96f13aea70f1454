import { useMemo } from 'react';
import {
  computeTrainingState,
  type TrainingSources,
  type TrainingState,
} from '@/application/trainingState';
import type { PerMuscle } from '@/domain/muscle';
import { resolveVolumeTargets, type VolumeTarget } from '@/domain/volume';
import { useFocusedStoreValue, useStoreValue } from './useStoreValue';

export function useTrainingSources(): TrainingSources {
  const history = useFocusedStoreValue('history');
  const activeWorkout = useFocusedStoreValue('activeWorkout').workout;
  const healthSamples = useFocusedStoreValue('healthSamples');
  const { getExercise } = useFocusedStoreValue('catalog');
  const now = useFocusedStoreValue('time');
  return useMemo(
    () => ({ history, activeWorkout, healthSamples, getExercise, now }),
    [history, activeWorkout, healthSamples, getExercise, now],
  );
}

export function useTrainingState(): TrainingState {
  const sources = useTrainingSources();
  return useMemo(() => computeTrainingState(sources), [sources]);
}

export function useVolumeTargets(): PerMuscle<VolumeTarget> {
  const customTargets = useStoreValue('volumeTargets');
  return useMemo(() => resolveVolumeTargets(customTargets), [customTargets]);
}
