import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/ui/layout/TabScreen';

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.Log')}>{null}</TabScreen>;
}
