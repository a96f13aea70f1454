import type { LocalDate } from '@/domain/calendar';
import {
  toDisplayValue,
  type HealthMetric,
  type HealthSample,
  type SampleTrend,
} from '@/domain/healthSample';
import { roundToDecimals } from '@/domain/numberRange';
import type { WeightUnit } from '@/domain/units';
import { formatRelativeDate } from './formatDates';
import { formatNumber, formatQuantity, type Quantity } from './formatNumbers';
import { i18n } from './i18n';

export function getMetricUnit(metric: HealthMetric, weightUnit: WeightUnit): string {
  return metric === 'bodyweight' ? weightUnit : i18n.t(`samples.unit.${metric}`);
}

/** Returns `82.4 kg`, `7.25 h`, `54 bpm` or `62 ms` for a stored value. */
export function toSampleQuantity(
  metric: HealthMetric,
  value: number,
  weightUnit: WeightUnit,
): Quantity {
  return {
    value: formatNumber(toDisplayValue(metric, value, weightUnit)),
    unit: getMetricUnit(metric, weightUnit),
  };
}

export function formatSample({ metric, value }: HealthSample, weightUnit: WeightUnit): string {
  return formatQuantity(toSampleQuantity(metric, value, weightUnit));
}

/** Returns `−1.2 kg`, `+3 bpm` or `No change`. */
function formatSampleChange(metric: HealthMetric, change: number, weightUnit: WeightUnit): string {
  const magnitude = roundToDecimals(toDisplayValue(metric, Math.abs(change), weightUnit), 1);
  return magnitude === 0
    ? i18n.t('samples.unchanged')
    : `${change < 0 ? '−' : '+'}${formatNumber(magnitude)} ${getMetricUnit(metric, weightUnit)}`;
}

/** Returns `−1.2 kg in 30 days`, or the date when the trend has a single sample. */
export function formatTrend(
  { latest, change, dayCount }: SampleTrend,
  weightUnit: WeightUnit,
  today: LocalDate,
): string {
  return dayCount > 0
    ? i18n.t('samples.change', {
        change: formatSampleChange(latest.metric, change, weightUnit),
        count: dayCount,
      })
    : formatRelativeDate(latest.date, today);
}
