import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from './theme/createThemedStyles';
import { radius, spacing, type SpacingToken } from './theme/tokens';
import { Touchable } from './Touchable';

type CardProps = ViewProps & {
  /** `inverse` marks what is live or proposed; `subtle` nests in a surface. */
  variant?: 'surface' | 'inverse' | 'subtle';
  padding?: SpacingToken;
  gap?: SpacingToken;
  /** Makes the card one button, which hides any control inside it from screen readers. */
  onPress?: () => void;
};

export function Card({
  variant = 'surface',
  padding = 'lg',
  gap = 'none',
  onPress,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.base,
    styles[variant],
    { padding: spacing[padding], gap: spacing[gap] },
    style,
  ];
  return onPress ? (
    <Touchable feedback="opacity" onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  base: { borderRadius: radius.lg },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  inverse: { backgroundColor: colors.surfaceInverse },
  subtle: { backgroundColor: colors.surfaceSubtle },
}));
