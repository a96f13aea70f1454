import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createPickedFile } from '@dev/fakes/fakeFileSharing';
import type { Application } from '@/application/application';
import { previewImport } from '@/application/import/importPreview';
import { runImport, type ImportOptions } from '@/application/import/runImport';
import { FileRefusedError } from '@/domain/fileProblem';
import { formatFileProblem } from '@/i18n/formatFileProblem';

export const SAMPLE_DIRECTORY = path.join(__dirname, '../fixtures/import');

export function readSample(fileName: string) {
  return readFileSync(path.join(SAMPLE_DIRECTORY, fileName), 'utf8');
}

export async function importCsv(
  application: Application,
  text: string,
  options: Partial<ImportOptions> = {},
) {
  const preview = await previewImport(application, createPickedFile('export.csv', text));
  const report = await runImport(application, preview, {
    unit: 'kg',
    confirmedMatches: new Map(),
    defaultWorkoutName: 'Workout',
    ...options,
  });
  return { preview, report, workouts: application.stores.history.getValue().listAllWorkouts() };
}

/** Returns the message that the user sees, or undefined when the file is accepted. */
export async function findRefusalMessage(reading: Promise<unknown>) {
  try {
    await reading;
    return undefined;
  } catch (error) {
    if (error instanceof FileRefusedError) {
      return formatFileProblem(error.problem);
    }
    throw error;
  }
}

/** A Strong export with one bench press set on each of `workoutCount` days. */
export function createDailyCsv(workoutCount: number) {
  const rows = Array.from({ length: workoutCount }, (_, index) => {
    const date = new Date(Date.UTC(2000, 0, 1 + index)).toISOString().slice(0, 10);
    return `${date} 18:00:00,Push,Bench Press (Barbell),1,100,5`;
  });
  return ['Date,Workout Name,Exercise Name,Set Order,Weight,Reps', ...rows].join('\n');
}
