import type { TextInputProps } from 'react-native';

export type NumberKeypad = 'decimal' | 'integer';

export function getNumberKeypadProps(keypad: NumberKeypad): TextInputProps {
  return {
    inputMode: keypad === 'decimal' ? 'decimal' : 'numeric',
    // The iOS number pads have no return key; returnKeyType adds a toolbar with one.
    returnKeyType: 'done',
    selectTextOnFocus: true,
    autoCorrect: false,
  };
}
