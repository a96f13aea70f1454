import type { Timestamp } from './calendar';

export const SOURCE_APPS = ['Strong', 'Hevy', 'FitNotes'] as const;
export type SourceApp = (typeof SOURCE_APPS)[number];

/** What one CSV import added, so that it can be undone. */
export type ImportBatch = {
  id: string;
  importedAt: Timestamp;
  sourceApp: SourceApp;
  /** False while its workouts are being written. The next launch undoes an incomplete import. */
  isComplete: boolean;
  workoutCount: number;
  customExerciseIds: readonly string[];
};
