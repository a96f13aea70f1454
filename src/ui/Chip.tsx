import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getButtonColors } from './buttonColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, size, spacing } from './theme/tokens';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** `checkbox` for one of many choices, `radio` for an exclusive one. */
  role?: 'button' | 'checkbox' | 'radio';
  /** The unselected look: `secondary` on the page, `subtle` in a card or dialog. */
  variant?: 'secondary' | 'subtle';
  /** Takes the width of its parent, as in a grid. */
  fillsWidth?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  'aria-label'?: string;
};

/** The touch target includes 4 pt above and below the pill. Wrap several in a ChipRow. */
export function Chip({
  label,
  selected = false,
  role = 'button',
  variant = 'secondary',
  fillsWidth,
  icon,
  trailingIcon,
  ...props
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = getButtonColors(selected ? 'inverse' : variant);
  const state = role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  return (
    <Touchable role={role} aria-label={label} style={styles.target} {...state} {...props}>
      <View
        style={[
          styles.pill,
          fillsWidth && styles.fillingPill,
          background && { backgroundColor: colors[background] },
        ]}
      >
        {icon && <Icon icon={icon} color={foreground} size={15} />}
        <Text variant="captionStrong" color={foreground} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={15} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: size.chipHitSlop },
  pill: {
    minWidth: size.minTouchTarget,
    minHeight: size.chipHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  fillingPill: { paddingHorizontal: spacing.xs },
});
