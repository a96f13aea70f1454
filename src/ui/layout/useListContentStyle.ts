import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, spacing } from '@/ui/theme/tokens';
import { useKeyboardHeight } from './useKeyboardHeight';

/** For a list that ends at the bottom of the window: clears the home bar and the keyboard. */
export function useListContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return {
    paddingHorizontal: layout.screenPadding,
    paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.lg,
  };
}
