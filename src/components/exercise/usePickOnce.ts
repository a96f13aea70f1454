import { useRef } from 'react';

/**
 * Returns a function that calls `onClose` and then `onPick`, once for each mount of a picker's
 * page. iOS keeps the page mounted while it slides out, where a second tap can reach it.
 */
export function usePickOnce<Value>(
  onClose: () => void,
  onPick: (value: Value) => void,
): (value: Value) => void {
  const hasPickedRef = useRef(false);
  return value => {
    if (hasPickedRef.current) return;
    hasPickedRef.current = true;
    onClose();
    onPick(value);
  };
}
