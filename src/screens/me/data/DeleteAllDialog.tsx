import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAllData } from '@/application/deleteAllData';
import { useSave } from '@/components/useSave';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { TextField } from '@/ui/inputs/TextField';
import { Dialog } from '@/ui/overlays/Dialog';
import { useToast } from '@/ui/overlays/useToast';

type DeleteAllDialogProps = { onClose: () => void };

export function DeleteAllDialog({ onClose }: DeleteAllDialogProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const navigation = useAppNavigation();
  const save = useSave();
  const { showToast } = useToast();
  const [text, setText] = useState('');

  function confirmDeletion(): void {
    onClose();
    if (save(() => deleteAllData(application))) {
      // New tabs hold no selection or scroll position from the deleted data.
      navigation.reset({ routes: [{ name: 'Tabs' }] });
      showToast({ message: t('data.deleteAll.done') });
    }
  }

  return (
    <Dialog
      visible
      title={t('data.deleteAll.title')}
      message={t('data.deleteAll.message')}
      onClose={onClose}
      buttons={[
        { label: t('common.cancel'), onPress: onClose },
        {
          label: t('common.delete'),
          disabled: text.trim() !== t('data.deleteAll.keyword'),
          dismissesFirst: true,
          onPress: confirmDeletion,
        },
      ]}
    >
      <TextField
        label={t('data.deleteAll.fieldLabel')}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Dialog>
  );
}
