import { useWorkoutTimers } from '@/features/runner/timers/useWorkoutTimers';
import { useState } from 'react';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import type { NavigationRef } from '@/navigation/routes';
import { useHealthRationale } from './useHealthRationale';
import { useHealthSync } from './useHealthSync';
import { useSnapshotUpdates } from './useSnapshotUpdates';
import { useTimeRefresh } from './useTimeRefresh';
import { useUsageAnalytics } from './useUsageAnalytics';

type BackgroundTasksProps = { navigationRef: NavigationRef };

/** Runs the work that lasts as long as the app and belongs to no screen. */
export function BackgroundTasks({ navigationRef }: BackgroundTasksProps): null {
  const [isInForeground, setIsInForeground] = useState(true);
  useAppStateChange(setIsInForeground);
  useHealthRationale(navigationRef);
  useHealthSync(isInForeground);
  useSnapshotUpdates();
  useTimeRefresh();
  useUsageAnalytics(navigationRef, isInForeground);
  useWorkoutTimers();
  return null;
}
