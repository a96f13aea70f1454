import { memo, type ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';
import { VictoryArea, VictoryAxis, VictoryScatter } from 'victory-native';
import { addCalendarDays } from '@/domain/calendar';
import { formatDate } from '@/i18n/formatDates';
import { formatNumber } from '@/i18n/formatNumbers';
import { formatMonth } from '@/i18n/formatPeriods';
import { i18n } from '@/i18n/i18n';
import { typography } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { CHART_HEIGHT, CHART_PADDING, type ChartLayout } from './chartLayout';

/** More markers than this would merge into the line. */
const MAX_MARKER_COUNT = 32;
/** On a longer axis, ticks name the month and year instead of the day. */
const MAX_DAY_TICK_SPAN = 200;
/** Five digits do not fit beside the plot. */
const MIN_ABBREVIATED_VALUE = 10_000;

type TrendPlotProps = { layout: ChartLayout };

function formatDateTick({ firstDate, daySpan }: ChartLayout, dayIndex: number): string {
  const date = addCalendarDays(firstDate, dayIndex);
  return daySpan > MAX_DAY_TICK_SPAN ? formatMonth(date, 'short') : formatDate(date, date, 'short');
}

function formatValueTick({ valueRange }: ChartLayout, value: number): string {
  return valueRange.max >= MIN_ABBREVIATED_VALUE && value > 0
    ? i18n.t('charts.thousands', { value: value / 1000 })
    : formatNumber(value);
}

function Plot({ layout }: TrendPlotProps): ReactElement {
  const { colors } = useTheme();
  const { width, points, daySpan, dateTicks, valueRange, valueTicks } = layout;
  const sharedProps = {
    width,
    height: CHART_HEIGHT,
    padding: CHART_PADDING,
    domain: {
      x: [0, daySpan] as [number, number],
      y: [valueRange.min, valueRange.max] as [number, number],
    },
    standalone: false,
  };
  const tickLabels = {
    fill: colors.textSecondary,
    fontFamily: typography.label.fontFamily,
    fontSize: typography.label.fontSize,
    letterSpacing: 0,
    padding: 6,
  };
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <VictoryAxis
        {...sharedProps}
        dependentAxis
        orientation="right"
        tickValues={valueTicks}
        tickFormat={(value: number) => formatValueTick(layout, value)}
        style={{
          axis: { stroke: 'none' },
          grid: { stroke: colors.border },
          tickLabels: { ...tickLabels, padding: 8 },
        }}
      />
      <VictoryAxis
        {...sharedProps}
        tickValues={dateTicks}
        tickFormat={(dayIndex: number) => formatDateTick(layout, dayIndex)}
        style={{
          axis: { stroke: 'none' },
          ticks: { stroke: colors.border, size: 4 },
          tickLabels: { ...tickLabels, textAnchor: ({ index }) => (index ? 'middle' : 'start') },
        }}
      />
      {points.length > 1 && (
        <VictoryArea
          {...sharedProps}
          data={points}
          y0={() => valueRange.min}
          // The default group clips the line where it touches the top or the bottom tick.
          groupComponent={<G />}
          style={{
            data: {
              fill: colors.accent,
              fillOpacity: 0.12,
              stroke: colors.accent,
              strokeWidth: 2,
              strokeLinejoin: 'round',
            },
          }}
        />
      )}
      {points.length <= MAX_MARKER_COUNT && (
        <VictoryScatter
          {...sharedProps}
          data={points}
          size={2.5}
          style={{ data: { fill: colors.surface, stroke: colors.accent, strokeWidth: 1.5 } }}
        />
      )}
    </Svg>
  );
}

/** The only module that imports victory-native. Load it with `lazy`. */
export const TrendPlot = memo(Plot);
