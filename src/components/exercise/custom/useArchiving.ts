import { useTranslation } from 'react-i18next';
import { saveCustomExercise } from '@/application/customExercises';
import { useSave } from '@/components/useSave';
import type { Exercise } from '@/domain/exercise';
import { useApplication } from '@/hooks/useApplication';
import { useToast } from '@/ui/overlays/useToast';

type Archiving = {
  archiveExercise: (exercise: Exercise) => void;
  restoreExercise: (exercise: Exercise) => void;
};

export function useArchiving(): Archiving {
  const { t } = useTranslation();
  const application = useApplication();
  const save = useSave();
  const { showToast } = useToast();

  // Reads the stored exercise, which may have been edited or removed since the undo was offered.
  function setArchived(exerciseId: string, isArchived: boolean): boolean {
    const stored = application.stores.customExercises
      .getValue()
      .find(({ id }) => id === exerciseId);
    return !!stored && save(() => saveCustomExercise(application, { ...stored, isArchived }));
  }

  return {
    archiveExercise({ id }) {
      if (!setArchived(id, true)) return;
      showToast({
        message: t('customExercise.archived'),
        actionLabel: t('common.undo'),
        onAction: () => setArchived(id, false),
      });
    },
    restoreExercise({ id }) {
      if (setArchived(id, false)) showToast({ message: t('customExercise.restored') });
    },
  };
}
