import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getProgressAccessibilityProps, toPercent } from './progress';
import { radius, type ColorToken } from './theme/tokens';
import { useTheme } from './theme/useTheme';

export type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  label?: string;
  color?: ColorToken;
  trackColor?: ColorToken;
  height?: number;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  progress,
  label,
  color = 'accent',
  trackColor = 'surfaceInset',
  height = 6,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.track, { height, backgroundColor: colors[trackColor] }, style]}
      {...getProgressAccessibilityProps(progress, label)}
    >
      <View
        style={[styles.fill, { width: `${toPercent(progress)}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
});
