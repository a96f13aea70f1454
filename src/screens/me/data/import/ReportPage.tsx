import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '@/application/import/importPreview';
import type { ImportReport } from '@/application/import/runImport';
import { Banner } from '@/ui/Banner';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { FileSummary } from './FileSummary';
import { ImportPage } from './ImportPage';
import { LineList } from './LineList';
import { SkippedRows } from './SkippedRows';
import { UndoImportDialog } from './UndoImportDialog';

type ReportPageProps = {
  preview: ImportPreview;
  report: ImportReport;
  onUndone: () => void;
  onDone: () => void;
};

export function ReportPage({ preview, report, onUndone, onDone }: ReportPageProps): ReactElement {
  const { t } = useTranslation();
  const [isUndoing, setIsUndoing] = useState(false);
  const { batch, adjustments } = report;
  const customCount = batch.customExerciseIds.length;
  return (
    <ImportPage
      footer={
        <ButtonRow
          buttons={[
            { label: t('common.undo'), variant: 'secondary', onPress: () => setIsUndoing(true) },
            { label: t('csvImport.openLog'), onPress: onDone },
          ]}
        />
      }
    >
      <FileSummary
        preview={preview}
        icon={CircleCheck}
        title={t('csvImport.importedFromApp', { sourceApp: batch.sourceApp })}
      />
      {customCount > 0 && (
        <Banner variant="info" message={t('csvImport.customExercises', { count: customCount })} />
      )}
      <SkippedRows problems={preview.skippedRows} />
      <LineList
        title={t('csvImport.adjustments', { count: adjustments.length })}
        items={adjustments}
        formatItem={adjustment => t('csvImport.adjustmentLine', adjustment)}
      />
      {isUndoing && (
        <UndoImportDialog batch={batch} onClose={() => setIsUndoing(false)} onUndone={onUndone} />
      )}
    </ImportPage>
  );
}
