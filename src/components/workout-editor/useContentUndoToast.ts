import { useTranslation } from 'react-i18next';
import type { ContentEdit } from '@/domain/workoutEditing';
import { useToast } from '@/ui/overlays/useToast';
import { useWorkoutEditor } from './workoutEditor';

/** Returns a function that shows `message` with an Undo action, which applies `undoEdit`. */
export function useContentUndoToast(): (message: string, undoEdit: ContentEdit) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { updateContent } = useWorkoutEditor();
  return (message, undoEdit) =>
    showToast({ message, actionLabel: t('common.undo'), onAction: () => updateContent(undoEdit) });
}
