import { useCallback, useRef, type RefObject } from 'react';
import { useWindowDimensions, type ScrollViewProps, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { size, spacing } from '@/ui/theme/tokens';

/** From this window height, the card before the current one stays in view, with its record. */
const TALL_WINDOW_HEIGHT = 740;
const PREVIOUS_CARD_HEIGHT = size.exerciseRow + spacing.xxl;

type RunnerScroll = {
  /** For a view with the bounds of the scroll view. */
  viewportRef: RefObject<View | null>;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  handleScroll: ScrollViewProps['onScroll'];
  revealCard: (offsetY: number) => void;
  revealRow: (row: View) => void;
};

/** Keeps the current card and row in view as the workout advances. */
export function useRunnerScroll(): RunnerScroll {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetRef = useRef(0);
  const animated = !useReducedMotion();
  const topMargin = useWindowDimensions().height >= TALL_WINDOW_HEIGHT ? PREVIOUS_CARD_HEIGHT : 0;

  const revealCard = useCallback(
    (offsetY: number) =>
      scrollRef.current?.scrollTo({ y: Math.max(offsetY - topMargin, 0), animated }),
    [animated, topMargin],
  );

  const revealRow = useCallback(
    (row: View) =>
      viewportRef.current?.measureInWindow((_x, top, _width, height) =>
        row.measureInWindow((_rowX, rowTop, _rowWidth, rowHeight) => {
          const distanceBelow = Math.max(rowTop + rowHeight + spacing.md - (top + height), 0);
          const distanceAbove = Math.max(top - rowTop, 0);
          if (distanceBelow > 0 || distanceAbove > 0) {
            const y = offsetRef.current + distanceBelow - distanceAbove;
            scrollRef.current?.scrollTo({ y, animated });
          }
        }),
      ),
    [animated],
  );

  return {
    viewportRef,
    scrollRef,
    handleScroll: event => {
      offsetRef.current = event.nativeEvent.contentOffset.y;
    },
    revealCard,
    revealRow,
  };
}
