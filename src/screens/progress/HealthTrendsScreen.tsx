import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HEALTH_METRICS } from '@/domain/healthSample';
import type { ScreenProps } from '@/navigation/routes';
import { DetailScreen } from '@/ui/layout/DetailScreen';
import { HealthTrendCard } from './components/HealthTrendCard';

export function HealthTrendsScreen({ navigation }: ScreenProps<'HealthTrends'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen
      title={t('progress.health.title')}
      backLabel={t('common.back')}
      onBack={() => navigation.goBack()}
    >
      {HEALTH_METRICS.map(metric => (
        <HealthTrendCard key={metric} metric={metric} />
      ))}
    </DetailScreen>
  );
}
