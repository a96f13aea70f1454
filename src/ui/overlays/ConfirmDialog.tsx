import type { ReactElement } from 'react';
import { Dialog } from './Dialog';
import type { OverlayProps } from './ModalCard';

type ConfirmDialogProps = OverlayProps & {
  confirmLabel: string;
  cancelLabel: string;
  /** Called after `onClose`, once the dialog has left the screen, so it may navigate. */
  onConfirm: () => void;
};

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...overlayProps
}: ConfirmDialogProps): ReactElement {
  function handleConfirm() {
    overlayProps.onClose();
    onConfirm();
  }

  return (
    <Dialog
      {...overlayProps}
      buttons={[
        { label: cancelLabel, onPress: overlayProps.onClose },
        { label: confirmLabel, onPress: handleConfirm, dismissesFirst: true },
      ]}
    />
  );
}
