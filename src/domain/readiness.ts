import { HOUR_MS, toLocalDate, type Timestamp } from './calendar';
import { sumBy } from './collections';
import { getMuscleScore, type ExerciseLookup } from './exercise';
import { mapMuscles, type MuscleId, type PerMuscle } from './muscle';
import { clamp, FLOAT_TOLERANCE } from './numberRange';
import { isHardSet, type SetEntry, type Workout } from './workout';

export type ReadinessLevel = 'high' | 'medium' | 'low';

export const HIGH_READINESS_THRESHOLD = 70;
export const MEDIUM_READINESS_THRESHOLD = 40;
export const FATIGUE_WINDOW_HOURS = 168;
export const SHORT_SLEEP_PENALTY = 10;
const SHORT_SLEEP_HOURS = 6;
const FATIGUE_HALF_LIFE_HOURS = 48;
const FATIGUE_PER_SET = 10;

export type ReadinessInput = {
  /** At least the workouts with a set in the fatigue window, the active one included. */
  workouts: readonly Workout[];
  getExercise: ExerciseLookup;
  now: Timestamp;
  /** Last night's sleep. Undefined when there is no sample. */
  sleepHours?: number;
};

export type FatigueSource = { workout: Workout; fatigue: number };

/** Returns the fatigue that `set` leaves at `time` in a muscle that it scores 100. */
function computeSetFatigue(set: SetEntry, time: Timestamp): number {
  if (!isHardSet(set) || set.completedAt === null) {
    return 0;
  }
  const hoursAgo = (time - set.completedAt) / HOUR_MS;
  const isInWindow = hoursAgo >= 0 && hoursAgo <= FATIGUE_WINDOW_HOURS;
  return isInWindow ? FATIGUE_PER_SET * 0.5 ** (hoursAgo / FATIGUE_HALF_LIFE_HOURS) : 0;
}

function computeWorkoutFatigue(
  workout: Workout,
  muscleId: MuscleId,
  { getExercise, now }: ReadinessInput,
): number {
  return sumBy(workout.exercises, ({ exerciseId, sets }) => {
    const score = getMuscleScore(getExercise(exerciseId), muscleId);
    return score === 0 ? 0 : (score / 100) * sumBy(sets, set => computeSetFatigue(set, now));
  });
}

export function isShortSleep(sleepHours: number | undefined): boolean {
  return sleepHours !== undefined && sleepHours < SHORT_SLEEP_HOURS;
}

function computeMuscleReadiness(muscleId: MuscleId, input: ReadinessInput): number {
  const fatigue = sumBy(input.workouts, workout => computeWorkoutFatigue(workout, muscleId, input));
  const penalty = isShortSleep(input.sleepHours) ? SHORT_SLEEP_PENALTY : 0;
  return Math.floor(clamp(100 - fatigue - penalty, { min: 0, max: 100 }) + FLOAT_TOLERANCE);
}

/** Returns the readiness to show for each muscle: an integer in [0, 100]. */
export function computeReadiness(input: ReadinessInput): PerMuscle<number> {
  return mapMuscles(muscleId => computeMuscleReadiness(muscleId, input));
}

export function getReadinessLevel(readiness: number): ReadinessLevel {
  if (readiness >= HIGH_READINESS_THRESHOLD) {
    return 'high';
  }
  return readiness >= MEDIUM_READINESS_THRESHOLD ? 'medium' : 'low';
}

/** Returns the whole hours of rest until readiness is high. The sleep penalty ends at midnight. */
export function computeHoursUntilReady(muscleId: MuscleId, input: ReadinessInput): number {
  const today = toLocalDate(input.now);
  for (let hourCount = 0; hourCount <= FATIGUE_WINDOW_HOURS; hourCount += 1) {
    const now = input.now + hourCount * HOUR_MS;
    const sleepHours = toLocalDate(now) === today ? input.sleepHours : undefined;
    const readiness = computeMuscleReadiness(muscleId, { ...input, now, sleepHours });
    if (readiness >= HIGH_READINESS_THRESHOLD) {
      return hourCount;
    }
  }
  return FATIGUE_WINDOW_HOURS + 1;
}

/** Returns the workouts that fatigue `muscleId`, by descending fatigue. */
export function listFatigueSources(muscleId: MuscleId, input: ReadinessInput): FatigueSource[] {
  return input.workouts
    .map(workout => ({ workout, fatigue: computeWorkoutFatigue(workout, muscleId, input) }))
    .filter(source => source.fatigue > 0)
    .sort((first, second) => second.fatigue - first.fatigue);
}
