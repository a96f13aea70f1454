import FileInput from 'lucide-react-native/icons/file-input';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportReport } from '@/application/import/runImport';
import { useApplication } from '@/hooks/useApplication';
import type { ScreenProps } from '@/navigation/routes';
import { FileChoice } from '@/screens/me/data/FileChoice';
import { useFileReading } from '@/screens/me/data/useFileReading';
import { ImportPage } from './ImportPage';
import { PastImports } from './PastImports';
import { PreviewPage } from './PreviewPage';
import { ReportPage } from './ReportPage';

export function ImportScreen({ navigation }: ScreenProps<'ImportWorkouts'>): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const reading = useFileReading(async file => {
    // The CSV parser and the date locales load only here.
    const { previewImport } = await import('@/application/import/importPreview');
    return previewImport(application, file);
  });
  const [report, setReport] = useState<ImportReport>();
  const preview = reading.content;

  if (preview && report) {
    return (
      <ReportPage
        preview={preview}
        report={report}
        onUndone={navigation.goBack}
        onDone={() => navigation.popTo('Tabs', { screen: 'Log' })}
      />
    );
  }
  if (preview) {
    return <PreviewPage preview={preview} onCancel={reading.forgetFile} onImported={setReport} />;
  }
  return (
    <ImportPage>
      <FileChoice
        reading={reading}
        icon={FileInput}
        title={t('csvImport.introTitle')}
        message={t('csvImport.introMessage')}
      />
      {!reading.isReading && <PastImports />}
    </ImportPage>
  );
}
