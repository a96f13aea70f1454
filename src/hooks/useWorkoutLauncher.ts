import { useTranslation } from 'react-i18next';
import { startWorkout } from '@/application/workoutLifecycle';
import type { PlannedExercise, WorkoutPlan } from '@/domain/workoutPlan';
import { useApplication } from './useApplication';
import { useAppNavigation } from './useAppNavigation';

type WorkoutLauncher = {
  /** Shows the Runner directly above the tabs, closing every other screen. */
  openRunner: () => void;
  /** Starts `plan` in the Runner, or first asks what to do with the workout in progress. */
  launchWorkout: (plan: WorkoutPlan) => void;
  launchFreeWorkout: (exercises?: readonly PlannedExercise[]) => void;
};

export function useWorkoutLauncher(): WorkoutLauncher {
  const { t } = useTranslation();
  const application = useApplication();
  const navigation = useAppNavigation();

  function getTopRouteName(): string | undefined {
    // A tab's parent is the root stack.
    return (navigation.getParent() ?? navigation).getState().routes.at(-1)?.name;
  }

  function openRunner(): void {
    navigation.navigate('Tabs', undefined, { pop: true });
    // A screen with unsaved changes refuses to close, and asks its own question.
    if (getTopRouteName() === 'Tabs') navigation.navigate('Runner');
  }

  function launchWorkout(plan: WorkoutPlan): void {
    // The second tap of a double tap arrives after the Runner has opened.
    if (getTopRouteName() === 'Runner') return;
    if (application.stores.activeWorkout.getValue().workout) {
      navigation.navigate('WorkoutConflict', { plan });
    } else {
      startWorkout(application, plan);
      openRunner();
    }
  }

  return {
    openRunner,
    launchWorkout,
    launchFreeWorkout: (exercises = []) =>
      launchWorkout({ name: t('common.freeWorkoutName'), source: 'free', exercises }),
  };
}
