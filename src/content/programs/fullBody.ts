import { defineProgram, DOUBLE_PROGRESSION, SIX_WEEK_PHASES } from './defineProgram';

export const FULL_BODY = defineProgram({
  id: 'full-body',
  name: 'Full body',
  description: 'Every large muscle, three times a week. Leave a rest day between workouts.',
  progression: DOUBLE_PROGRESSION,
  goal: 'hypertrophy',
  level: 'beginner',
  equipment: ['barbell', 'dumbbell', 'machine', 'cable'],
  coverExerciseId: 'barbell-back-squat',
  daysPerWeek: 3,
  phases: SIX_WEEK_PHASES,
  rotation: [
    {
      name: 'Squat day',
      exercises: [
        ['barbell-back-squat', 3, 'heavy'],
        ['barbell-bench-press', 4, 'heavy'],
        ['cable-seated-row', 4, 'moderate'],
        ['machine-lying-leg-curl', 3, 'moderate'],
        ['dumbbell-lateral-raise', 3, 'light'],
        ['machine-standing-calf-raise', 3, 'light'],
      ],
    },
    {
      name: 'Hinge day',
      exercises: [
        ['barbell-romanian-deadlift', 4, 'heavy'],
        ['dumbbell-incline-bench-press', 3, 'moderate'],
        ['cable-lat-pulldown', 3, 'moderate'],
        ['machine-leg-press', 4, 'moderate'],
        ['cable-crunch', 3, 'light'],
      ],
    },
    {
      name: 'Press day',
      exercises: [
        ['barbell-overhead-press', 3, 'heavy'],
        ['dumbbell-bulgarian-split-squat', 3, 'moderate'],
        ['machine-chest-press', 3, 'moderate'],
        ['dumbbell-chest-supported-row', 3, 'moderate'],
        ['machine-seated-leg-curl', 3, 'moderate'],
        ['dumbbell-curl', 2, 'moderate'],
      ],
    },
  ],
});
