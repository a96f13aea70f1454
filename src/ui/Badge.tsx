import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing } from './theme/tokens';
import { useTheme } from './theme/useTheme';

const BADGE_COLORS = {
  neutral: { background: 'surfaceInset', foreground: 'textSecondary' },
  caution: { background: 'controlSelected', foreground: 'textOnControlSelected' },
  accent: { background: 'accent', foreground: 'textOnAccent' },
  accentSubtle: { background: 'accentSubtle', foreground: 'accentText' },
} as const;

type BadgeProps = {
  label: string;
  variant?: keyof typeof BADGE_COLORS;
  icon?: LucideIcon;
};

export function Badge({ label, variant = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = BADGE_COLORS[variant];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={12} />}
      <Text variant="label" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
