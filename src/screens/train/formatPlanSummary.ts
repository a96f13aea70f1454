import type { ExerciseLookup } from '@/domain/exercise';
import { estimateMinutes, type PlannedExercise } from '@/domain/workoutPlan';
import { joinDetails } from '@/i18n/formatTraining';
import { i18n } from '@/i18n/i18n';

/** Returns `4 exercises · 35 min`. */
export function formatPlanSummary(
  exercises: readonly PlannedExercise[],
  getExercise: ExerciseLookup,
): string {
  return joinDetails([
    i18n.t('common.exerciseCount', { count: exercises.length }),
    i18n.t('common.minutes', { minutes: estimateMinutes(exercises, getExercise) }),
  ]);
}
