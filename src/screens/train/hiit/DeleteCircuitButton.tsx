import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/components/useSave';
import { removeById } from '@/domain/collections';
import type { HiitCircuit } from '@/domain/hiitCircuit';
import { useApplication } from '@/hooks/useApplication';
import { IconButton } from '@/ui/IconButton';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';

type DeleteCircuitButtonProps = { circuit: HiitCircuit; onDeleted: () => void };

export function DeleteCircuitButton({
  circuit,
  onDeleted,
}: DeleteCircuitButtonProps): ReactElement {
  const { t } = useTranslation();
  const { stores } = useApplication();
  const save = useSave();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  function deleteCircuit(): void {
    if (save(() => stores.hiitCircuits.updateValue(circuits => removeById(circuits, circuit.id)))) {
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('hiit.deleteCircuit')}
        onPress={() => setIsPromptOpen(true)}
      />
      <ConfirmDialog
        visible={isPromptOpen}
        title={t('hiit.deleteTitle', { name: circuit.name })}
        message={t('hiit.deleteMessage')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('common.cancel')}
        onConfirm={deleteCircuit}
        onClose={() => setIsPromptOpen(false)}
      />
    </>
  );
}
