import type { Application } from '@/application/application';
import { BACKUP_APP_NAME, type Backup } from '@/data/backup/backup';
import { FORMAT_VERSION } from '@/data/formatVersion';

export function createBackup({ services, stores }: Application): Backup {
  return {
    app: BACKUP_APP_NAME,
    formatVersion: FORMAT_VERSION,
    exportedAt: new Date(services.clock.getTime()).toISOString(),
    settings: stores.settings.getValue(),
    builderInputs: stores.builderInputs.getValue(),
    customExercises: stores.customExercises.getValue(),
    exercisePreferences: stores.exercisePreferences.getValue(),
    hiitCircuits: stores.hiitCircuits.getValue(),
    injuries: stores.injuries.getValue(),
    plateInventories: stores.plateInventories.getValue(),
    programRuns: stores.programRuns.getValue(),
    routines: stores.routines.getValue(),
    volumeTargets: stores.volumeTargets.getValue(),
    healthSamples: stores.healthSamples.getValue().listAllSamples(),
    activeWorkout: stores.activeWorkout.getValue().workout,
    workouts: stores.history.getValue().listAllWorkouts(),
  };
}
