import type { ViewProps } from 'react-native';

/** Clamps `progress` to [0, 1]. NaN, as from 0 / 0, counts as 0. */
export function toPercent(progress: number): number {
  return Math.min(1, Math.max(0, progress || 0)) * 100;
}

/** Without a `label` the indicator is decorative, and the text beside it states the value. */
export function getProgressAccessibilityProps(progress: number, label?: string): ViewProps {
  if (label === undefined) return {};
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(toPercent(progress)),
  };
}
