import { readList, writeList, type Database } from '@/data/database';
import type { Performance } from '@/domain/records';
import { getPerformancesRecord, type PerformanceRow } from './historyRecords';

function toRow({ bestValues, ...performance }: Performance): PerformanceRow {
  return [
    performance.workoutId,
    performance.localDate,
    performance.startedAt,
    performance.hardSetCount,
    performance.volumeKg,
    performance.assistanceKg ?? null,
    bestValues.e1rm ?? null,
    bestValues.maxWeight ?? null,
    bestValues.maxReps ?? null,
    bestValues.maxDuration ?? null,
  ];
}

function toPerformance([
  workoutId,
  localDate,
  startedAt,
  hardSetCount,
  volumeKg,
  assistanceKg,
  e1rm,
  maxWeight,
  maxReps,
  maxDuration,
]: PerformanceRow): Performance {
  return {
    workoutId,
    localDate,
    startedAt,
    hardSetCount,
    volumeKg,
    assistanceKg: assistanceKg ?? undefined,
    bestValues: {
      e1rm: e1rm ?? undefined,
      maxWeight: maxWeight ?? undefined,
      maxReps: maxReps ?? undefined,
      maxDuration: maxDuration ?? undefined,
    },
  };
}

/** Oldest first. */
export function readPerformances(
  database: Database,
  exerciseId: string,
  year: string,
): Performance[] {
  return readList(database, getPerformancesRecord(exerciseId, year)).map(toPerformance);
}

export function writePerformances(
  database: Database,
  exerciseId: string,
  year: string,
  performances: readonly Performance[],
): void {
  writeList(database, getPerformancesRecord(exerciseId, year), performances.map(toRow));
}
