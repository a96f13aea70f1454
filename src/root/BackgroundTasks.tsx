import { useSnapshotUpdates } from './useSnapshotUpdates';
import { useTimeRefresh } from './useTimeRefresh';

/** Runs the work that lasts as long as the app and belongs to no screen. */
export function BackgroundTasks(): null {
  useSnapshotUpdates();
  useTimeRefresh();
  return null;
}
