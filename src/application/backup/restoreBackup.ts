import type { Application } from '@/application/application';
import { MAX_BACKUP_MB, readPickedFile } from '@/application/readPickedFile';
import { parseBackup, type Backup } from '@/data/backup/backup';
import { activeWorkoutRecord } from '@/data/recordDefinitions';
import type { HealthSample } from '@/domain/healthSample';
import { abandonActiveRun, findActiveRun } from '@/domain/programRun';
import type { Settings } from '@/domain/settings';
import { getToday } from '@/services/clock';
import type { PickedFile } from '@/services/fileSharing';
import type { RecordStore } from '@/stores/valueStore';

/** Changes nothing. Throws `FileRefusedError`. */
export async function readBackupFile(file: PickedFile): Promise<Backup> {
  return parseBackup(await readPickedFile(file, MAX_BACKUP_MB));
}

function excludeStored<Item>(
  items: readonly Item[],
  storedItems: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const storedKeys = new Set(storedItems.map(getKey));
  return items.filter(item => !storedKeys.has(getKey(item)));
}

const getId = ({ id }: { id: string }) => id;
const getSampleKey = ({ metric, date, source }: HealthSample) => `${metric} ${date} ${source}`;

/** Returns `backup` without the records that this phone has, whose versions may be newer. */
export function selectMissingRecords({ stores }: Application, backup: Backup): Backup {
  const history = stores.history.getValue();
  const storedSamples = stores.healthSamples.getValue().listAllSamples();
  const canRestoreActiveWorkout =
    backup.activeWorkout !== null &&
    !stores.activeWorkout.getValue().workout &&
    !history.findWorkout(backup.activeWorkout.id);
  return {
    ...backup,
    customExercises: excludeStored(
      backup.customExercises,
      stores.customExercises.getValue(),
      getId,
    ),
    exercisePreferences: excludeStored(
      backup.exercisePreferences,
      stores.exercisePreferences.getValue(),
      preference => preference.exerciseId,
    ),
    hiitCircuits: excludeStored(backup.hiitCircuits, stores.hiitCircuits.getValue(), getId),
    injuries: excludeStored(backup.injuries, stores.injuries.getValue(), getId),
    programRuns: excludeStored(backup.programRuns, stores.programRuns.getValue(), getId),
    routines: excludeStored(backup.routines, stores.routines.getValue(), getId),
    volumeTargets: excludeStored(
      backup.volumeTargets,
      stores.volumeTargets.getValue(),
      target => target.muscleId,
    ),
    healthSamples: excludeStored(backup.healthSamples, storedSamples, getSampleKey),
    activeWorkout: canRestoreActiveWorkout ? backup.activeWorkout : null,
    workouts: backup.workouts.filter(workout => !history.findWorkout(workout.id)),
  };
}

/** An analytics opt-out stays, and so does a health import that is on, with its sync time. */
function mergeSettings(stored: Settings, restored: Settings): Settings {
  const { healthImport, lastHealthSync } = stored.healthImport ? stored : restored;
  const analytics = stored.analytics && restored.analytics;
  return { ...restored, analytics, healthImport, lastHealthSync };
}

function appendItems<Item>(store: RecordStore<readonly Item[]>, items: readonly Item[]): void {
  store.updateValue(storedItems => [...storedItems, ...items]);
}

/**
 * Adds the records that this phone lacks and takes the backup's settings, in one transaction.
 * No record on the phone is removed or replaced.
 */
export function restoreBackup(application: Application, backup: Backup): void {
  const { services, database, stores } = application;
  const missing = selectMissingRecords(application, backup);
  const programRuns = findActiveRun(stores.programRuns.getValue())
    ? abandonActiveRun(missing.programRuns, getToday(services.clock))
    : missing.programRuns;

  database.transact(() => {
    stores.settings.updateValue(settings => mergeSettings(settings, backup.settings));
    stores.builderInputs.updateValue(() => backup.builderInputs);
    stores.plateInventories.updateValue(() => backup.plateInventories);
    stores.lastExportTime.updateValue(time => time ?? Date.parse(backup.exportedAt));
    appendItems(stores.customExercises, missing.customExercises);
    appendItems(stores.exercisePreferences, missing.exercisePreferences);
    appendItems(stores.hiitCircuits, missing.hiitCircuits);
    appendItems(stores.injuries, missing.injuries);
    appendItems(stores.programRuns, programRuns);
    appendItems(stores.routines, missing.routines);
    appendItems(stores.volumeTargets, missing.volumeTargets);
    stores.healthSamples.getValue().saveSamples(missing.healthSamples);
    if (missing.activeWorkout) {
      database.write(activeWorkoutRecord, missing.activeWorkout);
    }
    // Stored workouts may use a restored custom exercise, whose measurement decides their records.
    stores.history.getValue().rebuildIndexes();
    stores.history.getValue().saveWorkouts(missing.workouts);
  });
}
