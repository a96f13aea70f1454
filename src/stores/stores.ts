import type { Database } from '@/data/database';
import { createExerciseCatalog, type ExerciseCatalog } from '@/data/exerciseCatalog';
import {
  createHealthSampleRepository,
  HEALTH_KEY_PREFIX,
  type HealthSampleRepository,
} from '@/data/healthSampleRepository';
import { importBatchesRecord } from '@/data/importRecords';
import { createWorkoutHistory, type WorkoutHistory } from '@/data/history/workoutHistory';
import {
  builderInputsRecord,
  customExercisesRecord,
  damageReportRecord,
  exercisePreferencesRecord,
  healthImportStatusRecord,
  hiitCircuitsRecord,
  injuriesRecord,
  lastExportTimeRecord,
  mapHintDismissedRecord,
  plateInventoriesRecord,
  programRunsRecord,
  routinesRecord,
  settingsRecord,
  volumeTargetsRecord,
} from '@/data/recordDefinitions';
import { NO_DAMAGE, type DamageCounts } from '@/data/storage/damageCounts';
import { INDEX_KEY_PREFIX, WORKOUT_KEY_PREFIX } from '@/data/storageKeys';
import type { Timestamp } from '@/domain/calendar';
import type { Exercise } from '@/domain/exercise';
import type { ExercisePreference } from '@/domain/exercisePreference';
import { INITIAL_HEALTH_IMPORT_STATUS, type HealthImportStatus } from '@/domain/healthImport';
import type { HiitCircuit } from '@/domain/hiitCircuit';
import type { ImportBatch } from '@/domain/importBatch';
import type { Injury } from '@/domain/injury';
import { DEFAULT_PLATE_INVENTORIES, type PlateInventories } from '@/domain/plates';
import type { ProgramRun } from '@/domain/programRun';
import { DEFAULT_BUILDER_INPUTS, type BuilderInputs } from '@/domain/session-builder/builderInputs';
import type { Settings } from '@/domain/settings';
import type { VolumeTarget } from '@/domain/volume';
import type { Routine } from '@/domain/workoutPlan';
import { createActiveWorkoutStore, type ActiveWorkoutStore } from './activeWorkoutStore';
import { createTimeStore, type TimeStore } from './timeStore';
import {
  createDerivedStore,
  createRecordStore,
  createRepositoryStore,
  type RecordStore,
  type ValueStore,
} from './valueStore';

export type Stores = {
  activeWorkout: ActiveWorkoutStore;
  /** The inputs of the last generated session. */
  builderInputs: RecordStore<BuilderInputs>;
  catalog: ValueStore<ExerciseCatalog>;
  customExercises: RecordStore<readonly Exercise[]>;
  /** The damage that the user has not been told about. */
  damageReport: RecordStore<DamageCounts>;
  exercisePreferences: RecordStore<readonly ExercisePreference[]>;
  healthImportStatus: RecordStore<HealthImportStatus>;
  healthSamples: ValueStore<HealthSampleRepository>;
  hiitCircuits: RecordStore<readonly HiitCircuit[]>;
  history: ValueStore<WorkoutHistory>;
  importBatches: RecordStore<readonly ImportBatch[]>;
  injuries: RecordStore<readonly Injury[]>;
  lastExportTime: RecordStore<Timestamp | null>;
  isMapHintDismissed: RecordStore<boolean>;
  plateInventories: RecordStore<PlateInventories>;
  programRuns: RecordStore<readonly ProgramRun[]>;
  routines: RecordStore<readonly Routine[]>;
  settings: RecordStore<Settings>;
  time: TimeStore;
  /** Only the targets that the user changed. */
  volumeTargets: RecordStore<readonly VolumeTarget[]>;
};

export function createStores(
  database: Database,
  defaultSettings: Settings,
  getTime: () => Timestamp,
): Stores {
  const customExercises = createRecordStore(database, customExercisesRecord, []);
  const catalog = createDerivedStore(customExercises, createExerciseCatalog);
  const history = createWorkoutHistory(
    database,
    exerciseId => catalog.getValue().getExercise(exerciseId),
    getTime,
  );
  const healthSamples = createHealthSampleRepository(database);
  return {
    activeWorkout: createActiveWorkoutStore(database),
    builderInputs: createRecordStore(database, builderInputsRecord, DEFAULT_BUILDER_INPUTS),
    catalog,
    customExercises,
    damageReport: createRecordStore(database, damageReportRecord, NO_DAMAGE),
    exercisePreferences: createRecordStore(database, exercisePreferencesRecord, []),
    healthImportStatus: createRecordStore(
      database,
      healthImportStatusRecord,
      INITIAL_HEALTH_IMPORT_STATUS,
    ),
    healthSamples: createRepositoryStore(database, healthSamples, [HEALTH_KEY_PREFIX]),
    hiitCircuits: createRecordStore(database, hiitCircuitsRecord, []),
    history: createRepositoryStore(database, history, [WORKOUT_KEY_PREFIX, INDEX_KEY_PREFIX]),
    importBatches: createRecordStore(database, importBatchesRecord, []),
    injuries: createRecordStore(database, injuriesRecord, []),
    lastExportTime: createRecordStore(database, lastExportTimeRecord, null),
    isMapHintDismissed: createRecordStore(database, mapHintDismissedRecord, false),
    plateInventories: createRecordStore(
      database,
      plateInventoriesRecord,
      DEFAULT_PLATE_INVENTORIES,
    ),
    programRuns: createRecordStore(database, programRunsRecord, []),
    routines: createRecordStore(database, routinesRecord, []),
    settings: createRecordStore(database, settingsRecord, defaultSettings),
    time: createTimeStore(database, getTime),
    volumeTargets: createRecordStore(database, volumeTargetsRecord, []),
  };
}
