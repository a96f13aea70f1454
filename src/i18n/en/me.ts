export const me = {
  caption: 'Your data stays on this phone',
  preferences: 'Preferences',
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
