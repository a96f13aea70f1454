import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/ui/layout/TabScreen';
import { DataSection } from './data/DataSection';
import { InjuriesSection } from './injuries/InjuriesSection';
import { PreferencesSection } from './preferences/PreferencesSection';
import { AboutSection } from './privacy/AboutSection';
import { BodyweightCard } from './samples/BodyweightCard';
import { RecoveryCard } from './samples/RecoveryCard';

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.Me')} caption={t('me.caption')}>
      <BodyweightCard />
      <RecoveryCard />
      <InjuriesSection />
      <PreferencesSection />
      <DataSection />
      <AboutSection />
    </TabScreen>
  );
}
