import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Stack } from './layout/Stack';
import { Text } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import { radius, spacing } from './theme/tokens';

type EmptyStateProps = {
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** A picture, in place of `icon`. */
  illustration?: ReactNode;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
};

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xl" align="center" justify="center" style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} color="textSecondary" size={36} strokeWidth={1.5} />
        </View>
      )}
      <Stack gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {(action ?? secondaryAction) && (
        <Stack gap="xs" style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" size="medium" {...secondaryAction} />}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, paddingVertical: spacing.xxl },
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceInset,
  },
  text: { maxWidth: 300 },
  actions: { width: '100%', maxWidth: 260 },
}));
