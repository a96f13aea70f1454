import { StyleSheet } from 'react-native';
import { size, spacing } from '@/ui/theme/tokens';

/** Shared by the column headings and the rows. The five columns fit a 320 pt screen. */
export const setColumns = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  number: { width: size.minTouchTarget, marginRight: -spacing.xs },
  previous: { flex: 78 },
  weight: { flex: 70 },
  count: { flex: 54, minWidth: size.minTouchTarget },
  action: { width: size.setCheckTarget },
});
