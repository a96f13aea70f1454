import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { TextField } from '@/ui/inputs/TextField';
import { Dialog } from '@/ui/overlays/Dialog';

const MAX_LENGTHS = { name: MAX_NAME_LENGTH, note: 1000 };

type TextDialogProps = {
  title: string;
  message?: string;
  label: string;
  initialText: string;
  /** A name is one line and cannot be empty. */
  kind: keyof typeof MAX_LENGTHS;
  /** Returning false keeps the dialog open, for a write that failed. */
  onSave: (text: string) => boolean | void;
  onClose: () => void;
};

/** Visible while mounted. Only Cancel drops the text: the scrim and the back button save it. */
export function TextDialog({
  title,
  message,
  label,
  initialText,
  kind,
  onSave,
  onClose,
}: TextDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const isValid = kind === 'note' || text.trim() !== '';

  function saveAndClose(): void {
    if (!isValid || onSave(text.trim()) !== false) {
      onClose();
    }
  }

  return (
    <Dialog
      visible
      title={title}
      message={message}
      onClose={saveAndClose}
      buttons={[
        { label: t('common.cancel'), onPress: onClose },
        { label: t('common.save'), onPress: saveAndClose, disabled: !isValid },
      ]}
    >
      <TextField
        autoFocus
        label={label}
        value={text}
        maxLength={MAX_LENGTHS[kind]}
        multiline={kind === 'note'}
        onChangeText={setText}
      />
    </Dialog>
  );
}
