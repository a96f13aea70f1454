import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasDoneSets, isWorkoutIdle } from '@/domain/activeWorkout';
import type { Timestamp } from '@/domain/calendar';
import { getLastActivityTime, type ActiveWorkout } from '@/domain/workout';
import { formatIdleMessage, formatLeftOutSets } from '@/features/runner/formatRunner';
import { ActionSheet } from '@/ui/overlays/ActionSheet';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { useWorkoutEnding } from './useWorkoutEnding';

export type FinishRequest = { workout: ActiveWorkout; now: Timestamp };

type FinishDialogProps = FinishRequest & { onClose: () => void };

/** Asks what Finish cannot decide alone. Visible while mounted. */
export function FinishDialog({ workout, now, onClose }: FinishDialogProps): ReactElement {
  const { t } = useTranslation();
  const { finishAndShowSummary, discardAndClose } = useWorkoutEnding();
  const sharedProps = { visible: true, cancelLabel: t('runner.end.keepGoing'), onClose };

  if (!hasDoneSets(workout)) {
    return (
      <ConfirmDialog
        {...sharedProps}
        title={t('runner.end.nothingLoggedTitle')}
        message={t('runner.end.nothingLoggedMessage')}
        confirmLabel={t('runner.end.discard')}
        onConfirm={discardAndClose}
      />
    );
  }
  if (isWorkoutIdle(workout, now)) {
    return (
      <ActionSheet
        {...sharedProps}
        title={t('runner.end.finishTitle')}
        message={formatIdleMessage(workout, now)}
        actions={[
          {
            label: t('runner.end.endAtLastSet'),
            icon: Clock,
            onPress: () => finishAndShowSummary(getLastActivityTime(workout)),
          },
          { label: t('runner.end.endNow'), icon: Flag, onPress: () => finishAndShowSummary() },
        ]}
      />
    );
  }
  return (
    <ConfirmDialog
      {...sharedProps}
      title={t('runner.end.finishTitle')}
      message={formatLeftOutSets(workout)}
      confirmLabel={t('runner.end.finishWorkout')}
      onConfirm={() => finishAndShowSummary()}
    />
  );
}
