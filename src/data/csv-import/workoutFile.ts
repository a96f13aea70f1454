import type { Timestamp } from '@/domain/calendar';
import type { RowAdjustment, RowProblem } from '@/domain/fileProblem';
import type { SourceApp } from '@/domain/importBatch';
import type { WeightUnit } from '@/domain/units';
import type { SetEntry } from '@/domain/workout';

/** A set as its row states it, before limits and the exercise's measurement apply. */
export type FileSet = Pick<SetEntry, 'kind' | 'technique' | 'rpe' | 'note'> & {
  line: number;
  weight: number;
  /** Undefined when the file does not state it. */
  unit: WeightUnit | undefined;
  reps: number;
  seconds: number;
  isCardio: boolean;
  /** Values that no field can hold, each as `<header>: <value>`. */
  extraValues: string[];
};

export type FileExercise = {
  name: string;
  notes: Set<string>;
  supersetId: string | null;
  restSec: number | undefined;
  sets: FileSet[];
};

export type FileWorkout = {
  /** Derived from the start time and title, so the same workout always gets the same id. */
  id: string;
  title: string;
  categories: Set<string>;
  notes: Set<string>;
  startedAt: Timestamp;
  endedAt: Timestamp;
  exercises: FileExercise[];
};

export type WorkoutFile = {
  sourceApp: SourceApp;
  /** Oldest first. */
  workouts: readonly FileWorkout[];
  skippedRows: readonly RowProblem[];
  /** The adjustments of workouts. Those of sets depend on the unit and the exercise. */
  adjustments: readonly RowAdjustment[];
};

export function listFileSets(workouts: readonly FileWorkout[]): FileSet[] {
  return workouts.flatMap(workout => workout.exercises).flatMap(exercise => exercise.sets);
}
