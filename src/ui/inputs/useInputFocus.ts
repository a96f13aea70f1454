import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;
type InputFocus = { isFocused: boolean; focusHandlers: FocusHandlers };

/** Tracks an input's focus. `focusHandlers` also call the given `onFocus` and `onBlur`. */
export function useInputFocus({ onFocus, onBlur }: FocusHandlers): InputFocus {
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    focusHandlers: {
      onFocus: event => {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur: event => {
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  };
}
