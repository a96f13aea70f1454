import { createFakeServices } from '@dev/fakes/fakeServices';
import type { Application } from '@/application/application';
import { readBackupFile, restoreBackup } from '@/application/backup/restoreBackup';
import { previewImport } from '@/application/import/importPreview';
import { runImport } from '@/application/import/runImport';
import { openApplication } from '@/application/openApplication';
import { computeTrainingState, readTrainingSources } from '@/application/trainingState';
import type { LocalDate, Timestamp } from '@/domain/calendar';
import { sumBy } from '@/domain/collections';
import type { PerMuscle } from '@/domain/muscle';
import { roundToDecimals } from '@/domain/numberRange';
import type { PersonalRecord } from '@/domain/records';
import type { WeightUnit } from '@/domain/units';
import { computeWorkoutVolumeKg, countHardSets, listSets } from '@/domain/workout';
import { formatRowProblem } from '@/i18n/formatFileProblem';
import { i18n } from '@/i18n/i18n';
import type { PickedFile } from '@/services/fileSharing';

export type InspectOptions = { unit?: WeightUnit; now: Timestamp };

type LoadResult = {
  /** By the name in the file. Null for an exercise that became a custom one. */
  exerciseMatches: Record<string, string | null>;
  skippedRows: string[];
};

export type Inspection = LoadResult & {
  workoutCount: number;
  setCount: number;
  hardSetCount: number;
  matchedSetCount: number;
  skippedRowCount: number;
  totalVolumeKg: number;
  workoutDates: LocalDate[];
  readiness: PerMuscle<number>;
  weeklyHardSets: PerMuscle<number>;
  records: Pick<PersonalRecord, 'exerciseId' | 'kind' | 'value'>[];
};

const DECIMAL_COUNT = 3;

async function loadCsv(
  application: Application,
  file: PickedFile,
  unit: WeightUnit | undefined,
): Promise<LoadResult> {
  const preview = await previewImport(application, file);
  if (preview.isUnitRequired && !unit) {
    throw new Error('The file does not state its weight unit. Pass --unit kg or --unit lb.');
  }
  await runImport(application, preview, {
    unit: unit ?? 'kg',
    confirmedMatches: new Map(),
    defaultWorkoutName: i18n.t('common.freeWorkoutName'),
  });
  const names = preview.workouts.flatMap(({ exercises }) => exercises.map(({ name }) => name));
  return {
    exerciseMatches: Object.fromEntries(
      names.map(name => [name, preview.knownExercises.get(name)?.id ?? null]),
    ),
    skippedRows: preview.skippedRows.map(formatRowProblem),
  };
}

async function loadBackup(application: Application, file: PickedFile): Promise<LoadResult> {
  restoreBackup(application, await readBackupFile(file));
  const { history, catalog } = application.stores;
  const exercises = history.getValue().listLoggedExerciseIds().map(catalog.getValue().getExercise);
  return {
    exerciseMatches: Object.fromEntries(
      exercises.map(({ name, id, isCustom }) => [name, isCustom ? null : id]),
    ),
    skippedRows: [],
  };
}

/** Imports a CSV file or restores a backup into an empty store, and describes the result. */
export async function inspectFile(
  file: PickedFile,
  format: 'csv' | 'backup',
  { unit, now }: InspectOptions,
): Promise<Inspection> {
  // Sequential ids make the output of two runs equal.
  let idCount = 0;
  const createId = () => `custom-${(idCount += 1)}`;
  const application = openApplication(
    createFakeServices({ clock: { getTime: () => now }, createId }),
  );
  const { exerciseMatches, skippedRows } =
    format === 'csv' ? await loadCsv(application, file, unit) : await loadBackup(application, file);

  const sources = readTrainingSources(application.stores, now);
  const { history, getExercise } = sources;
  const { readiness, weeklyVolume } = computeTrainingState(sources);
  const workouts = history.listAllWorkouts();
  const sets = workouts.flatMap(listSets);
  const volumeKg = sumBy(workouts, workout => computeWorkoutVolumeKg(workout, getExercise));
  return {
    workoutCount: workouts.length,
    setCount: sets.length,
    hardSetCount: countHardSets(sets),
    matchedSetCount: sumBy(
      workouts.flatMap(workout => workout.exercises),
      entry => (getExercise(entry.exerciseId).isCustom ? 0 : entry.sets.length),
    ),
    skippedRowCount: skippedRows.length,
    skippedRows,
    totalVolumeKg: roundToDecimals(volumeKg, DECIMAL_COUNT),
    workoutDates: workouts.map(workout => workout.localDate),
    exerciseMatches,
    readiness,
    weeklyHardSets: weeklyVolume,
    records: history.listRecords().map(({ exerciseId, kind, value }) => ({
      exerciseId,
      kind,
      value: roundToDecimals(value, DECIMAL_COUNT),
    })),
  };
}
