import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChartEmptyState } from '@/components/charts/ChartEmptyState';
import { TrendChart, type TrendChartProps } from '@/components/charts/TrendChart';
import type { LocalDate } from '@/domain/calendar';
import { getTrendStart, type DatedValue, type TrendRange } from '@/domain/timeSeries';
import { useToday } from '@/hooks/useToday';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { size, spacing } from '@/ui/theme/tokens';
import { RangeChip } from './RangeChip';

type TrendCardProps = Omit<TrendChartProps, 'points'> & {
  heading: ReactNode;
  /** Returns the points from `firstDate` on, or of all time. Its identity keys the query. */
  readPoints: (firstDate?: LocalDate) => readonly DatedValue[];
  footer?: ReactNode;
};

/** A chart with its range selector. With no point in any range, `emptyState` replaces it and `footer`. */
export function TrendCard({
  heading,
  readPoints,
  emptyState,
  footer,
  ...chartProps
}: TrendCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [range, setRange] = useState<TrendRange>('quarter');
  const { points, hasAnyPoint } = useMemo(() => {
    const rangePoints = readPoints(getTrendStart(range, today));
    return { points: rangePoints, hasAnyPoint: rangePoints.length > 0 || readPoints().length > 0 };
  }, [readPoints, range, today]);
  return (
    <Card gap="sm">
      <Row style={styles.header}>
        <Stack flex={1}>{heading}</Stack>
        {hasAnyPoint && <RangeChip range={range} onChange={setRange} />}
      </Row>
      <TrendChart
        {...chartProps}
        points={points}
        emptyState={
          hasAnyPoint ? (
            <ChartEmptyState
              message={t('progress.range.empty')}
              action={{ label: t('progress.range.showAll'), onPress: () => setRange('all') }}
            />
          ) : (
            emptyState
          )
        }
      />
      {hasAnyPoint && footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.minTouchTarget, marginTop: -spacing.sm, marginBottom: -spacing.xs },
});
