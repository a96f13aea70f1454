import { defineProgram } from './defineProgram';

export const FIVE_BY_FIVE = defineProgram({
  id: 'five-by-five',
  name: '5×5 strength',
  description:
    'Two barbell workouts that alternate three times a week. Leave a rest day between them.',
  progression:
    'Start light. When you complete every rep, add 2.5 kg (5 lb) next time, or twice that on the deadlift. After three misses in a row, take off 10%.',
  goal: 'strength',
  level: 'beginner',
  equipment: ['barbell'],
  coverExerciseId: 'barbell-deadlift',
  daysPerWeek: 3,
  phases: [
    'base',
    'base',
    'base',
    'base',
    'build',
    'build',
    'build',
    'deload',
    'build',
    'build',
    'peak',
    'peak',
  ],
  rotation: [
    {
      name: 'Workout A',
      exercises: [
        ['barbell-back-squat', 5, 'strength'],
        ['barbell-bench-press', 5, 'strength'],
        ['barbell-row', 5, 'strength'],
      ],
    },
    {
      name: 'Workout B',
      exercises: [
        ['barbell-back-squat', 5, 'strength'],
        ['barbell-overhead-press', 5, 'strength'],
        ['barbell-deadlift', 1, 'strength'],
      ],
    },
  ],
});
