import { useEffect } from 'react';
import { useApplication } from '@/hooks/useApplication';
import { useAppStateChange } from '@/hooks/useAppStateChange';

const IDLE_DELAY_MS = 1000;

/** Updates the snapshot once writes pause, and when the app leaves the foreground. */
export function useSnapshotUpdates(): void {
  const { database } = useApplication();
  useAppStateChange(database.updateSnapshot);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function scheduleUpdate(delayMs: number): void {
      clearTimeout(timeout);
      timeout = setTimeout(() => {
        const hasMoreKeys = database.updateSnapshot();
        if (hasMoreKeys) {
          scheduleUpdate(0);
        }
      }, delayMs);
    }

    scheduleUpdate(IDLE_DELAY_MS);
    const unsubscribe = database.subscribe(() => scheduleUpdate(IDLE_DELAY_MS));
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [database]);
}
