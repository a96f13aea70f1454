import type { LocalDate } from '@/domain/calendar';
import type { FinishedWorkout } from '@/domain/workout';
import { completeAllSets } from '@/domain/workoutEditing';
import {
  applySchedule,
  createDefaultSchedule,
  type WorkoutSchedule,
} from '@/domain/workoutSchedule';
import type { Application } from './application';

export type WorkoutDetails = { name: string; note: string; schedule: WorkoutSchedule };

/** Returns a finished workout on `date` that has no exercises and is not stored. */
export function createPastWorkout(
  { services }: Application,
  name: string,
  date: LocalDate,
): FinishedWorkout {
  return {
    id: services.createId(),
    name,
    note: '',
    source: 'free',
    status: 'finished',
    ...createDefaultSchedule(date, services.clock.getTime()),
    programRunId: null,
    programPosition: null,
    exercises: [],
  };
}

/** Stores `workout` with its edits, and recomputes the records. Added sets count from its end. */
export function saveEditedWorkout(
  { stores }: Application,
  workout: FinishedWorkout,
  { name, note, schedule, exercises }: WorkoutDetails & Pick<FinishedWorkout, 'exercises'>,
): void {
  const scheduledWorkout = applySchedule({ ...workout, exercises }, schedule);
  stores.history.getValue().saveWorkouts([
    {
      ...scheduledWorkout,
      name: name.trim(),
      note: note.trim(),
      exercises: completeAllSets(scheduledWorkout.exercises, schedule.endedAt),
    },
  ]);
}
