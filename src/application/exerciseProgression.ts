import type { WorkoutHistory } from '@/data/history/workoutHistory';
import {
  PROGRESSION_SESSION_COUNT,
  proposeProgression,
  type Progression,
  type ProgressionInput,
} from '@/domain/progression';
import { listExerciseSets } from '@/domain/workout';

/** Reads the last few workouts of the exercise, and no others. */
export function findProgression(
  history: WorkoutHistory,
  input: Omit<ProgressionInput, 'sessions'>,
): Progression | undefined {
  const exerciseId = input.exercise.id;
  const sessions = history
    .listLatestPerformances(exerciseId, PROGRESSION_SESSION_COUNT)
    .flatMap(({ workoutId }) => history.findWorkout(workoutId) ?? [])
    .map(workout => listExerciseSets(workout, exerciseId));
  return proposeProgression({ ...input, sessions });
}
