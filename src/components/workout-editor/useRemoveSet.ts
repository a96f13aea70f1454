import { useTranslation } from 'react-i18next';
import { findSet, removeSet, restoreSet } from '@/domain/workoutEditing';
import { useContentUndoToast } from './useContentUndoToast';
import { useWorkoutEditor } from './workoutEditor';

export function useRemoveSet(setId: string, setName: string): () => void {
  const { t } = useTranslation();
  const editor = useWorkoutEditor();
  const showUndoToast = useContentUndoToast();
  return () => {
    const location = findSet(editor.getContent(), setId);
    if (location) {
      editor.updateContent(content => removeSet(content, setId));
      showUndoToast(t('workoutEditor.removed', { name: setName }), content =>
        restoreSet(content, location),
      );
    }
  };
}
