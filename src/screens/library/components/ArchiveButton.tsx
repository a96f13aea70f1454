import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArchiving } from '@/components/exercise/custom/useArchiving';
import { compareExerciseNames } from '@/domain/ranking';
import { useStoreValue } from '@/hooks/useStoreValue';
import { IconButton } from '@/ui/IconButton';
import { ActionSheet } from '@/ui/overlays/ActionSheet';

/** Offers the archived exercises for restoring. Renders nothing when there are none. */
export function ArchiveButton(): ReactElement | null {
  const { t } = useTranslation();
  const { restoreExercise } = useArchiving();
  const [isOpen, setIsOpen] = useState(false);
  const exercises = useStoreValue('customExercises').filter(exercise => exercise.isArchived);
  if (exercises.length === 0) return null;

  return (
    <>
      <IconButton
        icon={Archive}
        label={t('customExercise.archiveList')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('customExercise.archiveList')}
        message={t('customExercise.archiveListMessage')}
        cancelLabel={t('common.cancel')}
        actions={exercises.sort(compareExerciseNames).map(exercise => ({
          label: exercise.name,
          icon: ArchiveRestore,
          onPress: () => restoreExercise(exercise),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
