import { useTranslation } from 'react-i18next';
import { addExercisesToActiveWorkout } from '@/application/workoutLifecycle';
import type { Exercise } from '@/domain/exercise';
import { planExercise } from '@/domain/workoutPlan';
import { useApplication } from '@/hooks/useApplication';
import { useWorkoutLauncher } from '@/hooks/useWorkoutLauncher';
import type { ButtonProps } from '@/ui/Button';
import { useToast } from '@/ui/overlays/useToast';

/** Returns a button that adds `exercise` to the active workout, or else starts a free one with it. */
export function useAddToWorkout(exercise: Exercise): ButtonProps {
  const { t } = useTranslation();
  const application = useApplication();
  const { launchFreeWorkout, openRunner } = useWorkoutLauncher();
  const { showToast } = useToast();

  function addToWorkout() {
    const plannedExercises = [planExercise(exercise)];
    if (!application.stores.activeWorkout.getValue().workout) {
      launchFreeWorkout(plannedExercises);
      return;
    }
    addExercisesToActiveWorkout(application, plannedExercises);
    showToast({
      message: t('exerciseDetail.added'),
      actionLabel: t('exerciseDetail.openWorkout'),
      onAction: openRunner,
    });
  }

  return { label: t('exerciseDetail.addToWorkout'), onPress: addToWorkout };
}
