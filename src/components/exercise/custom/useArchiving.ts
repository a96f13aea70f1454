import { useTranslation } from 'react-i18next';
import { saveCustomExercise } from '@/application/customExercises';
import { useSave } from '@/components/useSave';
import { useUndoToast } from '@/components/useUndoToast';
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
  const showUndoToast = useUndoToast();

  const saveArchived = (exercise: Exercise, isArchived: boolean) =>
    save(() => saveCustomExercise(application, { ...exercise, isArchived }));

  return {
    archiveExercise(exercise) {
      if (!saveArchived(exercise, true)) return;
      showUndoToast(t('customExercise.archived'), () => saveCustomExercise(application, exercise));
    },
    restoreExercise(exercise) {
      if (saveArchived(exercise, false)) showToast({ message: t('customExercise.restored') });
    },
  };
}
