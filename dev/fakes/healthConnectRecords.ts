// Records as react-native-health-connect returns them. The compiler checks them against its types.
import type { RecordResult } from 'react-native-health-connect';
import { convertFromKilograms } from '@/domain/units';

type LocalInterval = readonly [start: string, end: string];

/** `localTime` has no offset, such as `2027-01-13T07:00`. */
const toInstant = (localTime: string) => new Date(localTime).toISOString();
const toTimes = ([start, end]: LocalInterval) => ({
  startTime: toInstant(start),
  endTime: toInstant(end),
});

export function createWeightRecord(localTime: string, weightKg: number): RecordResult<'Weight'> {
  const inPounds = convertFromKilograms(weightKg, 'lb');
  return {
    time: toInstant(localTime),
    weight: {
      inKilograms: weightKg,
      inGrams: weightKg * 1e3,
      inMilligrams: weightKg * 1e6,
      inMicrograms: weightKg * 1e9,
      inPounds,
      inOunces: inPounds * 16,
    },
  };
}

export function createRestingHeartRateRecord(
  localTime: string,
  beatsPerMinute: number,
): RecordResult<'RestingHeartRate'> {
  return { time: toInstant(localTime), beatsPerMinute };
}

export function createHrvRecord(
  localTime: string,
  heartRateVariabilityMillis: number,
): RecordResult<'HeartRateVariabilityRmssd'> {
  return { time: toInstant(localTime), heartRateVariabilityMillis };
}

export function createSleepRecord(
  interval: LocalInterval,
  stages: readonly { stage: number; interval: LocalInterval }[] = [],
): RecordResult<'SleepSession'> {
  return {
    ...toTimes(interval),
    stages: stages.map(({ stage, interval }) => ({ stage, ...toTimes(interval) })),
  };
}
