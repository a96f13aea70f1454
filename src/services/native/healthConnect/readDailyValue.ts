import {
  readRecords,
  SleepStageType,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import { addCalendarDays, parseLocalDate, type DateRange, type LocalDate } from '@/domain/calendar';
import { sumBy } from '@/domain/collections';
import type { HealthMetric } from '@/domain/healthSample';
import { computeSleepHours, type SleepSession, type TimeInterval } from '@/domain/sleep';
import { HealthRateLimitError } from '@/services/healthSource';

export const RECORD_TYPES = {
  bodyweight: 'Weight',
  sleepHours: 'SleepSession',
  restingHr: 'RestingHeartRate',
  hrv: 'HeartRateVariabilityRmssd',
} as const satisfies Record<HealthMetric, RecordType>;

/** Health Connect's STAGE_TYPE_AWAKE_IN_BED, which `SleepStageType` lacks. */
const AWAKE_IN_BED_STAGE = 7;
const AWAKE_STAGES = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED_STAGE];

/** The library gives a rate limit no code of its own, so only the message identifies it. */
const RATE_LIMIT_PATTERN = /rate.?limit|quota/i;

function rethrowReadError(error: unknown): never {
  throw error instanceof Error && RATE_LIMIT_PATTERN.test(error.message)
    ? new HealthRateLimitError(error.message)
    : error;
}

/** Returns every record of the local days in `range`, oldest first. */
async function readAllPages<Type extends RecordType>(
  recordType: Type,
  range: DateRange,
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = {
    operator: 'between',
    startTime: parseLocalDate(range.first).toISOString(),
    endTime: parseLocalDate(addCalendarDays(range.last, 1)).toISOString(),
  } as const;
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const options = { timeRangeFilter, ascendingOrder: true, pageToken };
    const page = await readRecords(recordType, options).catch(rethrowReadError);
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

function computeMean<Item>(items: Item[], getValue: (item: Item) => number): number | undefined {
  return items.length > 0 ? sumBy(items, getValue) / items.length : undefined;
}

function toInterval(record: { startTime: string; endTime: string }): TimeInterval {
  return { start: Date.parse(record.startTime), end: Date.parse(record.endTime) };
}

function toSleepSession(record: RecordResult<'SleepSession'>): SleepSession {
  const awakeStages = (record.stages ?? []).filter(({ stage }) => AWAKE_STAGES.includes(stage));
  return { ...toInterval(record), awakeIntervals: awakeStages.map(toInterval) };
}

export async function readDailyValue(
  metric: HealthMetric,
  date: LocalDate,
): Promise<number | undefined> {
  const day = { first: date, last: date };
  switch (metric) {
    case 'bodyweight':
      return (await readAllPages(RECORD_TYPES[metric], day)).pop()?.weight.inKilograms;
    case 'restingHr': {
      const records = await readAllPages(RECORD_TYPES[metric], day);
      return computeMean(records, record => record.beatsPerMinute);
    }
    case 'hrv': {
      const records = await readAllPages(RECORD_TYPES[metric], day);
      return computeMean(records, record => record.heartRateVariabilityMillis);
    }
    case 'sleepHours': {
      // Raw sessions, because the aggregate is 0 for a night without data. Nights span two dates.
      const range = { first: addCalendarDays(date, -1), last: addCalendarDays(date, 1) };
      const records = await readAllPages(RECORD_TYPES[metric], range);
      return computeSleepHours(records.map(toSleepSession), date);
    }
  }
}
