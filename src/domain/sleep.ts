import { HOUR_MS, toLocalDate, type LocalDate, type Timestamp } from './calendar';
import { sumBy } from './collections';

export type TimeInterval = { start: Timestamp; end: Timestamp };
export type SleepSession = TimeInterval & { awakeIntervals: readonly TimeInterval[] };

/** Sessions at most this far apart are one sleep, so waking at midnight does not split a night. */
const MAX_INTERRUPTION_MS = HOUR_MS;

/** Returns sorted intervals that are more than `maxGapMs` apart. */
function mergeIntervals(intervals: readonly TimeInterval[], maxGapMs = 0): TimeInterval[] {
  const merged: TimeInterval[] = [];
  for (const { start, end } of [...intervals].sort((first, second) => first.start - second.start)) {
    const previous = merged[merged.length - 1];
    if (previous && start - previous.end <= maxGapMs) {
      previous.end = Math.max(previous.end, end);
    } else {
      merged.push({ start, end });
    }
  }
  return merged;
}

function listAsleepIntervals(session: SleepSession): TimeInterval[] {
  const intervals: TimeInterval[] = [];
  let start = session.start;
  for (const awake of mergeIntervals(session.awakeIntervals)) {
    intervals.push({ start, end: awake.start });
    start = awake.end;
  }
  return [...intervals, { start, end: session.end }].filter(({ start, end }) => start < end);
}

/** Returns the time asleep before waking on `date`, overlaps counted once, or undefined for none. */
export function computeSleepHours(
  sessions: readonly SleepSession[],
  date: LocalDate,
): number | undefined {
  const periods = mergeIntervals(sessions, MAX_INTERRUPTION_MS).filter(
    period => toLocalDate(period.end) === date,
  );
  const asleepIntervals = sessions
    .filter(session =>
      periods.some(({ start, end }) => start <= session.start && session.end <= end),
    )
    .flatMap(listAsleepIntervals);
  const durationMs = sumBy(mergeIntervals(asleepIntervals), ({ start, end }) => end - start);
  return durationMs > 0 ? durationMs / HOUR_MS : undefined;
}
