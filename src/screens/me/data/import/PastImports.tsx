import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toLocalDate } from '@/domain/calendar';
import type { ImportBatch } from '@/domain/importBatch';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate } from '@/i18n/formatDates';
import { joinDetails } from '@/i18n/formatTraining';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';
import { UndoImportDialog } from './UndoImportDialog';

export function PastImports(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const batches = useStoreValue('importBatches');
  const [batchToUndo, setBatchToUndo] = useState<ImportBatch>();
  if (batches.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader variant="label" title={t('csvImport.pastImports')} />
      <ListGroup>
        {[...batches].reverse().map(batch => {
          const { id, sourceApp, workoutCount } = batch;
          const date = formatRelativeDate(toLocalDate(batch.importedAt), today);
          return (
            <ListRow
              key={id}
              title={sourceApp}
              subtitle={joinDetails([t('common.workoutCount', { count: workoutCount }), date])}
              action={
                <Button
                  label={t('common.undo')}
                  aria-label={t('csvImport.undoLabel', { sourceApp, date })}
                  variant="subtle"
                  size="small"
                  onPress={() => setBatchToUndo(batch)}
                />
              }
            />
          );
        })}
      </ListGroup>
      {batchToUndo && (
        <UndoImportDialog batch={batchToUndo} onClose={() => setBatchToUndo(undefined)} />
      )}
    </>
  );
}
