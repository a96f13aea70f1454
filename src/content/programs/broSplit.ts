import { defineProgram, DOUBLE_PROGRESSION, EIGHT_WEEK_PHASES } from './defineProgram';

export const BRO_SPLIT = defineProgram({
  id: 'bro-split',
  name: 'Bro split',
  description: 'One body part a day, Monday to Friday, with a full week for each to recover.',
  progression: DOUBLE_PROGRESSION,
  goal: 'hypertrophy',
  level: 'intermediate',
  equipment: ['barbell', 'dumbbell', 'machine', 'cable', 'bodyweight'],
  coverExerciseId: 'ez-bar-curl',
  daysPerWeek: 5,
  phases: EIGHT_WEEK_PHASES,
  rotation: [
    {
      name: 'Chest',
      exercises: [
        ['barbell-bench-press', 4, 'heavy'],
        ['dumbbell-incline-bench-press', 3, 'moderate'],
        ['chest-dip', 2, 'bodyweightLow'],
        ['cable-crossover', 3, 'light'],
        ['cable-crunch', 3, 'light'],
      ],
    },
    {
      name: 'Back',
      exercises: [
        ['barbell-deadlift', 3, 'strength'],
        ['pull-up', 3, 'bodyweightLow'],
        ['dumbbell-chest-supported-row', 3, 'moderate'],
        ['cable-lat-pulldown', 3, 'moderate'],
        ['cable-straight-arm-pulldown', 2, 'light'],
      ],
    },
    {
      name: 'Delts',
      exercises: [
        ['barbell-overhead-press', 4, 'heavy'],
        ['dumbbell-lateral-raise', 4, 'light'],
        ['machine-reverse-fly', 4, 'light'],
        ['dumbbell-shrug', 3, 'moderate'],
        ['machine-seated-calf-raise', 4, 'light'],
      ],
    },
    {
      name: 'Legs',
      exercises: [
        ['barbell-back-squat', 4, 'heavy'],
        ['barbell-romanian-deadlift', 3, 'heavy'],
        ['machine-leg-press', 3, 'moderate'],
        ['machine-seated-leg-curl', 4, 'moderate'],
        ['machine-leg-extension', 3, 'light'],
        ['machine-standing-calf-raise', 4, 'moderate'],
      ],
    },
    {
      name: 'Arms',
      exercises: [
        ['barbell-close-grip-bench-press', 3, 'heavy'],
        ['ez-bar-curl', 3, 'moderate'],
        ['cable-overhead-triceps-extension', 3, 'moderate'],
        ['dumbbell-incline-curl', 3, 'moderate'],
        ['cable-rope-pushdown', 2, 'light'],
        ['dumbbell-hammer-curl', 2, 'moderate'],
      ],
    },
  ],
});
