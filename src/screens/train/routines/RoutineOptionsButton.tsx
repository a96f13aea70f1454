import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/IconButton';
import { ActionSheet } from '@/ui/overlays/ActionSheet';

type RoutineOptionsButtonProps = { name: string; onDuplicate: () => void; onDelete: () => void };

export function RoutineOptionsButton({
  name,
  onDuplicate,
  onDelete,
}: RoutineOptionsButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('train.routine.options')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={name}
        actions={[
          { label: t('train.routine.duplicate'), icon: Copy, onPress: onDuplicate },
          { label: t('common.delete'), icon: Trash, onPress: onDelete },
        ]}
        cancelLabel={t('common.cancel')}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
