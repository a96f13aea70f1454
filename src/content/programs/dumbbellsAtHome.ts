import { defineProgram, DOUBLE_PROGRESSION, SIX_WEEK_PHASES } from './defineProgram';

export const DUMBBELLS_AT_HOME = defineProgram({
  id: 'dumbbells-at-home',
  name: 'Dumbbells at home',
  description: 'An upper and lower split for a pair of adjustable dumbbells and a bench.',
  progression: DOUBLE_PROGRESSION,
  goal: 'hypertrophy',
  level: 'beginner',
  equipment: ['dumbbell', 'bodyweight'],
  coverExerciseId: 'dumbbell-shoulder-press',
  daysPerWeek: 4,
  phases: SIX_WEEK_PHASES,
  rotation: [
    {
      name: 'Upper A',
      exercises: [
        ['dumbbell-bench-press', 4, 'moderate'],
        ['dumbbell-row', 4, 'moderate'],
        ['dumbbell-shoulder-press', 3, 'moderate'],
        ['dumbbell-pullover', 2, 'moderate'],
        ['dumbbell-curl', 2, 'moderate'],
      ],
    },
    {
      name: 'Lower A',
      exercises: [
        ['dumbbell-goblet-squat', 4, 'moderate'],
        ['dumbbell-romanian-deadlift', 4, 'moderate'],
        ['dumbbell-reverse-lunge', 2, 'moderate'],
        ['sliding-leg-curl', 2, 'bodyweightLow'],
        ['dumbbell-calf-raise', 3, 'light'],
      ],
    },
    {
      name: 'Upper B',
      exercises: [
        ['dumbbell-incline-bench-press', 3, 'moderate'],
        ['dumbbell-chest-supported-row', 4, 'moderate'],
        ['push-up', 3, 'bodyweightHigh'],
        ['dumbbell-lateral-raise', 3, 'light'],
        ['dumbbell-overhead-triceps-extension', 2, 'moderate'],
      ],
    },
    {
      name: 'Lower B',
      exercises: [
        ['dumbbell-bulgarian-split-squat', 3, 'moderate'],
        ['dumbbell-single-leg-romanian-deadlift', 3, 'moderate'],
        ['dumbbell-squat', 2, 'light'],
        ['sliding-leg-curl', 2, 'bodyweightLow'],
        ['plank', 3, 'timed'],
      ],
    },
  ],
});
