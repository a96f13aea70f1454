import { getCannedValue } from '@dev/fakes/fakeHealthSource';
import { saveManualSample } from '@/application/health/manualSamples';
import { addCalendarDays } from '@/domain/calendar';
import { HEALTH_METRICS, type HealthSample } from '@/domain/healthSample';
import { getToday } from '@/services/clock';
import type { Scenario } from './scenario';

const DAY_COUNT = 182;
const WEIGH_IN_INTERVAL_DAYS = 3;

/** Half a year up to today: typed bodyweights, and imported values of the other metrics. */
export const addHealthSamples: Scenario = ({ services, stores }) => {
  const today = getToday(services.clock);
  const samples = Array.from({ length: DAY_COUNT }, (_, daysAgo) =>
    HEALTH_METRICS.filter(
      metric => metric !== 'bodyweight' || daysAgo % WEIGH_IN_INTERVAL_DAYS === 0,
    ).map((metric): HealthSample => {
      const date = addCalendarDays(today, -daysAgo);
      const source = metric === 'bodyweight' ? 'manual' : 'health';
      return { id: services.createId(), metric, value: getCannedValue(metric, date), date, source };
    }),
  );
  stores.healthSamples.getValue().saveSamples(samples.flat());
};

export const addShortSleep: Scenario = application => {
  const date = getToday(application.services.clock);
  saveManualSample(application, { metric: 'sleepHours', value: 5.25, date });
};
