import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HealthMetric } from '@/domain/healthSample';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useToday';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatDate } from '@/i18n/formatDates';
import { toSampleQuantity } from '@/i18n/formatHealth';
import { Card } from '@/ui/Card';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';
import { useSampleTrend } from './useSampleTrend';

const RECOVERY_METRICS = ['sleepHours', 'restingHr', 'hrv'] as const;

type MetricTileProps = { metric: HealthMetric };

function MetricTile({ metric }: MetricTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const latest = useSampleTrend(metric)?.latest;
  const unit = useWeightUnit();
  const today = useToday();
  return (
    <Touchable onPress={() => navigation.navigate('HealthSamples', { metric })} style={styles.tile}>
      <Stat
        align="center"
        {...(latest
          ? toSampleQuantity(metric, latest.value, unit)
          : { value: t('samples.noValue') })}
        caption={t(`samples.shortName.${metric}`)}
      />
      {latest && latest.date !== today && (
        <Text variant="label" color="textSecondary" align="center">
          {formatDate(latest.date, today, 'short')}
        </Text>
      )}
    </Touchable>
  );
}

/** The latest sleep and heart values. Each opens its entries. */
export function RecoveryCard(): ReactElement {
  return (
    <Card padding="none" style={styles.card}>
      {RECOVERY_METRICS.map(metric => (
        <MetricTile key={metric} metric={metric} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  tile: { flex: 1, paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
});
