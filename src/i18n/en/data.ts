export const data = {
  sectionTitle: 'Your data',
  exportJson: 'Export as JSON',
  lastExport: 'Last export: {{date}}',
  neverExported: 'A full backup. None made yet',
  exportReminder:
    'Some workouts over 30 days old are in no backup. Export one and keep it somewhere safe.',
  exportCsv: 'Export workouts as CSV',
  exportCsvCaption: 'For a spreadsheet',
  exportFailed: 'Couldn’t create the file. Free up some storage and try again.',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  readingFile: 'Reading your file…',
  refusedTitle: 'This file can’t be used',
  deleteAll: {
    title: 'Delete all data',
    message:
      'This removes every workout, record, routine, injury and measurement from this phone. It can’t be undone. Export a backup first if you might want them back.',
    keyword: 'DELETE',
    fieldLabel: 'Type DELETE to confirm',
    done: 'All data deleted',
  },
  restore: {
    title: 'Restore a backup',
    introTitle: 'Pick up where you left off',
    introMessage:
      'Choose a JSON file that Sinew exported. You see what it holds before anything changes.',
    exportedOn: 'Backup from {{date}}',
    toAdd: 'To be added',
    workouts: 'Workouts',
    activeWorkout: 'Workout in progress',
    routines: 'Routines',
    programRuns: 'Programs',
    hiitCircuits: 'HIIT circuits',
    customExercises: 'Custom exercises',
    injuries: 'Injuries',
    healthSamples: 'Health measurements',
    nothingMissing: 'This phone already has everything in the backup.',
    explanation:
      'Restoring adds what this phone is missing and takes the backup’s settings. Nothing here is removed or replaced.',
    confirm: 'Restore',
    restoring: 'Restoring…',
    done: 'Backup restored',
  },
} as const;

export const csvImport = {
  title: 'Import workouts',
  caption: 'From Strong, Hevy or FitNotes',
  introTitle: 'Bring your history along',
  introMessage:
    'Export a CSV file from Strong, Hevy or FitNotes, then choose it here. You see a preview first, and you can undo it later.',
  pastImports: 'Past imports',
  undoLabel: 'Undo the {{sourceApp}} import of {{date}}',
  undoTitle: 'Undo this import?',
  undoMessage_one: 'Its workout is removed from the Log, with any changes you made to it.',
  undoMessage_other:
    'Its {{count}} workouts are removed from the Log, with any changes you made to them.',
  undoConfirm: 'Undo import',
  undone: 'Import undone',
  fromApp: 'From {{sourceApp}}',
  importedFromApp: 'Imported from {{sourceApp}}',
  workouts: 'Workouts',
  sets: 'Sets',
  exercises: 'Exercises',
  unitTitle: 'Which unit are these weights in?',
  unitMessage: 'The file doesn’t say. Choose the unit that {{sourceApp}} showed you.',
  unitHint: 'Choose kilograms or pounds to import',
  unit: { kg: 'Kilograms', lb: 'Pounds' },
  duplicates_one: '{{count}} workout is already in your Log and is left out.',
  duplicates_other: '{{count}} workouts are already in your Log and are left out.',
  futureWorkouts_one: '{{count}} workout is dated in the future. Check its date in the Log.',
  futureWorkouts_other: '{{count}} workouts are dated in the future. Check their dates in the Log.',
  nothingNewTitle: 'Nothing new in this file',
  skippedRows_one: '{{count}} row can’t be read',
  skippedRows_other: '{{count}} rows can’t be read',
  adjustments_one: '{{count}} value kept in a note',
  adjustments_other: '{{count}} values kept in notes',
  adjustmentLine: 'Line {{line}}: {{text}}',
  showAll: 'Show all',
  unknownExercises: 'Exercises to match',
  unknownExercisesMessage:
    'A matched exercise counts on your muscle map. The rest become custom exercises, which you can edit or merge later.',
  suggestion: 'Is it {{name}}?',
  matchedTo: 'Matched to {{name}}',
  staysCustom: 'Becomes a custom exercise',
  acceptSuggestion: 'Yes',
  acceptSuggestionLabel: 'Match {{name}} to {{suggestion}}',
  chooseMatch: 'Choose a match',
  similarNames: 'Similar names',
  chooseMatchLabel: 'Choose a match for {{name}}',
  removeMatchLabel: 'Remove the match of {{name}}',
  confirm_one: 'Import {{count}} workout',
  confirm_other: 'Import {{count}} workouts',
  importing: 'Importing your workouts…',
  importingMessage: 'Keep Sinew open until this finishes.',
  ofTotal: 'of {{total}}',
  failed: 'Couldn’t save the import, so nothing was added. Free up some storage and try again.',
  customExercises_one:
    '{{count}} custom exercise was created. Give it muscles in the Library so that it counts on your map.',
  customExercises_other:
    '{{count}} custom exercises were created. Give them muscles in the Library so that they count on your map.',
  openLog: 'Open the Log',
} as const;

export const fileProblem = {
  tooLarge: 'The file is larger than {{limitMb}} MB, which is the most that Sinew reads.',
  unreadable:
    'The file couldn’t be opened as text. Save a copy on this phone as “CSV UTF-8” or JSON and try again.',
  encoding: 'The file isn’t UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.',
  spreadsheet: 'This is a spreadsheet or a ZIP archive. Save or unpack it as a CSV file first.',
  empty: 'The file is empty.',
  unknownHeader:
    'The file has no header row that Sinew knows. Choose a workout export from Strong, Hevy or FitNotes.',
  backupInsteadOfCsv: 'This is a Sinew backup. Use “Restore a backup” on the Me tab.',
  noRows: 'The file has a header but no sets.',
  missingColumn: 'The file has no “{{column}}” column.',
  duplicateColumn: 'The file has two “{{column}}” columns. Remove one.',
  unclosedQuote: 'Line {{line}} has a quotation mark that is never closed.',
  ambiguousDates:
    'The date “{{value}}” on line {{line}} could have its day or its month first. Use the original export, or save the dates as year-month-day.',
  noReadableRows: 'No row can be read. {{firstProblem}}',
  truncatedBackup:
    'This backup is cut short or damaged. Copy the file again, or use another backup.',
  foreignBackup:
    'This isn’t a Sinew backup. For a CSV file from another app, use “Import workouts” on the Me tab.',
  newerBackup: 'This backup was made by a newer version of Sinew. Update the app to restore it.',
  invalidBackup: 'This backup has a missing or invalid value at “{{path}}”.',
} as const;

export const rowProblem = {
  date: 'Line {{line}}: “{{value}}” isn’t a date. Save dates as year-month-day.',
  exercise: 'Line {{line}}: the exercise name is missing.',
  number: 'Line {{line}}: “{{value}}” under {{column}} isn’t a number.',
  ambiguousNumber:
    'Line {{line}}: the comma in “{{value}}” under {{column}} could mark decimals or thousands.',
  duration: 'Line {{line}}: “{{value}}” under {{column}} isn’t seconds or hours:minutes:seconds.',
  unit: 'Line {{line}}: the weight unit “{{value}}” isn’t kg or lbs.',
  cellCount: 'Line {{line}}: the row has more or fewer cells than the header.',
} as const;
