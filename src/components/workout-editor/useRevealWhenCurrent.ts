import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** Scrolls the list just far enough to show `row`. */
export const RevealRowContext = createContext<(row: View) => void>(() => undefined);

/** Returns the ref of a row that is scrolled into view when it becomes the current one. */
export function useRevealWhenCurrent(isCurrent: boolean): RefObject<View | null> {
  const revealRow = useContext(RevealRowContext);
  const rowRef = useRef<View>(null);
  // A row that mounts as the current one is revealed together with its card.
  const wasCurrentRef = useRef(isCurrent);
  useEffect(() => {
    if (isCurrent && !wasCurrentRef.current && rowRef.current) {
      revealRow(rowRef.current);
    }
    wasCurrentRef.current = isCurrent;
  }, [isCurrent, revealRow]);
  return rowRef;
}
