export const me = {
  caption: 'Your data stays on this phone',
  preferences: 'Preferences',
  analytics: 'Share anonymous usage',
  about: 'About',
  units: 'Units',
  unitsMessage: 'Changes how weights are shown. What you have logged stays the same.',
  unitNames: { kg: 'Kilograms (kg)', lb: 'Pounds (lb)' },
} as const;

export const injuries = {
  title: 'Injuries',
  add: 'Add injury',
  edit: 'Edit injury',
  emptyTitle: 'No active injuries',
  emptyMessage: 'Flag one to see a caution on exercises that may aggravate it.',
  activeSince: 'Active since {{date}}',
  resolvedDetail: 'Resolved · started {{date}}',
  resolve: 'Resolve',
  resolveLabel: 'Resolve {{name}}',
  reopen: 'Reopen',
  reopenLabel: 'Reopen {{name}}',
  showResolved: 'Show resolved ({{count}})',
  hideResolved: 'Hide resolved',
  resolvedToast: '{{name}} resolved',
  deletedToast: '{{name}} deleted',
  area: 'Where does it hurt?',
  side: 'Side',
  startDate: 'Started',
  note: 'Note (optional)',
  notePlaceholder: 'What hurts, and when',
  effect_one:
    '{{count}} exercise will show a caution, and the session builder will leave it out. You can still log it.',
  effect_other:
    '{{count}} exercises will show a caution, and the session builder will leave them out. You can still log them.',
  disclaimerTitle: 'This is not medical advice',
  disclaimer:
    'An exercise without a caution can still hurt. Stop if it does, and see a doctor or physiotherapist.',
} as const;

export const samples = {
  shortName: { bodyweight: 'Bodyweight', sleepHours: 'Sleep', restingHr: 'Resting HR', hrv: 'HRV' },
  unit: { sleepHours: 'h', restingHr: 'bpm', hrv: 'ms' },
  field: {
    bodyweight: 'Weight',
    sleepHours: 'Hours asleep',
    restingHr: 'Beats per minute',
    hrv: 'RMSSD in milliseconds',
  },
  add: {
    bodyweight: 'Add bodyweight',
    sleepHours: 'Add sleep',
    restingHr: 'Add resting heart rate',
    hrv: 'Add HRV',
  },
  emptyMessage: {
    bodyweight: 'Weigh in at the same time of day, and your trend will build up here.',
    sleepHours: 'A night under 6 hours lowers the readiness shown on the Map by 10.',
    restingHr: 'Measure it when you wake up, or import it from your phone’s health data.',
    hrv: 'Copy it from your watch or ring, or import it from your phone’s health data.',
  },
  emptyTitle: 'No entries yet',
  firstWeighIn: 'Add your first weigh-in',
  addValue: 'Add',
  latest: 'Latest',
  change_one: '{{change}} in {{count}} day',
  change_other: '{{change}} in {{count}} days',
  unchanged: 'No change',
  entries: 'Entries',
  imported: 'Imported',
  replacesImported: 'Replaces the imported {{value}}',
  date: 'Date',
  wakingDate: 'Woke up',
  sleepHint: 'Half an hour is 0.5',
  latestNotice: 'Latest entry: {{value}} · {{date}}',
  replaceNotice: 'Saving replaces your {{value}} on this date.',
  importedNotice:
    'This entry was imported. Saving adds your own value, which takes its place. If you delete it, delete it in Health Connect too, or it may be imported again.',
  deletedToast: 'Entry deleted',
} as const;

export const volumeTargets = {
  title: 'Weekly volume targets',
  screenTitle: 'Volume targets',
  caption: 'Hard sets per muscle each week',
  introduction:
    'Most muscles grow well on {{minSets}} to {{maxSets}} hard sets a week. Raise a target to prioritise a muscle, or lower it to maintain.',
  band: '{{minSets}}–{{maxSets}}',
  rowLabel: '{{name}}, {{minSets}} to {{maxSets}} sets',
  mixed: 'Custom',
  allMuscles: 'All muscles',
  muscles: 'By muscle',
  minimum: 'Minimum sets',
  maximum: 'Maximum sets',
  reset: 'Reset all',
  resetToast: 'Targets reset',
  allSavedToast: 'Target set for all muscles',
} as const;

export const healthImport = {
  title: 'Import health data',
  connecting: 'Waiting for Health Connect…',
  importing: 'Importing the last 90 days…',
  lastSync: 'Last sync: {{date}}, {{time}}',
  problem: {
    denied: 'Health access denied; enable it in system settings',
    unavailable:
      'Health import is unavailable on this phone. You can still add every value yourself.',
    updateRequired: 'Install or update Health Connect from Google Play, then try again.',
    unreachable: 'Health Connect didn’t respond. Try again in a moment.',
  },
  retryLater: 'Health Connect didn’t respond. Sinew will try again the next time you open it.',
  missingMetrics: 'No access to: {{metrics}}',
  openSettings: 'Open settings',
} as const;
