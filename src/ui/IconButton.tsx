import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { getButtonColors, type ButtonVariant } from './buttonColors';
import { Icon } from './Icon';
import { radius, size as sizes } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  /** The name that a screen reader announces. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** The diameter in points. */
  size?: number;
  iconFilled?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  size = sizes.iconButton,
  iconFilled,
  disabled,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = getButtonColors(variant, disabled);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.base,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      <Icon
        icon={icon}
        color={foreground}
        size={Math.round(size * (iconFilled ? 0.36 : 0.45))}
        filled={iconFilled}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
