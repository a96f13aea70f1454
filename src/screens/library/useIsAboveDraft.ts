import { useNavigationState } from '@react-navigation/native';
import type { StackRoutes } from '@/navigation/routes';

/** These screens hold exercise ids in memory, where a deletion or a merge cannot update them. */
const DRAFT_ROUTE_NAMES: readonly string[] = [
  'GeneratedSession',
  'HiitCircuitEditor',
  'ProgramDetail',
  'RoutineEditor',
  'VolumeGapSession',
  'WorkoutEditor',
] satisfies (keyof StackRoutes)[];

export function useIsAboveDraft(): boolean {
  return useNavigationState(({ routes }) =>
    routes.some(({ name }) => DRAFT_ROUTE_NAMES.includes(name)),
  );
}
