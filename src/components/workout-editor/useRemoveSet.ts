import { useTranslation } from 'react-i18next';
import { useScreenUndoToast } from '@/components/useUndoToast';
import { findSet, removeSet, restoreSet } from '@/domain/workoutEditing';
import { useWorkoutEditor } from './workoutEditor';

export function useRemoveSet(setId: string, setName: string): () => void {
  const { t } = useTranslation();
  const editor = useWorkoutEditor();
  const showUndoToast = useScreenUndoToast();
  return () => {
    const location = findSet(editor.getContent(), setId);
    if (location) {
      editor.updateContent(content => removeSet(content, setId));
      showUndoToast(t('workoutEditor.removed', { name: setName }), () =>
        editor.updateContent(content => restoreSet(content, location)),
      );
    }
  };
}
