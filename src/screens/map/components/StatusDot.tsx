import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, type ColorToken } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

type StatusDotProps = { color: ColorToken };

export function StatusDot({ color }: StatusDotProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: radius.pill } });
