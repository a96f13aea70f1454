import { addCalendarDays, countDaysBetween, type LocalDate } from './calendar';
import { compareKeys } from './collections';
import type { NumberRule } from './numberInput';
import { roundToDecimals } from './numberRange';
import { convertFromKilograms, toDisplayWeight, toStoredWeight, type WeightUnit } from './units';

export const HEALTH_METRICS = ['bodyweight', 'sleepHours', 'restingHr', 'hrv'] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];

export type HealthSample = {
  id: string;
  metric: HealthMetric;
  /** Kilograms, hours, beats per minute or milliseconds. */
  value: number;
  /** For sleep, the waking date. */
  date: LocalDate;
  source: 'manual' | 'health';
};

/** Returns one sample a date, oldest first, from samples of one metric. A manual sample wins. */
export function selectDailySamples(samples: readonly HealthSample[]): HealthSample[] {
  const samplesByDate = new Map<LocalDate, HealthSample>();
  for (const sample of samples) {
    if (sample.source === 'manual' || !samplesByDate.has(sample.date)) {
      samplesByDate.set(sample.date, sample);
    }
  }
  return [...samplesByDate.values()].sort((first, second) => compareKeys(first.date, second.date));
}

/** In the units of `HealthSample.value`. A value outside them is a typo or a sensor fault. */
const SAMPLE_LIMITS: Record<HealthMetric, NumberRule> = {
  bodyweight: { min: 20, max: 500, decimalCount: 2 },
  sleepHours: { min: 0, max: 24, decimalCount: 2 },
  restingHr: { min: 20, max: 220, decimalCount: 0 },
  hrv: { min: 1, max: 300, decimalCount: 0 },
};

export function isPlausibleValue(metric: HealthMetric, value: number): boolean {
  return SAMPLE_LIMITS[metric].min <= value && value <= SAMPLE_LIMITS[metric].max;
}

/** Returns the rule for a typed value. `unit` applies only to bodyweight. */
export function getSampleRule(metric: HealthMetric, unit: WeightUnit): NumberRule {
  const rule = SAMPLE_LIMITS[metric];
  if (metric !== 'bodyweight') {
    return rule;
  }
  const min = Math.floor(convertFromKilograms(rule.min, unit));
  return { ...rule, min, max: Math.ceil(convertFromKilograms(rule.max, unit)) };
}

/** Returns the number to show for a stored `value`. The result must never be stored. */
export function toDisplayValue(metric: HealthMetric, value: number, unit: WeightUnit): number {
  return metric === 'bodyweight'
    ? toDisplayWeight(value, unit)
    : roundToDecimals(value, SAMPLE_LIMITS[metric].decimalCount);
}

/** Returns the value to store for `typedValue`. An unchanged field keeps `previousValue` exactly. */
export function toStoredValue(
  metric: HealthMetric,
  typedValue: number,
  unit: WeightUnit,
  previousValue?: number,
): number {
  if (metric === 'bodyweight') {
    return toStoredWeight(typedValue, unit, previousValue);
  }
  return previousValue !== undefined && toDisplayValue(metric, previousValue, unit) === typedValue
    ? previousValue
    : typedValue;
}

export const TREND_DAY_COUNT = 30;

export type SampleTrend = {
  latest: HealthSample;
  /** One sample a date, oldest first, from the 30 days before `latest` up to it. */
  samples: HealthSample[];
  /** Both are measured from the first of `samples` to `latest`. */
  change: number;
  dayCount: number;
};

/** Returns undefined when there is no sample. */
export function computeTrend(metricSamples: readonly HealthSample[]): SampleTrend | undefined {
  const dailySamples = selectDailySamples(metricSamples);
  const latest = dailySamples[dailySamples.length - 1];
  if (!latest) {
    return undefined;
  }
  const firstDate = addCalendarDays(latest.date, -TREND_DAY_COUNT);
  const samples = dailySamples.filter(sample => sample.date >= firstDate);
  const [first = latest] = samples;
  const dayCount = countDaysBetween(first.date, latest.date);
  return { latest, samples, change: latest.value - first.value, dayCount };
}
