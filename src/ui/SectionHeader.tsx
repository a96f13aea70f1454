import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout/Row';
import { Text } from './Text';
import { size, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

type SectionHeaderProps = {
  title: string;
  /** `label` is the small uppercase look. */
  variant?: 'title' | 'label';
  caption?: string;
  action?: { label: string; onPress: () => void };
};

export function SectionHeader({
  title,
  variant = 'title',
  caption,
  action,
}: SectionHeaderProps): ReactElement {
  const isLabel = variant === 'label';
  return (
    <Row justify="space-between" style={styles.header}>
      <Text
        role="heading"
        variant={isLabel ? 'label' : 'headline'}
        color={isLabel ? 'textSecondary' : 'textPrimary'}
        uppercase={isLabel}
      >
        {title}
      </Text>
      {caption ? (
        <Text
          variant={isLabel ? 'label' : 'caption'}
          color="textSecondary"
          uppercase={isLabel}
          align="right"
        >
          {caption}
        </Text>
      ) : null}
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" color="accentText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  // The negative margin keeps a header with an action as tall as one without.
  action: {
    minWidth: size.minTouchTarget,
    minHeight: size.minTouchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
