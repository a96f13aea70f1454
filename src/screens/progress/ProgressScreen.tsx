import Calculator from 'lucide-react-native/icons/calculator';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countRecordsInRange } from '@/application/progress';
import { getWeekRange } from '@/domain/calendar';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { IconButton } from '@/ui/IconButton';
import { TabScreen } from '@/ui/layout/TabScreen';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { StrengthCard } from './components/StrengthCard';
import { WeakPointsSection } from './components/WeakPointsSection';
import { WeeklyVolumeCard } from './components/WeeklyVolumeCard';

function useRecordCaption(): string {
  const { t } = useTranslation();
  const history = useFocusedStoreValue('history');
  const today = useToday();
  return useMemo(() => {
    const todayCount = countRecordsInRange(history, { first: today, last: today });
    if (todayCount > 0) {
      return t('progress.recordsToday', { count: todayCount });
    }
    const count = countRecordsInRange(history, getWeekRange(today));
    return count > 0 ? t('progress.recordsThisWeek', { count }) : t('progress.caption');
  }, [history, today, t]);
}

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const caption = useRecordCaption();
  return (
    <TabScreen
      title={t('tabs.Progress')}
      caption={caption}
      actions={
        <>
          <IconButton
            icon={Trophy}
            label={t('progress.records.title')}
            onPress={() => navigation.navigate('Records')}
          />
          <IconButton
            icon={HeartPulse}
            label={t('progress.health.title')}
            onPress={() => navigation.navigate('HealthTrends')}
          />
        </>
      }
    >
      <StrengthCard />
      <WeeklyVolumeCard />
      <WeakPointsSection />
      <ListGroup separatorInset="icon">
        <ListRow
          icon={Trophy}
          title={t('progress.records.rowTitle')}
          subtitle={t('progress.records.description')}
          onPress={() => navigation.navigate('Records')}
        />
        <ListRow
          icon={HeartPulse}
          title={t('progress.health.rowTitle')}
          subtitle={t('progress.health.description')}
          onPress={() => navigation.navigate('HealthTrends')}
        />
        <ListRow
          icon={Calculator}
          title={t('progress.calculations.title')}
          subtitle={t('progress.calculations.description')}
          onPress={() => navigation.navigate('Calculations')}
        />
      </ListGroup>
    </TabScreen>
  );
}
