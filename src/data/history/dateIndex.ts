import { readList, writeList, type Database } from '@/data/database';
import { getMonthKey } from '@/domain/calendar';
import { compareKeys } from '@/domain/collections';
import { getWorkoutReference } from '@/domain/workout';
import { applyChangeToEntries, partitionChange, type HistoryChange } from './historyChange';
import { getMonthEntriesRecord, monthSummariesRecord } from './historyRecords';

/** Rewrites the months that `change` touches, and the list of months. */
export function updateDateIndex(database: Database, change: HistoryChange): void {
  const monthChanges = partitionChange(change, workout => [getMonthKey(workout.localDate)]);
  const summaries = readList(database, monthSummariesRecord).filter(
    summary => !monthChanges.has(summary.month),
  );
  for (const [month, monthChange] of monthChanges) {
    const record = getMonthEntriesRecord(month);
    const entries = applyChangeToEntries(readList(database, record), monthChange, workout => ({
      ...getWorkoutReference(workout),
      endedAt: workout.endedAt,
    }));
    writeList(database, record, entries);
    if (entries.length > 0) {
      const latestEndedAt = Math.max(...entries.map(entry => entry.endedAt));
      summaries.push({ month, workoutCount: entries.length, latestEndedAt });
    }
  }
  summaries.sort((first, second) => compareKeys(first.month, second.month));
  writeList(database, monthSummariesRecord, summaries);
}
