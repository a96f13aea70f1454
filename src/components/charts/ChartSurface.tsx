import { lazy, Suspense, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import { clamp } from '@/domain/numberRange';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius } from '@/ui/theme/tokens';
import {
  CHART_HEIGHT,
  CHART_PADDING,
  findNearestIndex,
  locatePoint,
  type ChartLayout,
} from './chartLayout';

const TrendPlot = lazy(async () => ({ default: (await import('./TrendPlot')).TrendPlot }));

const MARKER_SIZE = 18;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ChartSurfaceProps = {
  layout: ChartLayout;
  /** Undefined marks the newest point. */
  selectedIndex: number | undefined;
  onSelect: (index: number | undefined) => void;
  summary: string;
  /** The marked point, for screen readers. */
  readout: string;
};

/** The marker is a view above the plot, so that dragging it does not render the plot again. */
export function ChartSurface({
  layout,
  selectedIndex,
  onSelect,
  summary,
  readout,
}: ChartSurfaceProps): ReactElement {
  const styles = useStyles();
  const lastIndex = layout.points.length - 1;
  const markedIndex = selectedIndex ?? lastIndex;
  const markedPoint = layout.points[markedIndex];
  const position = markedPoint && locatePoint(layout, markedPoint);

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
    onSelect(findNearestIndex(layout, nativeEvent.locationX));
  }

  function selectAdjacentPoint({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(clamp(markedIndex + step, { min: 0, max: lastIndex }));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={summary}
      aria-valuetext={readout}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={selectAdjacentPoint}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedPoint}
      onResponderMove={selectTouchedPoint}
      // The page took the touch over to scroll.
      onResponderTerminate={() => onSelect(undefined)}
    >
      {/* With no touchable child, locationX is relative to the chart. */}
      <View aria-hidden style={styles.plot}>
        <Suspense>
          <TrendPlot layout={layout} />
          {selectedIndex !== undefined && <View style={[styles.rule, { left: position?.left }]} />}
          <View style={[styles.marker, position]}>
            <View style={styles.markerDot} />
          </View>
        </Suspense>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plot: { height: CHART_HEIGHT, pointerEvents: 'none' },
  rule: {
    position: 'absolute',
    top: CHART_PADDING.top,
    bottom: CHART_PADDING.bottom,
    width: 1,
    backgroundColor: colors.chartNeutral,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginTop: -MARKER_SIZE / 2,
    marginLeft: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: `${colors.accent}33`,
  },
  markerDot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
