import { RECORD_KINDS, type PersonalRecord } from './records';

function computeRelativeGain({ value, previousValue }: PersonalRecord): number {
  return previousValue === null ? 0 : value / previousValue - 1;
}

/**
 * Returns the most notable record first: improvements precede first performances, and each group
 * is ordered by kind and then by relative gain. Ties keep the order of `records`.
 */
export function rankRecords(records: readonly PersonalRecord[]): PersonalRecord[] {
  return [...records].sort(
    (first, second) =>
      Number(first.previousValue === null) - Number(second.previousValue === null) ||
      RECORD_KINDS.indexOf(first.kind) - RECORD_KINDS.indexOf(second.kind) ||
      computeRelativeGain(second) - computeRelativeGain(first),
  );
}
