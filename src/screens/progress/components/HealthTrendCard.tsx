import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readHealthTrend } from '@/application/progress';
import { ChartEmptyState } from '@/components/charts/ChartEmptyState';
import type { LocalDate } from '@/domain/calendar';
import type { HealthMetric } from '@/domain/healthSample';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { toSampleQuantity } from '@/i18n/formatHealth';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { Text } from '@/ui/Text';
import { TrendCard } from './TrendCard';

type HealthTrendCardProps = { metric: HealthMetric };

export function HealthTrendCard({ metric }: HealthTrendCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const healthSamples = useStoreValue('healthSamples');
  const unit = useWeightUnit();
  const readPoints = useCallback(
    (firstDate?: LocalDate) => readHealthTrend(healthSamples, metric, firstDate),
    [healthSamples, metric],
  );
  const label = t(`terms.healthMetric.${metric}`);
  const addButton = {
    label: t('progress.health.add'),
    'aria-label': t(`samples.add.${metric}`),
    onPress: () => navigation.navigate('SampleEditor', { metric }),
  };
  return (
    <TrendCard
      heading={
        <Text role="heading" variant="headline">
          {label}
        </Text>
      }
      label={label}
      readPoints={readPoints}
      toQuantity={value => toSampleQuantity(metric, value, unit)}
      weightUnit={metric === 'bodyweight' ? unit : undefined}
      emptyState={<ChartEmptyState message={t('progress.health.empty')} action={addButton} />}
      footer={
        <ButtonRow
          buttons={[
            {
              label: t('progress.health.entries'),
              'aria-label': t('progress.health.entriesLabel', { metric: label }),
              variant: 'subtle',
              size: 'small',
              onPress: () => navigation.navigate('HealthSamples', { metric }),
            },
            { ...addButton, variant: 'subtle', size: 'small' },
          ]}
        />
      }
    />
  );
}
