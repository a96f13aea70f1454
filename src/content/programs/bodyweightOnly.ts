import { defineProgram, SIX_WEEK_PHASES } from './defineProgram';

export const BODYWEIGHT_ONLY = defineProgram({
  id: 'bodyweight-only',
  name: 'Bodyweight only',
  description: 'Three full-body workouts. You need a pull-up bar, a low bar for rows, and a towel.',
  progression:
    'End each set one or two reps short of failure. When every set reaches the top of its range, lower more slowly or swap in a harder variation.',
  goal: 'hypertrophy',
  level: 'beginner',
  equipment: ['bodyweight'],
  coverExerciseId: 'pull-up',
  daysPerWeek: 3,
  phases: SIX_WEEK_PHASES,
  rotation: [
    {
      name: 'Workout A',
      exercises: [
        ['pull-up', 3, 'bodyweightLow'],
        ['push-up', 4, 'bodyweightHigh'],
        ['split-squat', 4, 'bodyweightHigh'],
        ['sliding-leg-curl', 4, 'bodyweightLow'],
        ['plank', 3, 'timed'],
      ],
    },
    {
      name: 'Workout B',
      exercises: [
        ['inverted-row', 4, 'bodyweightLow'],
        ['pike-push-up', 3, 'bodyweightLow'],
        ['step-up', 3, 'bodyweightHigh'],
        ['incline-push-up', 2, 'bodyweightHigh'],
        ['single-leg-hip-thrust', 4, 'bodyweightHigh'],
        ['single-leg-calf-raise', 3, 'bodyweightHigh'],
      ],
    },
    {
      name: 'Workout C',
      exercises: [
        ['chin-up', 3, 'bodyweightLow'],
        ['decline-push-up', 3, 'bodyweightLow'],
        ['reverse-lunge', 3, 'bodyweightHigh'],
        ['sliding-leg-curl', 4, 'bodyweightLow'],
        ['hanging-knee-raise', 3, 'bodyweightHigh'],
      ],
    },
  ],
});
