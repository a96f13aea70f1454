import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RowProblem } from '@/domain/fileProblem';
import { formatRowProblem } from '@/i18n/formatFileProblem';
import { LineList } from './LineList';

type SkippedRowsProps = { problems: readonly RowProblem[] };

export function SkippedRows({ problems }: SkippedRowsProps): ReactElement {
  const { t } = useTranslation();
  const title = t('csvImport.skippedRows', { count: problems.length });
  return <LineList title={title} items={problems} formatItem={formatRowProblem} />;
}
