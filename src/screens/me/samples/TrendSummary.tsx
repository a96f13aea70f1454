import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { HealthMetric } from '@/domain/healthSample';
import { useToday } from '@/hooks/useToday';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { formatDate } from '@/i18n/formatDates';
import { formatTrend, toSampleQuantity } from '@/i18n/formatHealth';
import { joinDetails } from '@/i18n/formatTraining';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { Sparkline } from './Sparkline';
import { useSampleTrend } from './useSampleTrend';

type TrendSummaryProps = { metric: HealthMetric; title: string; emptyText?: string };

/** The latest value of `metric` and its recent change, for an inverse card. */
export function TrendSummary({ metric, title, emptyText }: TrendSummaryProps): ReactElement {
  const trend = useSampleTrend(metric);
  const unit = useWeightUnit();
  const today = useToday();
  const hasChange = trend !== undefined && trend.dayCount > 0;
  const isOutdated = hasChange && trend.latest.date !== today;
  return (
    <Stack gap="xxs">
      <Text variant="label" color="textInverseSecondary" uppercase>
        {joinDetails([title, isOutdated && formatDate(trend.latest.date, today, 'short')])}
      </Text>
      {trend ? (
        <Row gap="lg">
          <Stat
            size="large"
            onInverse
            {...toSampleQuantity(metric, trend.latest.value, unit)}
            caption={formatTrend(trend, unit, today)}
            style={styles.stat}
          />
          {hasChange && <Sparkline trend={trend} />}
        </Row>
      ) : (
        <Text variant="title" color="textInverse">
          {emptyText}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ stat: { flexShrink: 1 } });
