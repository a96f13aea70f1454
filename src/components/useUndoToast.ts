import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToast } from '@/ui/overlays/useToast';
import { useSave } from './useSave';

type ShowUndoToast = (message: string, undo: () => void) => void;

/** For a stored change. `undo` runs as a write, and is offered until the next one. */
export function useUndoToast(): ShowUndoToast {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const save = useSave();
  return (message, undo) =>
    showToast({ message, actionLabel: t('common.undo'), onAction: () => save(undo) });
}

/** For a change to what the current screen edits. The toast leaves with that screen. */
export function useScreenUndoToast(): ShowUndoToast {
  const { t } = useTranslation();
  const { showToast, hideToast } = useToast();
  const navigation = useAppNavigation();
  return (message, undo) => {
    const toast = { message, actionLabel: t('common.undo'), onAction: undo };
    showToast(toast);
    const unsubscribe = navigation.addListener('blur', () => {
      unsubscribe();
      hideToast(toast);
    });
  };
}
