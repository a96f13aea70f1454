import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, typography, type TextVariant } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

export type BaseInputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  /** The name that a screen reader announces. */
  label: string;
  textVariant?: TextVariant;
};

/** A TextInput with the theme's font and colours, and no box. */
export function BaseInput({
  label,
  textVariant = 'body',
  style,
  ...props
}: BaseInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  // lineHeight is left out because it shifts single-line input text off centre on iOS.
  const { lineHeight, ...font } = typography[textVariant];
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      // iOS draws the caret and the handles in this colour, and lightens it for the highlight.
      selectionColor={Platform.OS === 'ios' ? colors.accent : colors.accentMuted}
      selectionHandleColor={colors.accent}
      keyboardAppearance={scheme}
      style={[font, styles.input, { color: colors.textPrimary }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
