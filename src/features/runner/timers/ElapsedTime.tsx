import type { ReactElement } from 'react';
import { SECOND_MS, type Timestamp } from '@/domain/calendar';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatClock } from '@/i18n/formatDates';

type ElapsedTimeProps = { startedAt: Timestamp };

/** Renders bare text, so it belongs inside a `Text`. */
export function ElapsedTime({ startedAt }: ElapsedTimeProps): ReactElement {
  const elapsedMs = Math.max(useCurrentTime(SECOND_MS) - startedAt, 0);
  return <>{formatClock(elapsedMs / SECOND_MS)}</>;
}
