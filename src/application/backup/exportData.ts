import type { Application } from '@/application/application';
import { formatBackup } from '@/data/backup/backup';
import { ignoreStorageWriteError } from '@/data/errors';
import type { WorkoutHistory } from '@/data/history/workoutHistory';
import { addCalendarDays, toLocalDate, type LocalDate, type Timestamp } from '@/domain/calendar';
import { getToday } from '@/services/clock';
import { createBackup } from './createBackup';

const REMINDER_DAY_COUNT = 30;

/** Hands the JSON export to the share sheet. */
export async function exportBackup(application: Application): Promise<void> {
  const { services, stores } = application;
  const exportedAt = services.clock.getTime();
  await services.fileSharing.shareFile({
    name: `sinew-backup-${toLocalDate(exportedAt)}.json`,
    mimeType: 'application/json',
    text: formatBackup(createBackup(application)),
  });
  ignoreStorageWriteError(() => stores.lastExportTime.updateValue(() => exportedAt));
}

export async function exportWorkoutCsv({ services, stores }: Application): Promise<void> {
  const { formatWorkoutCsv } = await import('@/data/backup/workoutCsv');
  await services.fileSharing.shareFile({
    name: `sinew-workouts-${getToday(services.clock)}.csv`,
    mimeType: 'text/csv',
    text: formatWorkoutCsv(
      stores.history.getValue().listAllWorkouts(),
      stores.catalog.getValue().getExercise,
      stores.settings.getValue().unit,
    ),
  });
}

/** True when a workout has been in no export for 30 days. */
export function isExportOverdue(
  history: WorkoutHistory,
  lastExportTime: Timestamp | null,
  today: LocalDate,
): boolean {
  const [workout] = history.listLatestReferences(1, addCalendarDays(today, -REMINDER_DAY_COUNT));
  return workout !== undefined && workout.startedAt > (lastExportTime ?? 0);
}
