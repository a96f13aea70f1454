import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import FileInput from 'lucide-react-native/icons/file-input';
import Sheet from 'lucide-react-native/icons/sheet';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Application } from '@/application/application';
import { exportBackup, exportWorkoutCsv, isExportOverdue } from '@/application/backup/exportData';
import { toLocalDate } from '@/domain/calendar';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate } from '@/i18n/formatDates';
import { Banner } from '@/ui/Banner';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useToast } from '@/ui/overlays/useToast';
import { SectionHeader } from '@/ui/SectionHeader';
import { DeleteAllDialog } from './DeleteAllDialog';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const today = useToday();
  const history = useStoreValue('history');
  const lastExportTime = useStoreValue('lastExportTime');
  const [isExporting, setIsExporting] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  function startExport(exportFile: (application: Application) => Promise<void>): void {
    setIsExporting(true);
    exportFile(application)
      .catch(() => showToast({ message: t('data.exportFailed') }))
      .finally(() => setIsExporting(false));
  }

  const exportCaption =
    lastExportTime === null
      ? t('data.neverExported')
      : t('data.lastExport', { date: formatRelativeDate(toLocalDate(lastExportTime), today) });
  return (
    <>
      <SectionHeader variant="label" title={t('data.sectionTitle')} />
      {isExportOverdue(history, lastExportTime, today) && (
        <Banner variant="info" message={t('data.exportReminder')} />
      )}
      <ListGroup separatorInset="icon">
        <ListRow
          icon={Download}
          title={t('data.exportJson')}
          subtitle={exportCaption}
          disabled={isExporting}
          onPress={() => startExport(exportBackup)}
        />
        <ListRow
          icon={Sheet}
          title={t('data.exportCsv')}
          subtitle={t('data.exportCsvCaption')}
          disabled={isExporting}
          onPress={() => startExport(exportWorkoutCsv)}
        />
        <ListRow
          icon={FileInput}
          title={t('csvImport.title')}
          subtitle={t('csvImport.caption')}
          onPress={() => navigation.navigate('ImportWorkouts')}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t('data.restore.title')}
          onPress={() => navigation.navigate('RestoreBackup')}
        />
        <ListRow
          icon={Trash}
          title={t('data.deleteAll.title')}
          onPress={() => setIsDeleting(true)}
        />
      </ListGroup>
      {isDeleting && <DeleteAllDialog onClose={() => setIsDeleting(false)} />}
    </>
  );
}
