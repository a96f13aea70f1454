import type { Application } from '@/application/application';
import { deleteCustomExercise, isExerciseInUse } from '@/application/customExercises';
import { readList } from '@/data/database';
import { ignoreStorageWriteError } from '@/data/errors';
import { getImportedWorkoutIdsRecord } from '@/data/importRecords';
import { removeById } from '@/domain/collections';
import type { ImportBatch } from '@/domain/importBatch';

/** Removes the workouts of `batch`, and those of its custom exercises that nothing else uses. */
export function undoImport(application: Application, batch: ImportBatch): void {
  const { database, stores } = application;
  const workoutIdsRecord = getImportedWorkoutIdsRecord(batch.id);
  database.transact(() => {
    stores.history.getValue().removeWorkouts(readList(database, workoutIdsRecord));
    batch.customExerciseIds
      .filter(exerciseId => !isExerciseInUse(application, exerciseId))
      .forEach(exerciseId => deleteCustomExercise(application, exerciseId));
    database.remove(workoutIdsRecord.key);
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
