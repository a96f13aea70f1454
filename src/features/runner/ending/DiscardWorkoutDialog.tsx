import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listSets } from '@/domain/workout';
import { useActiveWorkout } from '@/features/runner/useActiveWorkout';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';

type DiscardWorkoutDialogProps = { onConfirm: () => void; onClose: () => void };

/** Visible while mounted. */
export function DiscardWorkoutDialog({
  onConfirm,
  onClose,
}: DiscardWorkoutDialogProps): ReactElement {
  const { t } = useTranslation();
  const doneCount = useActiveWorkout(workout => listSets(workout).filter(set => set.done).length);
  return (
    <ConfirmDialog
      visible
      title={t('runner.end.discardTitle')}
      message={t('runner.end.discardMessage', { count: doneCount ?? 0 })}
      cancelLabel={t('common.cancel')}
      confirmLabel={t('runner.end.discard')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
