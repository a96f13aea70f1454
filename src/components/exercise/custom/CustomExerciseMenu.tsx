import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '@/domain/exercise';
import { ActionSheet, type SheetAction } from '@/ui/overlays/ActionSheet';
import { CustomExerciseModal } from './CustomExerciseModal';
import { useArchiving } from './useArchiving';

type CustomExerciseMenuProps = {
  /** The menu is visible while it is set. */
  exercise: Exercise | undefined;
  extraActions?: readonly SheetAction[];
  onClose: () => void;
};

/** Edits or archives. Both are safe in a picker, whose opener may hold the exercise unsaved. */
export function CustomExerciseMenu({
  exercise,
  extraActions = [],
  onClose,
}: CustomExerciseMenuProps): ReactElement {
  const { t } = useTranslation();
  const { archiveExercise } = useArchiving();
  const [editedExercise, setEditedExercise] = useState<Exercise>();
  const editAction = {
    label: t('customExercise.edit'),
    icon: Pencil,
    onPress: () => setEditedExercise(exercise),
  };
  const archiveAction = {
    label: t('customExercise.archive'),
    description: t('customExercise.archiveDescription'),
    icon: Archive,
    onPress: () => exercise && archiveExercise(exercise),
  };

  return (
    <>
      <ActionSheet
        visible={exercise !== undefined}
        title={exercise?.name ?? ''}
        cancelLabel={t('common.cancel')}
        actions={[editAction, ...(exercise?.isArchived ? [] : [archiveAction]), ...extraActions]}
        onClose={onClose}
      />
      {editedExercise && (
        <CustomExerciseModal
          title={t('customExercise.edit')}
          exercise={editedExercise}
          onClose={() => setEditedExercise(undefined)}
        />
      )}
    </>
  );
}
