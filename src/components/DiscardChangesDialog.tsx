import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';

type DiscardChangesDialogProps = { visible: boolean; onClose: () => void; onConfirm: () => void };

export function DiscardChangesDialog(props: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      {...props}
    />
  );
}
