import { SECOND_MS } from '@/domain/calendar';
import { clamp } from '@/domain/numberRange';
import type { RestTimer } from '@/domain/workout';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatClock } from '@/i18n/formatDates';

/** Shorter than a second, because the interval is not in phase with the deadline. */
const REFRESH_INTERVAL_MS = 250;

type Countdown = { text: string; remainingFraction: number };

/** Renders the caller several times a second, so call it in a leaf component. */
export function useCountdown({ startedAt, deadline }: RestTimer): Countdown {
  const totalMs = Math.max(deadline - startedAt, 1);
  const remainingMs = clamp(deadline - useCurrentTime(REFRESH_INTERVAL_MS), {
    min: 0,
    max: totalMs,
  });
  return {
    text: formatClock(Math.ceil(remainingMs / SECOND_MS)),
    remainingFraction: remainingMs / totalMs,
  };
}
