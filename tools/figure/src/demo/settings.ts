import settings from '../../data/demos/settings.json';

export const RIG_SETTINGS = settings.rig;
export const RENDER_SETTINGS = settings.rendering;

export type CheckName = keyof typeof settings.checks;
/** Inclusive `[minimum, maximum]`; `null` is unbounded. */
export type CheckRange = readonly (number | null)[];

export const CHECK_RANGES: Record<CheckName, CheckRange> = settings.checks;
export const CHECK_NAMES = Object.keys(CHECK_RANGES) as CheckName[];
