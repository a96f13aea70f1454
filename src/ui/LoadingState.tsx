import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Stack } from './layout/Stack';
import { Text } from './Text';
import { spacing } from './theme/tokens';
import { useTheme } from './theme/useTheme';

type LoadingStateProps = { label: string };

export function LoadingState({ label }: LoadingStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      align="center"
      justify="center"
      style={styles.container}
    >
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, padding: spacing.xxl } });
