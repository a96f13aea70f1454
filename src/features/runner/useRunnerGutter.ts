import { useIsNarrowWindow } from '@/ui/layout/useIsNarrowWindow';
import { layout, spacing } from '@/ui/theme/tokens';

/** The side padding. It narrows on a small phone, where the set rows and steppers need the width. */
export function useRunnerGutter(): number {
  return useIsNarrowWindow() ? spacing.sm : layout.screenPadding;
}
