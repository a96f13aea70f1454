import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { finishWorkout } from '@/application/workoutLifecycle';
import { useSave } from '@/components/useSave';
import { hasDoneSets, isWorkoutIdle } from '@/domain/activeWorkout';
import { getLastActivityTime } from '@/domain/workout';
import { DiscardWorkoutDialog } from '@/features/runner/ending/DiscardWorkoutDialog';
import { WorkoutOverview } from '@/features/runner/ending/WorkoutOverview';
import { formatLeftOutSets } from '@/features/runner/formatRunner';
import { useApplication } from '@/hooks/useApplication';
import { useWorkoutLauncher } from '@/hooks/useWorkoutLauncher';
import type { ScreenProps } from '@/navigation/routes';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ModalScreen } from '@/ui/layout/ModalScreen';
import { Text } from '@/ui/Text';

export function WorkoutConflictScreen({
  navigation,
  route,
}: ScreenProps<'WorkoutConflict'>): ReactElement | null {
  const { plan } = route.params;
  const { t } = useTranslation();
  const application = useApplication();
  const { activeWorkout } = application.stores;
  const { openRunner, launchWorkout } = useWorkoutLauncher();
  const save = useSave();
  // The page keeps describing this workout while it slides away after the next one has started.
  const [workout] = useState(activeWorkout.getValue().workout);
  const [isDiscarding, setIsDiscarding] = useState(false);
  if (!workout) {
    return null;
  }
  const canFinish = hasDoneSets(workout);
  const leftOutMessage = canFinish && formatLeftOutSets(workout);

  const endAndLaunch = (endWorkout: () => void) => {
    if (activeWorkout.getValue().workout?.id === workout.id && save(endWorkout)) {
      launchWorkout(plan);
    }
  };
  const finishCurrentWorkout = () => {
    const now = application.services.clock.getTime();
    finishWorkout(application, isWorkoutIdle(workout, now) ? getLastActivityTime(workout) : now);
  };
  const discardAndLaunch = () => endAndLaunch(activeWorkout.removeWorkout);

  return (
    <ModalScreen
      title={t('runner.conflict.title')}
      closeLabel={t('common.close')}
      onClose={() => navigation.goBack()}
      footer={
        <>
          <Button label={t('runner.conflict.resume')} icon={Play} iconFilled onPress={openRunner} />
          {canFinish && (
            <Button
              label={t('runner.conflict.finish')}
              variant="secondary"
              onPress={() => endAndLaunch(finishCurrentWorkout)}
            />
          )}
          <Button
            label={t('runner.conflict.discard')}
            variant="text"
            size="medium"
            onPress={() => setIsDiscarding(true)}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('runner.conflict.message', { name: plan.name })}</Text>
      <WorkoutOverview workout={workout} variant="surface" />
      {leftOutMessage ? <Banner variant="info" message={leftOutMessage} /> : null}
      {isDiscarding && (
        <DiscardWorkoutDialog onConfirm={discardAndLaunch} onClose={() => setIsDiscarding(false)} />
      )}
    </ModalScreen>
  );
}
