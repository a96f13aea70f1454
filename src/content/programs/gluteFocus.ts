import { defineProgram, DOUBLE_PROGRESSION, EIGHT_WEEK_PHASES } from './defineProgram';

export const GLUTE_FOCUS = defineProgram({
  id: 'glute-focus',
  name: 'Glute focus',
  description:
    'Two lower days that thrust, squat, hinge and abduct, and two short upper days for balance.',
  progression: DOUBLE_PROGRESSION,
  goal: 'hypertrophy',
  level: 'intermediate',
  equipment: ['barbell', 'dumbbell', 'machine', 'cable', 'bodyweight'],
  coverExerciseId: 'barbell-hip-thrust',
  daysPerWeek: 4,
  phases: EIGHT_WEEK_PHASES,
  rotation: [
    {
      name: 'Glutes A',
      exercises: [
        ['barbell-hip-thrust', 4, 'heavy'],
        ['barbell-back-squat', 3, 'heavy'],
        ['machine-seated-leg-curl', 3, 'moderate'],
        ['machine-leg-extension', 2, 'light'],
        ['machine-hip-abduction', 2, 'light'],
      ],
    },
    {
      name: 'Upper A',
      exercises: [
        ['dumbbell-bench-press', 3, 'moderate'],
        ['cable-lat-pulldown', 3, 'moderate'],
        ['dumbbell-row', 2, 'moderate'],
        ['machine-chest-fly', 2, 'light'],
        ['dumbbell-lateral-raise', 3, 'light'],
      ],
    },
    {
      name: 'Glutes B',
      exercises: [
        ['barbell-romanian-deadlift', 4, 'heavy'],
        ['dumbbell-bulgarian-split-squat', 3, 'moderate'],
        ['machine-hip-thrust', 3, 'moderate'],
        ['machine-leg-extension', 2, 'light'],
        ['machine-standing-calf-raise', 3, 'light'],
      ],
    },
    {
      name: 'Upper B',
      exercises: [
        ['dumbbell-incline-bench-press', 3, 'moderate'],
        ['cable-seated-row', 3, 'moderate'],
        ['cable-close-grip-pulldown', 2, 'moderate'],
        ['push-up', 2, 'bodyweightHigh'],
        ['cable-face-pull', 2, 'light'],
        ['dead-bug', 3, 'bodyweightHigh'],
      ],
    },
  ],
});
