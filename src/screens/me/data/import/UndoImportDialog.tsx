import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { undoImport } from '@/application/import/undoImport';
import { useSave } from '@/components/useSave';
import type { ImportBatch } from '@/domain/importBatch';
import { useApplication } from '@/hooks/useApplication';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { useToast } from '@/ui/overlays/useToast';

type UndoImportDialogProps = { batch: ImportBatch; onClose: () => void; onUndone?: () => void };

export function UndoImportDialog({
  batch,
  onClose,
  onUndone,
}: UndoImportDialogProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const save = useSave();
  const { showToast } = useToast();

  function confirmUndo(): void {
    if (save(() => undoImport(application, batch))) {
      showToast({ message: t('csvImport.undone') });
      onUndone?.();
    }
  }

  return (
    <ConfirmDialog
      visible
      title={t('csvImport.undoTitle')}
      message={t('csvImport.undoMessage', { count: batch.workoutCount })}
      confirmLabel={t('csvImport.undoConfirm')}
      cancelLabel={t('common.cancel')}
      onClose={onClose}
      onConfirm={confirmUndo}
    />
  );
}
