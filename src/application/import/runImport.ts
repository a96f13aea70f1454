import type { Application } from '@/application/application';
import { createUnknownExercise } from '@/content/unknownExercise';
import { convertWorkout, type ConversionContext } from '@/data/csv-import/workoutConversion';
import { getImportedWorkoutIdsRecord } from '@/data/importRecords';
import { processInSlices } from '@/data/processInSlices';
import { upsertById } from '@/domain/collections';
import { createCustomExercise } from '@/domain/customExercise';
import type { Exercise } from '@/domain/exercise';
import type { RowAdjustment } from '@/domain/fileProblem';
import type { ImportBatch } from '@/domain/importBatch';
import type { WeightUnit } from '@/domain/units';
import type { ImportPreview } from './importPreview';
import { undoIncompleteImports } from './undoImport';

export type ImportOptions = {
  /** For weights whose unit the file does not state. */
  unit: WeightUnit;
  /** The exercises that the user chose, by `UnknownExercise.name`. */
  confirmedMatches: ReadonlyMap<string, Exercise>;
  defaultWorkoutName: string;
  /** Called with a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
};

export type ImportReport = {
  batch: ImportBatch;
  /** By line. */
  adjustments: readonly RowAdjustment[];
};

const MIN_WORKOUTS_PER_TRANSACTION = 150;
/** Each commit rewrites the list of keys that await the snapshot, which grows with the import. */
const MAX_TRANSACTION_COUNT = 20;

function resolveExercises(
  { services }: Application,
  preview: ImportPreview,
  { confirmedMatches }: ImportOptions,
): { exercisesByName: Map<string, Exercise>; customExercises: Exercise[] } {
  const exercisesByName = new Map(preview.knownExercises);
  const customExercises: Exercise[] = [];
  for (const { name, spellings, measurement } of preview.unknownExercises) {
    let exercise = confirmedMatches.get(name);
    if (!exercise) {
      exercise = { ...createCustomExercise(services.createId(), name), measurement };
      customExercises.push(exercise);
    }
    for (const spelling of spellings) {
      exercisesByName.set(spelling, exercise);
    }
  }
  return { exercisesByName, customExercises };
}

/**
 * Imports all of `preview` or none of it. The workouts are written in many transactions, so that the
 * UI keeps rendering; the batch lists them beforehand, so that an interrupted import can be undone.
 */
export async function runImport(
  application: Application,
  preview: ImportPreview,
  options: ImportOptions,
): Promise<ImportReport> {
  const { services, database, stores } = application;
  const { workouts, sourceApp } = preview;
  const { exercisesByName, customExercises } = resolveExercises(application, preview, options);
  const adjustments = [...preview.adjustments];
  const context: ConversionContext = {
    unit: options.unit,
    defaultName: options.defaultWorkoutName,
    getExerciseByName: name => exercisesByName.get(name) ?? createUnknownExercise(name),
    reportAdjustment: adjustment => adjustments.push(adjustment),
  };
  const batch: ImportBatch = {
    id: services.createId(),
    importedAt: services.clock.getTime(),
    sourceApp,
    isComplete: true,
    workoutCount: workouts.length,
    customExerciseIds: customExercises.map(exercise => exercise.id),
  };

  try {
    database.transact(() => {
      stores.importBatches.updateValue(batches => [...batches, { ...batch, isComplete: false }]);
      database.write(
        getImportedWorkoutIdsRecord(batch.id),
        workouts.map(workout => workout.id),
      );
      stores.customExercises.updateValue(exercises => [...exercises, ...customExercises]);
    });
    const sliceLength = Math.max(
      MIN_WORKOUTS_PER_TRANSACTION,
      Math.ceil(workouts.length / MAX_TRANSACTION_COUNT),
    );
    await processInSlices(workouts, sliceLength, (slice, processedCount) => {
      stores.history
        .getValue()
        .saveWorkouts(slice.map(workout => convertWorkout(workout, context)));
      options.onProgress?.(processedCount / workouts.length);
    });
    stores.importBatches.updateValue(batches => upsertById(batches, batch));
  } catch (error) {
    undoIncompleteImports(application);
    throw error;
  }
  return { batch, adjustments: adjustments.sort((first, second) => first.line - second.line) };
}
