import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, typography, type ColorToken, type TextVariant } from './theme/tokens';
import { useTheme } from './theme/useTheme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for figures. Omit it on names, because it widens the hyphen. */
  tabular?: boolean;
  uppercase?: boolean;
};

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  tabular,
  uppercase,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        styles.base,
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        uppercase && styles.uppercase,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  uppercase: { textTransform: 'uppercase' },
});
