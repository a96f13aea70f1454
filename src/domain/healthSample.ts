import type { LocalDate } from './calendar';
import { compareKeys } from './collections';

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
