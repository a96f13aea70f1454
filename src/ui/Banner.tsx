import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './layout/Row';
import { Text } from './Text';
import { radius, spacing } from './theme/tokens';
import { useTheme } from './theme/useTheme';

const VARIANTS = {
  caution: {
    icon: TriangleAlert,
    background: 'surfaceInverse',
    title: 'textInverse',
    message: 'textInverseSecondary',
    button: 'onInverse',
  },
  error: {
    icon: CircleAlert,
    background: 'errorSubtle',
    title: 'error',
    message: 'textPrimary',
    button: 'secondary',
  },
  info: {
    icon: Info,
    background: 'surfaceInset',
    title: 'textPrimary',
    message: 'textSecondary',
    button: 'secondary',
  },
} as const;

type BannerProps = {
  variant: keyof typeof VARIANTS;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function Banner({ variant, title, message, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const appearance = VARIANTS[variant];
  const isError = variant === 'error';
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors[appearance.background] }]}>
      <Icon icon={appearance.icon} color={appearance.title} />
      <View
        accessible
        role={isError ? 'alert' : undefined}
        aria-live={isError ? 'assertive' : undefined}
        style={styles.text}
      >
        {title ? (
          <Text variant="bodyStrong" color={appearance.title}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color={appearance.message}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} variant={appearance.button} size="small" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.md },
  text: { flex: 1 },
});
