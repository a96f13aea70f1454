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

type Trend = { range: TrendRange; points: readonly DatedValue[]; hasAnyPoint: boolean };

/** With no `chosenRange`, shows three months, or all time when those are empty. */
function readTrend(
  readPoints: TrendCardProps['readPoints'],
  chosenRange: TrendRange | undefined,
  today: LocalDate,
): Trend {
  const range = chosenRange ?? 'quarter';
  const points = readPoints(getTrendStart(range, today));
  if (points.length > 0) {
    return { range, points, hasAnyPoint: true };
  }
  const allPoints = readPoints();
  const hasAnyPoint = allPoints.length > 0;
  return chosenRange
    ? { range, points, hasAnyPoint }
    : { range: 'all', points: allPoints, hasAnyPoint };
}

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
  const [chosenRange, setRange] = useState<TrendRange>();
  const { range, points, hasAnyPoint } = useMemo(
    () => readTrend(readPoints, chosenRange, today),
    [readPoints, chosenRange, today],
  );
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
