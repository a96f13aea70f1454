import { useTranslation } from 'react-i18next';
import { useSave } from '@/components/useSave';
import { useUndoToast } from '@/components/useUndoToast';
import { removeById, upsertById } from '@/domain/collections';
import type { Injury } from '@/domain/injury';
import { useApplication } from '@/hooks/useApplication';
import { formatInjury } from '@/i18n/formatTraining';

/** Each action returns whether the change was stored. */
type InjuryActions = Record<
  'saveInjury' | 'resolveInjury' | 'deleteInjury',
  (injury: Injury) => boolean
>;

export function useInjuryActions(): InjuryActions {
  const { t } = useTranslation();
  const { updateValue } = useApplication().stores.injuries;
  const showUndoToast = useUndoToast();
  const save = useSave();

  const writeInjury = (injury: Injury) => updateValue(injuries => upsertById(injuries, injury));

  function offerUndo(messageKey: 'resolvedToast' | 'deletedToast', injury: Injury): void {
    showUndoToast(t(`injuries.${messageKey}`, { name: formatInjury(injury) }), () =>
      writeInjury(injury),
    );
  }

  return {
    saveInjury: injury => save(() => writeInjury(injury)),
    resolveInjury: injury =>
      save(() => {
        writeInjury({ ...injury, status: 'resolved' });
        offerUndo('resolvedToast', injury);
      }),
    deleteInjury: injury =>
      save(() => {
        updateValue(injuries => removeById(injuries, injury.id));
        offerUndo('deletedToast', injury);
      }),
  };
}
