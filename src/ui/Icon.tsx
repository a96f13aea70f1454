import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { size as sizes, type ColorToken } from './theme/tokens';
import { useTheme } from './theme/useTheme';

type IconProps = {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
  filled?: boolean;
};

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = sizes.icon,
  strokeWidth = sizes.iconStroke,
  filled,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={filled ? colors[color] : 'none'}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
