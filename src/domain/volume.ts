import { getWeekRange, isDateInRange, type LocalDate } from './calendar';
import { sumBy } from './collections';
import { getMuscleScore, PRIMARY_SCORE_THRESHOLD, type ExerciseLookup } from './exercise';
import { mapMuscles, type MuscleId, type PerMuscle } from './muscle';
import { countHardSets, type Workout } from './workout';

export type VolumeBand = { minSets: number; maxSets: number };
export type VolumeTarget = VolumeBand & { muscleId: MuscleId };
export type VolumeStatus = 'under' | 'inRange' | 'over';

export const DEFAULT_VOLUME_BAND = { minSets: 10, maxSets: 20 } as const;
const HALF_SET_SCORE_THRESHOLD = 30;

/** Returns how much of a set counts for a muscle with `score`. */
export function getSetCredit(score: number): number {
  if (score >= PRIMARY_SCORE_THRESHOLD) {
    return 1;
  }
  return score >= HALF_SET_SCORE_THRESHOLD ? 0.5 : 0;
}

/** Returns the sets that `exercises` credit to each muscle. */
export function creditSetsToMuscles(
  exercises: readonly { exerciseId: string; setCount: number }[],
  getExercise: ExerciseLookup,
): PerMuscle<number> {
  return mapMuscles(muscleId =>
    sumBy(
      exercises,
      ({ exerciseId, setCount }) =>
        setCount * getSetCredit(getMuscleScore(getExercise(exerciseId), muscleId)),
    ),
  );
}

export function countHardSetsPerMuscle(
  workouts: readonly Workout[],
  getExercise: ExerciseLookup,
): PerMuscle<number> {
  const exercises = workouts
    .flatMap(workout => workout.exercises)
    .map(({ exerciseId, sets }) => ({ exerciseId, setCount: countHardSets(sets) }));
  return creditSetsToMuscles(exercises, getExercise);
}

/** Returns the hard sets of each muscle in the ISO week that contains `date`. */
export function computeWeeklyVolume(
  workouts: readonly Workout[],
  date: LocalDate,
  getExercise: ExerciseLookup,
): PerMuscle<number> {
  const week = getWeekRange(date);
  const weekWorkouts = workouts.filter(workout => isDateInRange(workout.localDate, week));
  return countHardSetsPerMuscle(weekWorkouts, getExercise);
}

/** Fills in the default band for each muscle that has no entry in `customTargets`. */
export function resolveVolumeTargets(
  customTargets: readonly VolumeTarget[],
): PerMuscle<VolumeTarget> {
  return mapMuscles(
    muscleId =>
      customTargets.find(target => target.muscleId === muscleId) ?? {
        muscleId,
        ...DEFAULT_VOLUME_BAND,
      },
  );
}

export function getVolumeStatus(hardSetCount: number, target: VolumeTarget): VolumeStatus {
  if (hardSetCount < target.minSets) {
    return 'under';
  }
  return hardSetCount > target.maxSets ? 'over' : 'inRange';
}

export function isSameBand(first: VolumeBand, second: VolumeBand): boolean {
  return first.minSets === second.minSets && first.maxSets === second.maxSets;
}

/** Returns the band that every muscle has, or undefined when the bands differ. */
export function findCommonBand(customTargets: readonly VolumeTarget[]): VolumeBand | undefined {
  const targets = resolveVolumeTargets(customTargets);
  const { minSets, maxSets } = targets.chest;
  const band = { minSets, maxSets };
  return Object.values(targets).every(target => isSameBand(target, band)) ? band : undefined;
}

/** Returns `customTargets` with `band` for each of `muscleIds`. The default band has no entry. */
export function setVolumeBand(
  customTargets: readonly VolumeTarget[],
  muscleIds: readonly MuscleId[],
  band: VolumeBand,
): VolumeTarget[] {
  return [
    ...customTargets.filter(target => !muscleIds.includes(target.muscleId)),
    ...muscleIds.map(muscleId => ({ ...band, muscleId })),
  ].filter(target => !isSameBand(target, DEFAULT_VOLUME_BAND));
}
