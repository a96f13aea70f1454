import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteCustomExercise, isExerciseInUse } from '@/application/customExercises';
import { CustomExerciseMenu } from '@/components/exercise/custom/CustomExerciseMenu';
import { CustomExerciseModal } from '@/components/exercise/custom/CustomExerciseModal';
import { useSave } from '@/components/useSave';
import type { Exercise } from '@/domain/exercise';
import { useApplication } from '@/hooks/useApplication';
import { useIsAboveDraft } from '@/screens/library/useIsAboveDraft';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { PageModal } from '@/ui/overlays/PageModal';
import { useToast } from '@/ui/overlays/useToast';
import { MergePage } from './MergePage';

export type CustomOverlay = 'menu' | 'form' | 'merge' | 'delete';

type CustomExerciseOverlaysProps = {
  exercise: Exercise;
  overlay: CustomOverlay | undefined;
  onChangeOverlay: (overlay: CustomOverlay | undefined) => void;
  onDeleted: () => void;
  onMerged: (target: Exercise) => void;
};

export function CustomExerciseOverlays({
  exercise,
  overlay,
  onChangeOverlay,
  onDeleted,
  onMerged,
}: CustomExerciseOverlaysProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const save = useSave();
  const { showToast } = useToast();
  const isAboveDraft = useIsAboveDraft();
  const closeOverlay = () => onChangeOverlay(undefined);
  const canDelete = overlay === 'menu' && !isExerciseInUse(application, exercise.id);

  function deleteExercise() {
    if (save(() => deleteCustomExercise(application, exercise.id))) onDeleted();
  }

  function handleMerged(target: Exercise) {
    closeOverlay();
    onMerged(target);
    showToast({ message: t('customExercise.merged', { name: target.name }) });
  }

  const mergeAction = {
    label: t('customExercise.mergeInto'),
    description: t('customExercise.mergeDescription'),
    icon: Merge,
    onPress: () => onChangeOverlay('merge'),
  };
  const deleteAction = {
    label: t('common.delete'),
    description: t('customExercise.deleteDescription'),
    icon: Trash,
    onPress: () => onChangeOverlay('delete'),
  };
  const removalActions = canDelete ? [mergeAction, deleteAction] : [mergeAction];

  return (
    <>
      <CustomExerciseMenu
        exercise={overlay === 'menu' ? exercise : undefined}
        extraActions={isAboveDraft ? [] : removalActions}
        onClose={closeOverlay}
      />
      {overlay === 'form' && (
        <CustomExerciseModal
          title={t('customExercise.edit')}
          exercise={exercise}
          onClose={closeOverlay}
        />
      )}
      <PageModal visible={overlay === 'merge'} onClose={closeOverlay}>
        <MergePage exercise={exercise} onClose={closeOverlay} onMerged={handleMerged} />
      </PageModal>
      <ConfirmDialog
        visible={overlay === 'delete'}
        title={t('customExercise.deleteTitle', { name: exercise.name })}
        message={t('customExercise.deleteMessage')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('common.cancel')}
        onClose={closeOverlay}
        onConfirm={deleteExercise}
      />
    </>
  );
}
