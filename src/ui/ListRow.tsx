import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './layout/Row';
import { Text } from './Text';
import { createThemedStyles } from './theme/createThemedStyles';
import { radius, size, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** A thumbnail, in place of `icon`. */
  leading?: ReactNode;
  /** Follows the title. */
  badge?: ReactNode;
  value?: string;
  /** Read-only content that is part of the row's touch target. */
  trailing?: ReactNode;
  /** A separate control at the end of the row. */
  action?: ReactNode;
  /** Defaults to true for a pressable row with no `trailing` or `action`. */
  showChevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  'aria-label'?: string;
  'aria-checked'?: boolean;
  'aria-expanded'?: boolean;
  testID?: string;
};

/** Has no background: put it in a ListGroup, a ListGroupItem or a Card. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  badge,
  value,
  trailing,
  action,
  onPress,
  disabled,
  showChevron,
  ...props
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const color = disabled ? 'textSecondary' : 'textPrimary';
  const hasChevron = showChevron ?? Boolean(onPress && !trailing && !action);
  const content = (
    <>
      {icon && (
        <View style={styles.iconTile}>
          <Icon icon={icon} color={color} size={18} />
        </View>
      )}
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.text}>
        <Row wrap style={styles.titleRow}>
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
          {badge}
        </Row>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </>
  );
  return (
    <Row gap="none">
      {onPress ? (
        <Touchable
          feedback="opacity"
          onPress={onPress}
          disabled={disabled}
          style={styles.content}
          {...props}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content} {...props}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flex: 1,
    minHeight: size.settingsRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  iconTile: {
    width: 32,
    height: 32,
    marginLeft: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceSubtle,
  },
  leading: { marginLeft: -spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
  titleRow: { rowGap: spacing.xxs },
  value: { maxWidth: '50%' },
  action: { paddingRight: spacing.md, paddingVertical: spacing.xs },
}));
