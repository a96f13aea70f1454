import type { WorkoutHistory } from '@/data/history/workoutHistory';
import {
  PROGRESSION_SESSION_COUNT,
  proposeProgression,
  type Progression,
  type ProgressionInput,
} from '@/domain/progression';
import { isRegularSet } from '@/domain/setTypes';
import { listExerciseSets, type Workout } from '@/domain/workout';

type ProgressionTarget = Omit<ProgressionInput, 'sessions'>;

/** The load of such a workout is too heavy for today's reps, and its reps were not missed. */
function hasLowerRepRange(workout: Workout, { exercise, repRange }: ProgressionTarget): boolean {
  return workout.exercises.some(
    entry =>
      entry.exerciseId === exercise.id &&
      entry.repRange !== null &&
      repRange !== null &&
      entry.repRange.min < repRange.min &&
      entry.sets.some(set => isRegularSet(set) && set.reps < repRange.min),
  );
}

/** Reads the last few workouts of the exercise, and uses those after any with a lower rep range. */
export function findProgression(
  history: WorkoutHistory,
  target: ProgressionTarget,
): Progression | undefined {
  const exerciseId = target.exercise.id;
  const workouts = history.listWorkouts(
    history.listLatestPerformances(exerciseId, PROGRESSION_SESSION_COUNT),
  );
  const endIndex = workouts.findIndex(workout => hasLowerRepRange(workout, target));
  const sessions = workouts
    .slice(0, endIndex === -1 ? undefined : endIndex)
    .map(workout => listExerciseSets(workout, exerciseId));
  return proposeProgression({ ...target, sessions });
}
