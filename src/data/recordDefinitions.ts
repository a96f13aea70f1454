import { z } from 'zod';
import type { HealthImportStatus } from '@/domain/healthImport';
import type { BuilderInputs } from '@/domain/session-builder/builderInputs';
import type { Timestamp } from '@/domain/calendar';
import type { PlateInventories } from '@/domain/plates';
import type { Settings } from '@/domain/settings';
import type { ActiveWorkout } from '@/domain/workout';
import { customExerciseSchema, exercisePreferenceSchema } from './schemas/exerciseSchemas';
import {
  builderInputsSchema,
  hiitCircuitSchema,
  programRunSchema,
  routineSchema,
} from './schemas/planSchemas';
import {
  healthImportStatusSchema,
  injurySchema,
  settingsSchema,
  volumeTargetSchema,
} from './schemas/profileSchemas';
import { timestampSchema } from './schemas/primitives';
import { plateInventoriesSchema } from './schemas/plateSchemas';
import { activeWorkoutSchema } from './schemas/workoutSchemas';
import { damageCountsSchema, type DamageCounts } from './storage/damageCounts';
import type { StoredRecord } from './storedRecord';

function defineList<Item>(key: string, itemSchema: z.ZodType<Item>): StoredRecord<readonly Item[]> {
  return { key, schema: z.array(itemSchema) };
}

export const settingsRecord: StoredRecord<Settings> = { key: 'settings', schema: settingsSchema };
export const healthImportStatusRecord: StoredRecord<HealthImportStatus> = {
  key: 'health-import-status',
  schema: healthImportStatusSchema,
};
export const plateInventoriesRecord: StoredRecord<PlateInventories> = {
  key: 'plate-inventories',
  schema: plateInventoriesSchema,
};
export const activeWorkoutRecord: StoredRecord<ActiveWorkout> = {
  key: 'active-workout',
  schema: activeWorkoutSchema,
};
export const builderInputsRecord: StoredRecord<BuilderInputs> = {
  key: 'builder-inputs',
  schema: builderInputsSchema,
};

export const lastExportTimeRecord: StoredRecord<Timestamp | null> = {
  key: 'last-export-time',
  schema: timestampSchema.nullable(),
};
export const damageReportRecord: StoredRecord<DamageCounts> = {
  key: 'damage-report',
  schema: damageCountsSchema,
};

export const mapHintDismissedRecord: StoredRecord<boolean> = {
  key: 'map-hint-dismissed',
  schema: z.boolean(),
};

export const customExercisesRecord = defineList('custom-exercises', customExerciseSchema);
export const exercisePreferencesRecord = defineList(
  'exercise-preferences',
  exercisePreferenceSchema,
);
export const hiitCircuitsRecord = defineList('hiit-circuits', hiitCircuitSchema);
export const injuriesRecord = defineList('injuries', injurySchema);
export const programRunsRecord = defineList('program-runs', programRunSchema);
export const routinesRecord = defineList('routines', routineSchema);
export const volumeTargetsRecord = defineList('volume-targets', volumeTargetSchema);
