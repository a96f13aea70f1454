import { MUSCLES } from '@/content/muscles';
import { listPrimaryMuscleIds, type Exercise } from '@/domain/exercise';
import { formatEquipment, formatExerciseKind, joinDetails } from '@/i18n/formatTraining';

/** Returns `Quads, Glutes · Barbell`, or the type for an exercise that has no primary muscle. */
export function formatExerciseSummary(exercise: Exercise): string {
  const muscleNames = listPrimaryMuscleIds(exercise).map(muscleId => MUSCLES[muscleId].name);
  return muscleNames.length > 0
    ? joinDetails([muscleNames.join(', '), formatEquipment(exercise)])
    : formatExerciseKind(exercise);
}
