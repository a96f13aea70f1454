import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import type { ScreenBodyProps } from '@/ui/layout/Screen';

/** The frame of every step of the import. */
export function ImportPage(props: ScreenBodyProps): ReactElement {
  const { t } = useTranslation();
  return <DetailScreen title={t('csvImport.title')} {...props} />;
}
