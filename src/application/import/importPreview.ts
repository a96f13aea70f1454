import type { Application } from '@/application/application';
import { MAX_CSV_MB, readPickedFile } from '@/application/readPickedFile';
import { hasBackupHeader } from '@/data/backup/backup';
import { isInHistory } from '@/data/csv-import/duplicateWorkouts';
import { matchExercises, type ExerciseMatches } from '@/data/csv-import/exerciseMatching';
import { parseWorkoutFile } from '@/data/csv-import/parseWorkoutFile';
import { listFileSets, type FileWorkout, type WorkoutFile } from '@/data/csv-import/workoutFile';
import { processInSlices } from '@/data/processInSlices';
import { toLocalDate } from '@/domain/calendar';
import { FileRefusedError } from '@/domain/fileProblem';
import type { PickedFile } from '@/services/fileSharing';

/** What importing a file would add. `workouts` leaves out those that the history has already. */
export type ImportPreview = WorkoutFile &
  ExerciseMatches & {
    setCount: number;
    duplicateCount: number;
    /** Workouts dated after today, which count for readiness only once their time has come. */
    futureCount: number;
    /** True when the file has weights and does not state their unit. */
    isUnitRequired: boolean;
  };

const WORKOUTS_PER_SLICE = 500;

/** Changes nothing. Throws `FileRefusedError`. */
export async function previewImport(
  { services, stores }: Application,
  pickedFile: PickedFile,
): Promise<ImportPreview> {
  const text = await readPickedFile(pickedFile, MAX_CSV_MB);
  if (hasBackupHeader(text)) {
    throw new FileRefusedError({ kind: 'backupInsteadOfCsv' });
  }
  const file = await parseWorkoutFile(text);

  const workouts: FileWorkout[] = [];
  await processInSlices(file.workouts, WORKOUTS_PER_SLICE, slice => {
    workouts.push(...slice.filter(workout => !isInHistory(workout, stores.history.getValue())));
  });
  const sets = listFileSets(workouts);
  const now = services.clock.getTime();
  return {
    ...file,
    ...matchExercises(workouts, stores.customExercises.getValue()),
    workouts,
    setCount: sets.length,
    duplicateCount: file.workouts.length - workouts.length,
    futureCount: workouts.filter(({ startedAt }) => toLocalDate(startedAt) > toLocalDate(now))
      .length,
    isUnitRequired: sets.some(set => set.weight !== 0 && set.unit === undefined),
  };
}
