import { useTranslation } from 'react-i18next';
import { useSave } from '@/components/useSave';
import { removeById, upsertById } from '@/domain/collections';
import type { Injury } from '@/domain/injury';
import { useApplication } from '@/hooks/useApplication';
import { formatInjury } from '@/i18n/formatTraining';
import { useToast } from '@/ui/overlays/useToast';

/** Each action returns whether the change was stored. */
type InjuryActions = Record<
  'saveInjury' | 'resolveInjury' | 'deleteInjury',
  (injury: Injury) => boolean
>;

export function useInjuryActions(): InjuryActions {
  const { t } = useTranslation();
  const { updateValue } = useApplication().stores.injuries;
  const { showToast } = useToast();
  const save = useSave();

  const saveInjury = (injury: Injury) =>
    save(() => updateValue(injuries => upsertById(injuries, injury)));

  function offerUndo(messageKey: 'resolvedToast' | 'deletedToast', injury: Injury): void {
    showToast({
      message: t(`injuries.${messageKey}`, { name: formatInjury(injury) }),
      actionLabel: t('common.undo'),
      onAction: () => saveInjury(injury),
    });
  }

  return {
    saveInjury,
    resolveInjury: injury =>
      save(() => {
        updateValue(injuries => upsertById(injuries, { ...injury, status: 'resolved' }));
        offerUndo('resolvedToast', injury);
      }),
    deleteInjury: injury =>
      save(() => {
        updateValue(injuries => removeById(injuries, injury.id));
        offerUndo('deletedToast', injury);
      }),
  };
}
