export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  discardTitle: 'Discard your changes?',
  keepEditing: 'Keep editing',
  done: 'Done',
  edit: 'Edit',
  ok: 'OK',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  today: 'Today',
  yesterday: 'Yesterday',
  freeWorkoutName: 'Workout',
  setCount_one: '{{count}} set',
  setCount_other: '{{count}} sets',
  exerciseCount_one: '{{count}} exercise',
  exerciseCount_other: '{{count}} exercises',
  workoutCount_one: '{{count}} workout',
  workoutCount_other: '{{count}} workouts',
  repCount_one: '{{count}} rep',
  repCount_other: '{{count}} reps',
  repUnit_one: 'rep',
  repUnit_other: 'reps',
  secondUnit: 's',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  days: '{{days}} days',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  saveFailed: 'Couldn’t save. Free up some storage and try again.',
  cautionBadge: 'Caution: {{areas}}',
} as const;

export const tabs = {
  Map: 'Map',
  Train: 'Train',
  Log: 'Log',
  Progress: 'Progress',
  Me: 'Me',
} as const;

export const validation = {
  weightRange: 'Enter a weight from {{min}} to {{max}} {{unit}}',
  wholeNumberRange: 'Enter a whole number from {{min}} to {{max}}',
  numberRange: 'Enter a number from {{min}} to {{max}}',
  precision_one: 'Use at most {{count}} decimal place',
  precision_other: 'Use at most {{count}} decimal places',
} as const;

export const failure = {
  unexpectedTitle: 'Something went wrong',
  unexpectedMessage: 'Your saved workouts are safe. Try again, or close and reopen Sinew.',
  newerFormatTitle: 'Update Sinew to continue',
  newerFormatMessage:
    'Your data was saved by a newer version of Sinew. Nothing has been changed. Install the latest version to open it.',
  damageTitle: 'Some data couldn’t be read',
  repairTitle: 'Your data was repaired',
  restoredMessage_one: 'Sinew restored {{count}} damaged item from its automatic copy.',
  restoredMessage_other: 'Sinew restored {{count}} damaged items from its automatic copy.',
  lostMessage_one: '{{count}} damaged item has no copy. If you have an export, restore it in Me.',
  lostMessage_other:
    '{{count}} damaged items have no copy. If you have an export, restore it in Me.',
} as const;
