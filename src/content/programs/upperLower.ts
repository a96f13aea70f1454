import { defineProgram, DOUBLE_PROGRESSION, EIGHT_WEEK_PHASES } from './defineProgram';

export const UPPER_LOWER = defineProgram({
  id: 'upper-lower',
  name: 'Upper / Lower',
  description: 'Each half of the body twice a week. Train two days, rest one, train two, rest two.',
  progression: DOUBLE_PROGRESSION,
  goal: 'hypertrophy',
  level: 'intermediate',
  equipment: ['barbell', 'dumbbell', 'machine', 'cable', 'bodyweight'],
  coverExerciseId: 'barbell-bench-press',
  daysPerWeek: 4,
  phases: EIGHT_WEEK_PHASES,
  rotation: [
    {
      name: 'Lower A',
      exercises: [
        ['barbell-back-squat', 4, 'heavy'],
        ['barbell-romanian-deadlift', 3, 'heavy'],
        ['machine-leg-extension', 3, 'light'],
        ['machine-lying-leg-curl', 3, 'moderate'],
        ['machine-standing-calf-raise', 4, 'moderate'],
        ['cable-crunch', 3, 'light'],
      ],
    },
    {
      name: 'Upper A',
      exercises: [
        ['barbell-bench-press', 4, 'heavy'],
        ['barbell-row', 4, 'heavy'],
        ['dumbbell-shoulder-press', 3, 'moderate'],
        ['cable-lat-pulldown', 3, 'moderate'],
        ['cable-crossover', 2, 'light'],
        ['cable-triceps-pushdown', 2, 'moderate'],
        ['dumbbell-curl', 2, 'moderate'],
      ],
    },
    {
      name: 'Lower B',
      exercises: [
        ['barbell-deadlift', 3, 'strength'],
        ['machine-leg-press', 3, 'moderate'],
        ['dumbbell-walking-lunge', 2, 'moderate'],
        ['machine-seated-leg-curl', 3, 'moderate'],
        ['machine-seated-calf-raise', 4, 'light'],
        ['hanging-knee-raise', 3, 'bodyweightHigh'],
      ],
    },
    {
      name: 'Upper B',
      exercises: [
        ['dumbbell-incline-bench-press', 4, 'moderate'],
        ['pull-up', 3, 'bodyweightLow'],
        ['machine-chest-press', 2, 'moderate'],
        ['cable-seated-row', 3, 'moderate'],
        ['dumbbell-lateral-raise', 3, 'light'],
        ['cable-face-pull', 2, 'light'],
        ['dumbbell-hammer-curl', 2, 'moderate'],
      ],
    },
  ],
});
