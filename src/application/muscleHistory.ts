import type { LocalDate } from '@/domain/calendar';
import { compareKeys } from '@/domain/collections';
import { getMuscleScore } from '@/domain/exercise';
import type { MuscleId } from '@/domain/muscle';
import { countHardSetsPerMuscle, getSetCredit } from '@/domain/volume';
import type { TrainingSources } from './trainingState';

/**
 * Returns the date of the latest hard set that counts towards the volume of `muscleId`. Reads each
 * logged exercise's index, and no workout.
 */
export function findLastTrainedDate(
  muscleId: MuscleId,
  { history, activeWorkout, getExercise }: TrainingSources,
): LocalDate | undefined {
  const dates = history
    .listLoggedExerciseIds()
    .filter(exerciseId => getSetCredit(getMuscleScore(getExercise(exerciseId), muscleId)) > 0)
    .flatMap(exerciseId => history.listLatestPerformances(exerciseId, 1))
    .map(performance => performance.localDate);
  if (activeWorkout && countHardSetsPerMuscle([activeWorkout], getExercise)[muscleId] > 0) {
    dates.push(activeWorkout.localDate);
  }
  return dates.sort(compareKeys).at(-1);
}
