import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isWorkoutIdle } from '@/domain/activeWorkout';
import { getLastActivityTime } from '@/domain/workout';
import { useApplication } from '@/hooks/useApplication';
import { useWorkoutLauncher } from '@/hooks/useWorkoutLauncher';
import { Dialog } from '@/ui/overlays/Dialog';
import { DiscardWorkoutDialog } from './ending/DiscardWorkoutDialog';
import { useWorkoutEnding } from './ending/useWorkoutEnding';
import { WorkoutOverview } from './ending/WorkoutOverview';
import { formatIdleMessage } from './formatRunner';

/** Offers to resume the workout that was in progress when the app launched. */
export function ResumePrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { services, stores } = useApplication();
  const { openRunner } = useWorkoutLauncher();
  const { finishAndShowSummary, discardAndClose } = useWorkoutEnding();
  const [{ workout, now }] = useState(() => ({
    workout: stores.activeWorkout.getValue().workout,
    now: services.clock.getTime(),
  }));
  const [overlay, setOverlay] = useState<'prompt' | 'discard' | 'none'>('prompt');
  if (!workout) {
    return null;
  }
  const closeOverlay = () => setOverlay('none');
  const createButton = (label: string, action: () => void) => ({
    label,
    dismissesFirst: true,
    onPress: () => {
      closeOverlay();
      action();
    },
  });
  const isIdle = isWorkoutIdle(workout, now);
  const endButton = createButton(t('runner.end.endAtLastSet'), () =>
    finishAndShowSummary(getLastActivityTime(workout)),
  );

  return (
    <>
      <Dialog
        visible={overlay === 'prompt'}
        title={t('runner.resume.title')}
        message={isIdle ? formatIdleMessage(workout, now) : undefined}
        onClose={closeOverlay}
        buttons={[
          createButton(t('runner.end.discard'), () => setOverlay('discard')),
          ...(isIdle ? [endButton] : []),
          { ...createButton(t('runner.resume.resume'), openRunner), icon: Play, iconFilled: true },
        ]}
      >
        <WorkoutOverview workout={workout} variant="subtle" />
      </Dialog>
      {overlay === 'discard' && (
        <DiscardWorkoutDialog onConfirm={discardAndClose} onClose={closeOverlay} />
      )}
    </>
  );
}
