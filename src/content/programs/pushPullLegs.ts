import { defineProgram, DOUBLE_PROGRESSION, EIGHT_WEEK_PHASES } from './defineProgram';

export const PUSH_PULL_LEGS = defineProgram({
  id: 'push-pull-legs',
  name: 'Push / Pull / Legs',
  description: 'Six focused workouts that reach every muscle twice a week, with one rest day.',
  progression: DOUBLE_PROGRESSION,
  goal: 'hypertrophy',
  level: 'intermediate',
  equipment: ['barbell', 'dumbbell', 'machine', 'cable', 'bodyweight'],
  coverExerciseId: 'barbell-row',
  daysPerWeek: 6,
  phases: EIGHT_WEEK_PHASES,
  rotation: [
    {
      name: 'Push A',
      exercises: [
        ['barbell-bench-press', 4, 'heavy'],
        ['dumbbell-shoulder-press', 3, 'moderate'],
        ['cable-low-to-high-fly', 3, 'light'],
        ['dumbbell-lateral-raise', 3, 'light'],
        ['cable-triceps-pushdown', 3, 'moderate'],
      ],
    },
    {
      name: 'Pull A',
      exercises: [
        ['barbell-row', 4, 'heavy'],
        ['cable-lat-pulldown', 3, 'moderate'],
        ['cable-face-pull', 3, 'light'],
        ['barbell-curl', 3, 'moderate'],
        ['dumbbell-hammer-curl', 2, 'moderate'],
      ],
    },
    {
      name: 'Legs A',
      exercises: [
        ['barbell-back-squat', 4, 'heavy'],
        ['barbell-romanian-deadlift', 3, 'heavy'],
        ['machine-leg-extension', 3, 'light'],
        ['machine-lying-leg-curl', 3, 'moderate'],
        ['machine-standing-calf-raise', 5, 'moderate'],
        ['cable-crunch', 3, 'light'],
      ],
    },
    {
      name: 'Push B',
      exercises: [
        ['barbell-overhead-press', 3, 'heavy'],
        ['dumbbell-incline-bench-press', 4, 'moderate'],
        ['machine-chest-fly', 3, 'light'],
        ['cable-lateral-raise', 3, 'light'],
        ['cable-overhead-triceps-extension', 3, 'moderate'],
      ],
    },
    {
      name: 'Pull B',
      exercises: [
        ['pull-up', 4, 'bodyweightLow'],
        ['cable-seated-row', 3, 'moderate'],
        ['machine-reverse-fly', 3, 'light'],
        ['dumbbell-incline-curl', 3, 'moderate'],
        ['hanging-knee-raise', 3, 'bodyweightHigh'],
      ],
    },
    {
      name: 'Legs B',
      exercises: [
        ['barbell-deadlift', 3, 'strength'],
        ['machine-leg-press', 4, 'moderate'],
        ['dumbbell-bulgarian-split-squat', 3, 'moderate'],
        ['machine-seated-leg-curl', 4, 'moderate'],
        ['machine-seated-calf-raise', 5, 'light'],
      ],
    },
  ],
});
