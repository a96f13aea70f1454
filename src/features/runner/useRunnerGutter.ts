import { useWindowDimensions } from 'react-native';
import { layout, spacing } from '@/ui/theme/tokens';

const NARROW_WINDOW_WIDTH = 360;

/** The side padding. It narrows on a small phone, where the set rows and steppers need the width. */
export function useRunnerGutter(): number {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH ? spacing.sm : layout.screenPadding;
}
