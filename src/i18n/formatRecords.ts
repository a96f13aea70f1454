import type { Measurement } from '@/domain/exercise';
import type { PersonalRecord } from '@/domain/records';
import type { WeightUnit } from '@/domain/units';
import { formatQuantity } from './formatNumbers';
import { formatSet, toRecordQuantity } from './formatTraining';
import { i18n } from './i18n';

/** Returns `+2.5 kg`, or undefined for a first performance. */
export function formatRecordGain(record: PersonalRecord, unit: WeightUnit): string | undefined {
  if (record.previousValue === null) {
    return undefined;
  }
  const gain = record.value - record.previousValue;
  return `+${formatQuantity(toRecordQuantity(record.kind, gain, unit))}`;
}

/** Returns the kind of `record`, and for an estimate the set that it is computed from. */
export function formatRecordSource(
  { kind, weightKg, reps }: PersonalRecord,
  measurement: Measurement,
  unit: WeightUnit,
): string {
  const kindName = i18n.t(`terms.recordKind.${kind}`);
  if (kind !== 'e1rm') {
    return kindName;
  }
  const set = formatSet({ weightKg, reps, durationSec: null }, measurement, unit);
  return i18n.t('records.source', { kind: kindName, set });
}
