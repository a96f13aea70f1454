import type { HealthSampleRepository } from '@/data/healthSampleRepository';
import type { WorkoutHistory } from '@/data/history/workoutHistory';
import {
  getWeekRange,
  HOUR_MS,
  toLocalDate,
  type LocalDate,
  type Timestamp,
} from '@/domain/calendar';
import type { ExerciseLookup } from '@/domain/exercise';
import type { PerMuscle } from '@/domain/muscle';
import { computeReadiness, FATIGUE_WINDOW_HOURS, type ReadinessInput } from '@/domain/readiness';
import { computeWeeklyVolume } from '@/domain/volume';
import type { ActiveWorkout, Workout } from '@/domain/workout';
import type { Stores } from '@/stores/stores';

export type TrainingSources = {
  history: WorkoutHistory;
  activeWorkout: ActiveWorkout | null;
  healthSamples: HealthSampleRepository;
  getExercise: ExerciseLookup;
  now: Timestamp;
};

export type TrainingState = {
  readiness: PerMuscle<number>;
  /** For the other functions of `domain/readiness`. */
  readinessInput: ReadinessInput;
  /** Hard sets in the current ISO week. */
  weeklyVolume: PerMuscle<number>;
};

export function readTrainingSources(stores: Stores, now: Timestamp): TrainingSources {
  return {
    history: stores.history.getValue(),
    activeWorkout: stores.activeWorkout.getValue().workout,
    healthSamples: stores.healthSamples.getValue(),
    getExercise: stores.catalog.getValue().getExercise,
    now,
  };
}

function includeActiveWorkout(workouts: Workout[], { activeWorkout }: TrainingSources): Workout[] {
  return activeWorkout ? [...workouts, activeWorkout] : workouts;
}

/** Returns the hard sets of the ISO week that contains `date`, the active workout's included. */
export function computeVolumeOfWeek(sources: TrainingSources, date: LocalDate): PerMuscle<number> {
  const finishedWorkouts = sources.history.listWorkoutsInRange(getWeekRange(date));
  const workouts = includeActiveWorkout(finishedWorkouts, sources);
  return computeWeeklyVolume(workouts, date, sources.getExercise);
}

/** Reads the workouts of the last 7 days and of the current week, and no others. */
export function computeTrainingState(sources: TrainingSources): TrainingState {
  const { history, healthSamples, getExercise, now } = sources;
  const today = toLocalDate(now);
  const recentWorkouts = history.listWorkoutsEndedSince(now - FATIGUE_WINDOW_HOURS * HOUR_MS);
  const readinessInput = {
    workouts: includeActiveWorkout(recentWorkouts, sources),
    getExercise,
    now,
    sleepHours: healthSamples.findDailySample('sleepHours', today)?.value,
  };
  return {
    readiness: computeReadiness(readinessInput),
    readinessInput,
    weeklyVolume: computeVolumeOfWeek(sources, today),
  };
}
