import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/components/useSave';
import type { FinishedWorkout } from '@/domain/workout';
import { useStoreValue } from '@/hooks/useStoreValue';
import { TextField } from '@/ui/inputs/TextField';
import { Dialog } from '@/ui/overlays/Dialog';

type NoteDialogProps = { workout: FinishedWorkout; visible: boolean; onClose: () => void };

/** Only Cancel discards the typed text. It is kept when the dialog is dismissed in another way. */
export function NoteDialog({ workout, visible, onClose }: NoteDialogProps): ReactElement {
  const { t } = useTranslation();
  const history = useStoreValue('history');
  const save = useSave();
  const [note, setNote] = useState(workout.note);
  const [error, setError] = useState<string>();

  function saveNote(): void {
    const isSaved = save(() => history.saveWorkouts([{ ...workout, note: note.trim() }]));
    // The dialog covers the toast that reports a failed write.
    setError(isSaved ? undefined : t('common.saveFailed'));
    if (isSaved) {
      onClose();
    }
  }

  function discardNote(): void {
    setNote(workout.note);
    setError(undefined);
    onClose();
  }

  return (
    <Dialog
      visible={visible}
      title={t('log.summary.noteTitle')}
      onClose={onClose}
      buttons={[
        { label: t('common.cancel'), onPress: discardNote },
        { label: t('common.save'), onPress: saveNote },
      ]}
    >
      <TextField
        label={t('log.summary.note')}
        value={note}
        onChangeText={setNote}
        error={error}
        multiline
        autoFocus
      />
    </Dialog>
  );
}
