import { useEffect, useState } from 'react';
import type { Timestamp } from '@/domain/calendar';
import { useApplication } from './useApplication';
import { useAppStateChange } from './useAppStateChange';

/** Renders the caller every `intervalMs`, so call it in a leaf component. */
export function useCurrentTime(intervalMs: number): Timestamp {
  const { clock } = useApplication().services;
  const [time, setTime] = useState(clock.getTime);
  useEffect(() => {
    const interval = setInterval(() => setTime(clock.getTime()), intervalMs);
    return () => clearInterval(interval);
  }, [clock, intervalMs]);
  // Timers stop in the background.
  useAppStateChange(() => setTime(clock.getTime()));
  return time;
}
