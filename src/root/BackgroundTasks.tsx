import { useState } from 'react';
import { useRestAlerts } from '@/features/runner/timers/useRestAlerts';
import { useWorkoutTimers } from '@/features/runner/timers/useWorkoutTimers';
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
  useRestAlerts();
  useSnapshotUpdates();
  useTimeRefresh();
  useUsageAnalytics(navigationRef, isInForeground);
  useWorkoutTimers(isInForeground);
  return null;
}
