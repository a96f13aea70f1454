import { finishWorkout } from '@/application/workoutLifecycle';
import { useSave } from '@/components/useSave';
import type { Timestamp } from '@/domain/calendar';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';

type WorkoutEnding = {
  /** Opens the summary above the Log. A failed write leaves the workout on screen. */
  finishAndShowSummary: (endedAt?: Timestamp) => void;
  discardAndClose: () => void;
};

export function useWorkoutEnding(): WorkoutEnding {
  const application = useApplication();
  const navigation = useAppNavigation();
  const save = useSave();
  const { activeWorkout } = application.stores;
  return {
    finishAndShowSummary(endedAt) {
      // A second tap can arrive while the Runner slides away.
      const workoutId = activeWorkout.getValue().workout?.id;
      if (workoutId && save(() => finishWorkout(application, endedAt))) {
        application.services.haptics.play('success');
        navigation.popTo('Tabs', { screen: 'Log' });
        navigation.navigate('WorkoutSummary', { workoutId });
      }
    },
    discardAndClose() {
      if (save(activeWorkout.removeWorkout)) {
        navigation.popTo('Tabs');
      }
    },
  };
}
