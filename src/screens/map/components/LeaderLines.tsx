import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import type { CalloutLayout } from '@/screens/map/calloutLayout';
import { useTheme } from '@/ui/theme/useTheme';

type LeaderLinesProps = { callouts: readonly CalloutLayout[]; width: number; height: number };

export function LeaderLines({ callouts, width, height }: LeaderLinesProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        {callouts.map(({ muscleId, leader: { start, bend, anchor } }) => (
          <G key={muscleId} stroke={colors.borderStrong}>
            <Polyline
              points={[start, bend, anchor].map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              strokeOpacity={0.55}
            />
            <Circle cx={anchor.x} cy={anchor.y} r={2.5} fill={colors.surface} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
