import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import { HEALTH_METRICS } from '@/domain/healthSample';
import { HealthTrendCard } from './components/HealthTrendCard';

export function HealthTrendsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('progress.health.title')}>
      {HEALTH_METRICS.map(metric => (
        <HealthTrendCard key={metric} metric={metric} />
      ))}
    </DetailScreen>
  );
}
