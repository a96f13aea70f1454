import type { Measurement } from './exercise';
import {
  exceedsRecord,
  findBestValues,
  findLeastAssistanceKg,
  getRecordValues,
  RECORD_KINDS,
  usesMoreAssistance,
  type PersonalRecord,
  type RecordKind,
} from './records';
import type { SetEntry } from './workout';

export type SetRecord = { kind: RecordKind; value: number };

/**
 * Returns the most prominent of `records` that `set` beats, unless an earlier one of `sets` did as
 * well or better. A first performance beats nothing, so it is not announced.
 */
export function findSetRecord(
  set: SetEntry,
  sets: readonly SetEntry[],
  measurement: Measurement,
  records: readonly PersonalRecord[],
): SetRecord | undefined {
  const leastAssistanceKg = findLeastAssistanceKg(sets, measurement);
  if (usesMoreAssistance(set.weightKg, leastAssistanceKg)) {
    return undefined;
  }
  const values = getRecordValues(set, measurement);
  const earlierValues = findBestValues(sets.slice(0, sets.indexOf(set)), measurement);
  for (const kind of RECORD_KINDS) {
    const value = values[kind];
    const record = records.find(candidate => candidate.kind === kind);
    if (value === undefined || !record) {
      continue;
    }
    const bestValue = Math.max(record.value, earlierValues[kind] ?? 0);
    if (
      !usesMoreAssistance(leastAssistanceKg, record.weightKg) &&
      exceedsRecord(value, bestValue)
    ) {
      return { kind, value };
    }
  }
  return undefined;
}
