import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type SpacingToken } from '@/ui/theme/tokens';

export type StackProps = ViewProps & {
  gap?: SpacingToken;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
};

export function Stack({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      style={[{ alignItems: align, justifyContent: justify, flex }, gapStyles[gap], style]}
      {...props}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([token, gap]) => [token, { gap }])),
);
