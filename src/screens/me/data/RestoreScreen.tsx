import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  readBackupFile,
  restoreBackup,
  selectMissingRecords,
} from '@/application/backup/restoreBackup';
import { DetailScreen } from '@/components/DetailScreen';
import { useSave } from '@/components/useSave';
import type { Backup } from '@/data/backup/backup';
import { useApplication } from '@/hooks/useApplication';
import type { ScreenProps } from '@/navigation/routes';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { useToast } from '@/ui/overlays/useToast';
import { BackupPreview } from './BackupPreview';
import { FileChoice } from './FileChoice';
import { useFileReading } from './useFileReading';

export function RestoreScreen({ navigation }: ScreenProps<'RestoreBackup'>): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const save = useSave();
  const { showToast } = useToast();
  const reading = useFileReading(async file =>
    selectMissingRecords(application, await readBackupFile(file)),
  );
  const [isRestoring, setIsRestoring] = useState(false);
  const backup = reading.content;

  function applyBackup(confirmedBackup: Backup): void {
    if (save(() => restoreBackup(application, confirmedBackup))) {
      navigation.popTo('Tabs', { screen: 'Log' });
      showToast({ message: t('data.restore.done') });
    }
    setIsRestoring(false);
  }

  const footer = backup && (
    <ButtonRow
      buttons={[
        { label: t('common.cancel'), variant: 'secondary', onPress: reading.forgetFile },
        {
          label: t(isRestoring ? 'data.restore.restoring' : 'data.restore.confirm'),
          disabled: isRestoring,
          onPress() {
            setIsRestoring(true);
            // The transaction blocks rendering, so the button shows its state first.
            setTimeout(() => applyBackup(backup));
          },
        },
      ]}
    />
  );
  return (
    <DetailScreen title={t('data.restore.title')} footer={footer}>
      {backup ? (
        <BackupPreview backup={backup} />
      ) : (
        <FileChoice
          reading={reading}
          icon={ArchiveRestore}
          title={t('data.restore.introTitle')}
          message={t('data.restore.introMessage')}
        />
      )}
    </DetailScreen>
  );
}
