import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { DetailScreen } from '@/ui/layout/DetailScreen';
import type { ScreenBodyProps } from '@/ui/layout/Screen';

/** The frame of every step of the import. */
export function ImportPage(props: ScreenBodyProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <DetailScreen
      title={t('csvImport.title')}
      backLabel={t('common.back')}
      onBack={navigation.goBack}
      {...props}
    />
  );
}
