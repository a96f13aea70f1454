import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { getButtonColors, type ButtonVariant } from './buttonColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, size as sizes, spacing } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'medium' | 'small';
  icon?: LucideIcon;
  iconFilled?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  iconFilled,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = getButtonColors(variant, disabled);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.base,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {icon && (
        <Icon icon={icon} color={foreground} size={iconFilled ? 15 : 18} filled={iconFilled} />
      )}
      <Text
        variant={size === 'large' ? 'headline' : 'bodyStrong'}
        color={foreground}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  large: { minHeight: sizes.buttonLarge, paddingHorizontal: spacing.xl },
  medium: { minHeight: sizes.buttonMedium, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.buttonSmall, paddingHorizontal: spacing.lg },
});
