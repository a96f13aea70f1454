import { MUSCLES } from '@/content/muscles';
import { listPrimaryMuscleIds, type Exercise } from '@/domain/exercise';
import { formatEquipment, joinDetails } from '@/i18n/formatTraining';
import { i18n } from '@/i18n/i18n';

/** Returns `Quads, Glutes · Barbell`. */
export function formatExerciseSummary(exercise: Exercise): string {
  const muscleNames = listPrimaryMuscleIds(exercise).map(muscleId => MUSCLES[muscleId].name);
  return joinDetails([
    muscleNames.join(', ') || i18n.t('customExercise.incompleteTitle'),
    formatEquipment(exercise),
  ]);
}
