import { useMemo } from 'react';
import { readBuilderContext } from '@/application/builderContext';
import type { BuilderContext } from '@/domain/session-builder/session';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useTrainingSources, useVolumeTargets } from '@/hooks/useTrainingState';

export function useBuilderContext(): BuilderContext {
  const sources = useTrainingSources();
  const { exercises } = useStoreValue('catalog');
  const injuries = useStoreValue('injuries');
  const preferences = useStoreValue('exercisePreferences');
  const volumeTargets = useVolumeTargets();
  return useMemo(
    () => readBuilderContext(sources, { exercises, injuries, preferences, volumeTargets }),
    [sources, exercises, injuries, preferences, volumeTargets],
  );
}
