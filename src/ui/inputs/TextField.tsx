import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, size, spacing } from '@/ui/theme/tokens';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldError } from './FieldError';
import { useInputFocus } from './useInputFocus';

export type TextFieldProps = Omit<BaseInputProps, 'style'> & {
  /** A suffix inside the box. */
  unit?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  unit,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { isFocused, focusHandlers } = useInputFocus({ onFocus, onBlur });
  const isInvalid = Boolean(error);
  return (
    <Stack gap="xs" style={style}>
      <Text variant="captionStrong" color="textSecondary">
        {props.label}
      </Text>
      <Row style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        <BaseInput
          accessibilityHint={error}
          {...focusHandlers}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            isInvalid && styles.invalidText,
          ]}
          {...props}
        />
        {unit ? (
          <Text variant="caption" color="textSecondary">
            {unit}
          </Text>
        ) : null}
      </Row>
      {error ? <FieldError message={error} /> : null}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorSubtle },
  input: { flex: 1, minHeight: size.buttonMedium },
  multiline: {
    minHeight: 104,
    maxHeight: 200,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  invalidText: { color: colors.error },
}));
