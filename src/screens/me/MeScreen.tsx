import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/ui/layout/TabScreen';
import { InjuriesSection } from './injuries/InjuriesSection';
import { PreferencesSection } from './preferences/PreferencesSection';

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.Me')} caption={t('me.caption')}>
      <InjuriesSection />
      <PreferencesSection />
    </TabScreen>
  );
}
