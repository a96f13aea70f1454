import { z } from 'zod';
import { getYearKey, type LocalDate } from '@/domain/calendar';
import { groupBy, removeById } from '@/domain/collections';
import {
  HEALTH_METRICS,
  selectDailySamples,
  type HealthMetric,
  type HealthSample,
} from '@/domain/healthSample';
import { readList, writeList, type Database } from './database';
import { healthSampleSchema } from './schemas/profileSchemas';
import type { StoredRecord } from './storedRecord';

export type HealthSampleRepository = {
  /** Returns the sample that counts on `date`: the manual one, or else the imported one. */
  findDailySample: (metric: HealthMetric, date: LocalDate) => HealthSample | undefined;
  /** Returns manual and imported samples from `firstDate` on, or of all time. */
  listSamples: (metric: HealthMetric, firstDate?: LocalDate) => HealthSample[];
  /** Reads the samples of every metric and year, so it is for exports and restores. */
  listAllSamples: () => HealthSample[];
  /** Returns whole years of samples, newest year first, until it has `minCount` or all of them. */
  listRecentSamples: (metric: HealthMetric, minCount: number) => HealthSample[];
  /** Each sample replaces the one with the same metric, date and source. */
  saveSamples: (samples: readonly HealthSample[]) => void;
  removeSample: (sample: HealthSample) => void;
};

export const HEALTH_KEY_PREFIX = 'health/';
const samplesSchema = z.array(healthSampleSchema);

const yearsRecord: StoredRecord<readonly string[]> = {
  key: `${HEALTH_KEY_PREFIX}years`,
  schema: z.array(z.string()),
};

function getSamplesKey(metric: HealthMetric, year: string): string {
  return `${HEALTH_KEY_PREFIX}${metric}/${year}`;
}

function getSamplesRecord(key: string): StoredRecord<readonly HealthSample[]> {
  return { key, schema: samplesSchema };
}

function getKeyOfSample({ metric, date }: Pick<HealthSample, 'metric' | 'date'>): string {
  return getSamplesKey(metric, getYearKey(date));
}

export function createHealthSampleRepository(database: Database): HealthSampleRepository {
  const readSamples = (key: string) => readList(database, getSamplesRecord(key));

  function listSamples(metric: HealthMetric, firstDate: LocalDate = ''): HealthSample[] {
    return readList(database, yearsRecord)
      .filter(year => year >= getYearKey(firstDate))
      .flatMap(year => readSamples(getSamplesKey(metric, year)))
      .filter(sample => sample.date >= firstDate);
  }

  function saveSamples(samples: readonly HealthSample[]): void {
    for (const [key, newSamples] of groupBy(samples, getKeyOfSample)) {
      const samplesByDateAndSource = new Map(
        [...readSamples(key), ...newSamples].map(sample => [sample.date + sample.source, sample]),
      );
      writeList(database, getSamplesRecord(key), [...samplesByDateAndSource.values()]);
    }
    const years = [
      ...readList(database, yearsRecord),
      ...samples.map(sample => getYearKey(sample.date)),
    ];
    writeList(database, yearsRecord, [...new Set(years)].sort());
  }

  return {
    findDailySample(metric, date) {
      const samples = readSamples(getKeyOfSample({ metric, date }));
      return selectDailySamples(samples.filter(sample => sample.date === date))[0];
    },
    listSamples,
    listAllSamples: () => HEALTH_METRICS.flatMap(metric => listSamples(metric)),
    listRecentSamples(metric, minCount) {
      const samples: HealthSample[] = [];
      for (const year of [...readList(database, yearsRecord)].reverse()) {
        if (samples.length >= minCount) break;
        samples.push(...readSamples(getSamplesKey(metric, year)));
      }
      return samples;
    },
    saveSamples: samples => database.transact(() => saveSamples(samples)),
    removeSample(sample) {
      const key = getKeyOfSample(sample);
      writeList(database, getSamplesRecord(key), removeById(readSamples(key), sample.id));
    },
  };
}
