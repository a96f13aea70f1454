import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useToday';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatSample, formatTrend } from '@/i18n/formatHealth';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Touchable } from '@/ui/Touchable';
import { TrendSummary } from './TrendSummary';
import { useSampleTrend } from './useSampleTrend';

const METRIC = 'bodyweight';

export function BodyweightCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const trend = useSampleTrend(METRIC);
  const unit = useWeightUnit();
  const today = useToday();
  const title = t('terms.healthMetric.bodyweight');
  const details = trend
    ? [formatSample(trend.latest, unit), formatTrend(trend, unit, today)]
    : [t('samples.emptyTitle')];
  return (
    <Card variant="inverse" gap="lg" style={styles.card}>
      <Touchable
        feedback="opacity"
        aria-label={[title, ...details].join(', ')}
        onPress={() => navigation.navigate('HealthSamples', { metric: METRIC })}
        style={styles.summary}
      >
        <TrendSummary metric={METRIC} title={title} emptyText={t('samples.firstWeighIn')} />
      </Touchable>
      <IconButton
        icon={Plus}
        variant="primary"
        label={t('samples.add.bodyweight')}
        onPress={() => navigation.navigate('SampleEditor', { metric: METRIC })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
