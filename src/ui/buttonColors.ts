import type { ColorToken } from './theme/tokens';

type ButtonColors = { background?: ColorToken; foreground: ColorToken };

const BUTTON_COLORS = {
  primary: { background: 'accent', foreground: 'textOnAccent' },
  /** On the page background. */
  secondary: { background: 'surface', foreground: 'textPrimary' },
  /** On the page background or in a dialog. */
  inset: { background: 'surfaceInset', foreground: 'textPrimary' },
  /** Inside a card. */
  subtle: { background: 'surfaceSubtle', foreground: 'textPrimary' },
  inverse: { background: 'controlSelected', foreground: 'textOnControlSelected' },
  /** Inside an inverse card. */
  onInverse: { background: 'surfaceInverseInset', foreground: 'textInverse' },
  text: { foreground: 'accentText' },
  plain: { foreground: 'textSecondary' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

export function getButtonColors(variant: ButtonVariant, disabled = false): ButtonColors {
  const colors: ButtonColors = BUTTON_COLORS[variant];
  if (!disabled) return colors;
  if (variant === 'onInverse') return { ...colors, foreground: 'textInverseSecondary' };
  return colors.background
    ? { background: 'surfaceInset', foreground: 'textSecondary' }
    : { foreground: 'borderStrong' };
}
