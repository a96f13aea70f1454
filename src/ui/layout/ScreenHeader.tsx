import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/ui/Text';
import { layout, size, spacing } from '@/ui/theme/tokens';
import { Row } from './Row';
import { Stack } from './Stack';

export type ScreenHeaderProps = {
  title: string;
  titleVariant?: 'titleLarge' | 'title';
  caption?: string;
  leading?: ReactNode;
  actions?: ReactNode;
};

export function ScreenHeader({
  title,
  titleVariant = 'title',
  caption,
  leading,
  actions,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      {leading}
      <Stack gap="none" flex={1}>
        <Text role="heading" variant={titleVariant} numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </Stack>
      {actions && <Row>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: layout.screenPadding,
  },
});
