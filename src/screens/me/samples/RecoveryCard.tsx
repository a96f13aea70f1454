import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HealthMetric } from '@/domain/healthSample';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useToday';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatDate } from '@/i18n/formatDates';
import { formatSample, toSampleQuantity } from '@/i18n/formatHealth';
import { Card } from '@/ui/Card';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { spacing, typography } from '@/ui/theme/tokens';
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
  const name = t(`samples.shortName.${metric}`);
  const date = latest && latest.date !== today && formatDate(latest.date, today, 'short');
  const value = latest ? formatSample(latest, unit) : t('samples.emptyTitle');
  return (
    <Touchable
      aria-label={[name, value, date].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('HealthSamples', { metric })}
      style={styles.tile}
    >
      {latest ? (
        <Stat align="center" {...toSampleQuantity(metric, latest.value, unit)} />
      ) : (
        <Text variant="headline" color="accentText" align="center" style={styles.addLabel}>
          {t('samples.addValue')}
        </Text>
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {name}
      </Text>
      {date ? (
        <Text variant="label" color="textSecondary" align="center">
          {date}
        </Text>
      ) : null}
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
  addLabel: { lineHeight: typography.title.lineHeight },
  tile: { flex: 1, paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
});
