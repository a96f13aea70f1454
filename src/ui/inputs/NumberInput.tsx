import type { ReactElement } from 'react';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, size, spacing } from '@/ui/theme/tokens';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { getNumberKeypadProps, type NumberKeypad } from './numberKeypad';
import { useInputFocus } from './useInputFocus';

type NumberInputProps = BaseInputProps & {
  keypad: NumberKeypad;
  /** For a set row: `plain` when done, `filled` when current, `outlined` when upcoming. */
  variant?: 'plain' | 'filled' | 'outlined';
  invalid?: boolean;
};

/** A box for a number's raw text. The caller parses it and sets the width through `style`. */
export function NumberInput({
  keypad,
  variant = 'outlined',
  invalid,
  style,
  onFocus,
  onBlur,
  ...props
}: NumberInputProps): ReactElement {
  const styles = useStyles();
  const { isFocused, focusHandlers } = useInputFocus({ onFocus, onBlur });
  return (
    <BaseInput
      textVariant="headline"
      {...focusHandlers}
      style={[
        styles.box,
        styles[variant],
        isFocused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...getNumberKeypadProps(keypad)}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minWidth: size.minTouchTarget,
    height: size.setField,
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.sm,
    borderWidth: 1.5,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
  plain: { borderColor: 'transparent' },
  filled: { borderColor: colors.surface, backgroundColor: colors.surface },
  outlined: { borderColor: colors.border, color: colors.textSecondary },
  focused: { borderColor: colors.textPrimary, color: colors.textPrimary },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorSubtle, color: colors.error },
}));
