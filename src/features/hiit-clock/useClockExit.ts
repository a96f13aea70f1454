import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { CircuitStatus } from './useCircuitLog';

/** Leaves the screen once the circuit is saved or discarded. Until then, back calls `onBack`. */
export function useClockExit(status: CircuitStatus, workoutId: string, onBack: () => void): void {
  const navigation = useAppNavigation();
  usePreventRemove(status === 'inProgress' || status === 'saveFailed', onBack);

  // Follows `usePreventRemove`, whose effects must lift the guard first.
  useEffect(() => {
    if (status === 'saved') {
      navigation.navigate('Tabs', undefined, { pop: true });
      navigation.navigate('WorkoutSummary', { workoutId });
    } else if (status === 'discarded') {
      navigation.goBack();
    }
  }, [navigation, status, workoutId]);
}
