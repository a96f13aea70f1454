import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { findExtremes, type DatedValue } from '@/domain/timeSeries';
import { convertFromKilograms, type WeightUnit } from '@/domain/units';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/i18n/formatDates';
import { formatQuantity, type Quantity } from '@/i18n/formatNumbers';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { layout as pageLayout } from '@/ui/theme/tokens';
import { computeChartLayout } from './chartLayout';
import { ChartSurface } from './ChartSurface';

const HORIZONTAL_INSET = 2 * (pageLayout.screenPadding + pageLayout.cardPadding);
/** Below this chart width, in points of unscaled text, the date and the change take a line each. */
const ONE_LINE_MIN_WIDTH = 280;

export type TrendChartProps = {
  /** What the values are, such as `Estimated 1RM`. */
  label: string;
  /** Oldest first. */
  points: readonly DatedValue[];
  toQuantity: (value: number) => Quantity;
  /** Set it when the values are kilograms, to give the axis this unit. */
  weightUnit?: WeightUnit;
  /** Shown when `points` is empty. */
  emptyState: ReactElement;
};

/** A value readout above a line chart, as wide as the content of a full-width card. */
export function TrendChart({
  label,
  points,
  toQuantity,
  weightUnit,
  emptyState,
}: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth - HORIZONTAL_INSET;
  const CaptionLayout = width / fontScale < ONE_LINE_MIN_WIDTH ? Stack : Row;
  const [selection, setSelection] = useState<DatedValue>();
  const layout = useMemo(() => {
    const axisPoints = points.map(({ date, value }) => ({
      date,
      value: weightUnit ? convertFromKilograms(value, weightUnit) : value,
    }));
    return points.length > 0 ? computeChartLayout(axisPoints, today, width) : undefined;
  }, [points, weightUnit, today, width]);

  const [firstPoint] = points;
  // The selection is compared by identity, so it ends when `points` is replaced.
  const selectedIndex = points.findIndex(point => point === selection);
  const markedPoint = points.at(selectedIndex);
  if (!layout || !firstPoint || !markedPoint) {
    return emptyState;
  }

  const formatValue = (value: number) => formatQuantity(toQuantity(value));
  const formatPoint = ({ date, value }: DatedValue) =>
    t('charts.point', { value: formatValue(value), date: formatDate(date, today, 'short') });

  function formatChange(start: DatedValue, end: DatedValue): string {
    const change = end.value - start.value;
    const date = formatDate(start.date, today, 'short');
    const amount = formatValue(Math.abs(change));
    if (amount === formatValue(0)) {
      return t('charts.unchanged', { date });
    }
    return t(change > 0 ? 'charts.increase' : 'charts.decrease', { amount, date });
  }

  const { low, high } = findExtremes(points);
  const summary =
    points.length > 1
      ? t('charts.summary', {
          label,
          first: formatPoint(firstPoint),
          last: formatPoint(points.at(-1) ?? firstPoint),
          high: formatPoint(high),
          low: formatPoint(low),
        })
      : t('charts.singlePointSummary', { label, point: formatPoint(firstPoint) });

  return (
    <Stack gap="xs">
      <Stack accessible gap="none">
        <Stat {...toQuantity(markedPoint.value)} size="large" />
        <CaptionLayout gap="xxs" justify="space-between">
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatDate(markedPoint.date, today)}
          </Text>
          {/* The blank keeps its line, so that the chart does not move under a drag. */}
          <Text variant="captionStrong" color="accentText" numberOfLines={1}>
            {markedPoint === firstPoint ? '\u00A0' : formatChange(firstPoint, markedPoint)}
          </Text>
        </CaptionLayout>
      </Stack>
      <ChartSurface
        layout={layout}
        selectedIndex={selectedIndex >= 0 ? selectedIndex : undefined}
        onSelect={index => setSelection(index === undefined ? undefined : points[index])}
        summary={summary}
        readout={formatPoint(markedPoint)}
      />
      {points.length === 1 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('charts.singlePoint')}
        </Text>
      )}
    </Stack>
  );
}
