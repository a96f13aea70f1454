import ChartPie from 'lucide-react-native/icons/chart-pie';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/components/useSave';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreSelector } from '@/hooks/useStoreValue';
import { useTargetSummary } from '@/screens/me/targets/useTargetSummary';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';
import { SwitchRow } from '@/ui/SwitchRow';
import { HealthImportRow } from './HealthImportRow';
import { UnitsRow } from './UnitsRow';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { stores } = useApplication();
  const save = useSave();
  const targetSummary = useTargetSummary();
  const isAnalyticsEnabled = useStoreSelector('settings', settings => settings.analytics);
  return (
    <>
      <SectionHeader variant="label" title={t('me.preferences')} />
      <ListGroup separatorInset="icon">
        <UnitsRow />
        <ListRow
          icon={Target}
          title={t('volumeTargets.title')}
          value={targetSummary}
          onPress={() => navigation.navigate('VolumeTargets')}
        />
        <HealthImportRow />
        <SwitchRow
          icon={ChartPie}
          title={t('me.analytics')}
          value={isAnalyticsEnabled}
          onChange={analytics =>
            save(() => stores.settings.updateValue(settings => ({ ...settings, analytics })))
          }
        />
      </ListGroup>
    </>
  );
}
