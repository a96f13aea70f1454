import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { countDaysBetween } from '@/domain/calendar';
import type { SampleTrend } from '@/domain/healthSample';
import { useTheme } from '@/ui/theme/useTheme';

const HEIGHT = 44;
const DOT_RADIUS = 4;

type SparklineProps = { trend: SampleTrend };

/** Takes the free width of its row. `trend` must span at least one day. */
export function Sparkline({ trend: { samples, latest, dayCount } }: SparklineProps): ReactElement {
  const color = useTheme().colors.accentOnInverse;
  const [width, setWidth] = useState(0);
  const values = samples.map(sample => sample.value);
  const maxValue = Math.max(...values);
  const valueSpan = maxValue - Math.min(...values);

  const toCoordinate = (fraction: number, length: number) =>
    DOT_RADIUS + fraction * (length - 2 * DOT_RADIUS);
  const getX = (date: string) =>
    toCoordinate(1 - countDaysBetween(date, latest.date) / dayCount, width);
  const getY = (value: number) =>
    toCoordinate(valueSpan > 0 ? (maxValue - value) / valueSpan : 0.5, HEIGHT);

  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > HEIGHT && (
        <Svg width={width} height={HEIGHT} style={styles.drawing}>
          <Polyline
            points={samples.map(({ date, value }) => `${getX(date)},${getY(value)}`).join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={getX(latest.date)} cy={getY(latest.value)} r={DOT_RADIUS} fill={color} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, height: HEIGHT },
  drawing: { position: 'absolute' },
});
