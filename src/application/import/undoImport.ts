import type { Application } from '@/application/application';
import { deleteCustomExercise, isExerciseInUse } from '@/application/customExercises';
import { readList } from '@/data/database';
import { ignoreStorageWriteError } from '@/data/errors';
import { getImportedWorkoutIdsRecord } from '@/data/importRecords';
import { removeById } from '@/domain/collections';
import type { ImportBatch } from '@/domain/importBatch';

/** Leaves out a workout that the user deleted and a later import added again. */
function listBatchWorkoutIds({ database, stores }: Application, batchId: string): string[] {
  const readIds = (id: string) => readList(database, getImportedWorkoutIdsRecord(id));
  const batchIds = stores.importBatches.getValue().map(({ id }) => id);
  const laterIds = new Set(batchIds.slice(batchIds.indexOf(batchId) + 1).flatMap(readIds));
  return readIds(batchId).filter(workoutId => !laterIds.has(workoutId));
}

/** Removes the workouts of `batch`, and those of its custom exercises that nothing else uses. */
export function undoImport(application: Application, batch: ImportBatch): void {
  const { database, stores } = application;
  database.transact(() => {
    stores.history.getValue().removeWorkouts(listBatchWorkoutIds(application, batch.id));
    batch.customExerciseIds
      .filter(exerciseId => !isExerciseInUse(application, exerciseId))
      .forEach(exerciseId => deleteCustomExercise(application, exerciseId));
    database.remove(getImportedWorkoutIdsRecord(batch.id).key);
    stores.importBatches.updateValue(batches => removeById(batches, batch.id));
  });
}

/** Undoes what a kill or a failed write interrupted. On a full disk, the next launch tries again. */
export function undoIncompleteImports(application: Application): void {
  const batches = application.stores.importBatches.getValue();
  for (const batch of batches.filter(({ isComplete }) => !isComplete)) {
    ignoreStorageWriteError(() => undoImport(application, batch));
  }
}
