export const FORMAT_VERSION_KEY = 'format-version';
export const JOURNAL_KEY = 'journal';
export const SNAPSHOT_STATE_KEY = 'snapshot-state';
/** Present from the moment damage is found until the indexes have been rebuilt. */
export const REPAIR_REQUIRED_KEY = 'repair-required';

export const WORKOUT_KEY_PREFIX = 'workout/';
/** Data that can be rebuilt from the workouts. */
export const INDEX_KEY_PREFIX = 'index/';
export const QUARANTINE_KEY_PREFIX = 'quarantine/';
/** Written directly to the key-value store, outside any commit. */
export const ANALYTICS_KEY_PREFIX = 'analytics/';

const EXPENDABLE_KEY_PREFIXES = [
  INDEX_KEY_PREFIX,
  QUARANTINE_KEY_PREFIX,
  ANALYTICS_KEY_PREFIX,
  JOURNAL_KEY,
  SNAPSHOT_STATE_KEY,
  REPAIR_REQUIRED_KEY,
];

/** User data is copied to the snapshot, and its loss is reported. */
export function isUserDataKey(key: string): boolean {
  return !EXPENDABLE_KEY_PREFIXES.some(prefix => key.startsWith(prefix));
}
