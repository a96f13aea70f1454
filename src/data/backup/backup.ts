import { z } from 'zod';
import { FORMAT_VERSION } from '@/data/formatVersion';
import * as records from '@/data/recordDefinitions';
import { healthSampleSchema } from '@/data/schemas/profileSchemas';
import { finishedWorkoutSchema } from '@/data/schemas/workoutSchemas';
import { FileRefusedError } from '@/domain/fileProblem';

export const BACKUP_APP_NAME = 'sinew';

const headerSchema = z.object({ app: z.literal(BACKUP_APP_NAME), formatVersion: z.int().min(1) });

const backupSchema = headerSchema.extend({
  exportedAt: z.iso.datetime(),
  settings: records.settingsRecord.schema,
  builderInputs: records.builderInputsRecord.schema,
  customExercises: records.customExercisesRecord.schema,
  exercisePreferences: records.exercisePreferencesRecord.schema,
  hiitCircuits: records.hiitCircuitsRecord.schema,
  injuries: records.injuriesRecord.schema,
  plateInventories: records.plateInventoriesRecord.schema,
  programRuns: records.programRunsRecord.schema,
  routines: records.routinesRecord.schema,
  volumeTargets: records.volumeTargetsRecord.schema,
  healthSamples: z.array(healthSampleSchema),
  activeWorkout: records.activeWorkoutRecord.schema.nullable(),
  workouts: z
    .array(finishedWorkoutSchema)
    .refine(workouts => new Set(workouts.map(({ id }) => id)).size === workouts.length),
});

/** The content of the JSON export. */
export type Backup = z.infer<typeof backupSchema>;

/** True also for a truncated backup, since the export starts with the app's name. */
export function hasBackupHeader(text: string): boolean {
  return new RegExp(`^\\s*\\{\\s*"app"\\s*:\\s*"${BACKUP_APP_NAME}"`).test(text);
}

/** Escapes U+FFFD, which marks a picked file as damaged when it appears unescaped. */
export function formatBackup(backup: Backup): string {
  return JSON.stringify(backup).replaceAll('\uFFFD', '\\uFFFD');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new FileRefusedError({
      kind: hasBackupHeader(text) ? 'truncatedBackup' : 'foreignBackup',
    });
  }
}

/** Throws `FileRefusedError`. */
export function parseBackup(text: string): Backup {
  const content = parseJson(text);
  const header = headerSchema.safeParse(content);
  if (!header.success) {
    throw new FileRefusedError({ kind: 'foreignBackup' });
  }
  if (header.data.formatVersion > FORMAT_VERSION) {
    throw new FileRefusedError({ kind: 'newerBackup' });
  }
  const backup = backupSchema.safeParse(content);
  if (!backup.success) {
    const path = z.core.toDotPath(backup.error.issues[0]?.path ?? []);
    throw new FileRefusedError({ kind: 'invalidBackup', path });
  }
  return backup.data;
}
