import { useShallow } from 'zustand/react/shallow';
import type { ActiveWorkout } from '@/domain/workout';
import { useStoreSelector } from '@/hooks/useStoreValue';

/**
 * Selects from the workout in progress, and returns undefined without one. Renders again only when
 * the result changes by shallow comparison.
 */
export function useActiveWorkout<Selection>(
  select: (workout: ActiveWorkout) => Selection,
): Selection | undefined {
  const selectStable = useShallow((workout: ActiveWorkout | null) =>
    workout ? select(workout) : undefined,
  );
  return useStoreSelector('activeWorkout', ({ workout }) => selectStable(workout));
}
