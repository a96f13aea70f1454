import { useEffect } from 'react';
import { MINUTE_MS } from '@/domain/calendar';
import { useApplication } from '@/hooks/useApplication';
import { useAppStateChange } from '@/hooks/useAppStateChange';

/** Keeps readiness and today's date current while the app stays open. */
export function useTimeRefresh(): void {
  const { refreshTime } = useApplication().stores.time;
  useAppStateChange(refreshTime);
  useEffect(() => {
    const interval = setInterval(refreshTime, MINUTE_MS);
    return () => clearInterval(interval);
  }, [refreshTime]);
}
