import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createCatalogDuplicateFinder, saveCustomExercise } from '@/application/customExercises';
import { DiscardChangesDialog } from '@/components/DiscardChangesDialog';
import { useSave } from '@/components/useSave';
import {
  applyDraft,
  findMissingField,
  toCustomExerciseDraft,
  type CustomExerciseDraft,
} from '@/domain/customExercise';
import type { Exercise } from '@/domain/exercise';
import { useApplication } from '@/hooks/useApplication';
import { useStoreSelector } from '@/hooks/useStoreValue';
import { Button } from '@/ui/Button';
import { ModalScreen } from '@/ui/layout/ModalScreen';
import { PageModal } from '@/ui/overlays/PageModal';
import { Text } from '@/ui/Text';
import { CustomExerciseFields } from './CustomExerciseFields';

type CustomExerciseModalProps = {
  title: string;
  /** The initial values. It need not be stored yet. */
  exercise: Exercise;
  onClose: () => void;
  /** Called after `onClose`, with the stored exercise. */
  onSave?: (exercise: Exercise) => void;
};

/** The form of a custom exercise. It is visible while it is mounted. */
export function CustomExerciseModal({
  title,
  exercise,
  onClose,
  onSave,
}: CustomExerciseModalProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const save = useSave();
  const hasHistory = useStoreSelector('history', history =>
    history.listLoggedExerciseIds().includes(exercise.id),
  );
  const findDuplicate = useMemo(
    () => createCatalogDuplicateFinder(application, exercise.id),
    [application, exercise.id],
  );
  const { control, formState } = useForm({ defaultValues: toCustomExerciseDraft(exercise) });
  const draft = useWatch({ control, compute: (values: CustomExerciseDraft) => values });
  const { isDirty } = formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = () => (isDirty ? setIsConfirmingDiscard(true) : onClose());

  const duplicate = findDuplicate(draft.name);
  const duplicateKey = duplicate?.isArchived ? 'duplicateArchivedName' : 'duplicateName';
  const missingField = findMissingField(draft);
  const missingHint = missingField && t(`customExercise.missing.${missingField}`);
  const hint = duplicate ? t('customExercise.duplicateHint') : missingHint;

  function saveExercise() {
    const editedExercise = applyDraft(exercise, draft);
    if (save(() => saveCustomExercise(application, editedExercise))) {
      onClose();
      onSave?.(editedExercise);
    }
  }

  return (
    <PageModal visible onClose={requestClose}>
      <ModalScreen
        title={title}
        closeLabel={t('common.close')}
        onClose={requestClose}
        footer={
          <>
            {hint ? (
              <Text variant="caption" color="textSecondary" align="center">
                {hint}
              </Text>
            ) : null}
            <Button label={t('common.save')} disabled={hint !== undefined} onPress={saveExercise} />
          </>
        }
      >
        <CustomExerciseFields
          control={control}
          nameError={duplicate && t(`customExercise.${duplicateKey}`, { name: duplicate.name })}
          hasHistory={hasHistory}
        />
      </ModalScreen>
      <DiscardChangesDialog
        visible={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={onClose}
      />
    </PageModal>
  );
}
