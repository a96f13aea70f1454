import { useMemo } from 'react';
import type { SetEntry } from '@/domain/workout';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useWorkoutEditor } from './workoutEditor';

export function usePreviousSets(exerciseId: string): readonly SetEntry[] {
  const { before } = useWorkoutEditor();
  const history = useStoreValue('history');
  return useMemo(() => history.listPreviousSets(exerciseId, before), [history, exerciseId, before]);
}
