import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme/createThemedStyles';
import { radius, size, spacing } from './theme/tokens';

/** Where the text of a ListRow starts, by its leading content. */
const SEPARATOR_INSETS = {
  text: spacing.lg,
  icon: 56,
  thumbnail: spacing.sm + size.thumbnail + spacing.md,
};

export type SeparatorInset = keyof typeof SEPARATOR_INSETS;

type ListGroupItemProps = {
  isFirst: boolean;
  isLast: boolean;
  separatorInset?: SeparatorInset;
  children: ReactNode;
};

/** One row's slice of a grouped card, so that a virtualised list can draw the card row by row. */
export function ListGroupItem({
  isFirst,
  isLast,
  separatorInset = 'text',
  children,
}: ListGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && (
        <View style={[styles.separator, { marginLeft: SEPARATOR_INSETS[separatorInset] }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  separator: { height: 1, backgroundColor: colors.border },
}));
