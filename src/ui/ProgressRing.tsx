import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { getProgressAccessibilityProps, toPercent } from './progress';
import type { ColorToken } from './theme/tokens';
import { useTheme } from './theme/useTheme';

type ProgressRingProps = {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth?: number;
  label?: string;
  color?: ColorToken;
  trackColor?: ColorToken;
  /** Centred in the ring. */
  children?: ReactNode;
};

/** The default colours suit an inverse card. */
export function ProgressRing({
  progress,
  size,
  strokeWidth = 4,
  label,
  color = 'accentOnInverse',
  trackColor = 'surfaceInverseInset',
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View {...getProgressAccessibilityProps(progress, label)}>
      <CircularProgress
        size={size}
        width={strokeWidth}
        fill={toPercent(progress)}
        rotation={0}
        lineCap="round"
        tintColor={colors[color]}
        backgroundColor={colors[trackColor]}
      >
        {() => <>{children}</>}
      </CircularProgress>
    </View>
  );
}
