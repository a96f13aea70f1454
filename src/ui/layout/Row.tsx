import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './Stack';

type RowProps = StackProps & { wrap?: boolean };

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
