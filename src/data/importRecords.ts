import { z } from 'zod';
import { SOURCE_APPS, type ImportBatch } from '@/domain/importBatch';
import { idSchema, timestampSchema } from './schemas/primitives';
import type { StoredRecord } from './storedRecord';

export const importBatchesRecord: StoredRecord<readonly ImportBatch[]> = {
  key: 'imports',
  schema: z.array(
    z.object({
      id: idSchema,
      importedAt: timestampSchema,
      sourceApp: z.enum(SOURCE_APPS),
      isComplete: z.boolean(),
      workoutCount: z.int(),
      customExerciseIds: z.array(idSchema),
    }),
  ),
};

/** Apart from the batch, because launch reads the batches and this list grows with history. */
export function getImportedWorkoutIdsRecord(batchId: string): StoredRecord<readonly string[]> {
  return { key: `imported-workouts/${batchId}`, schema: z.array(idSchema) };
}
