import type { ExerciseDefinition } from '@/domain/exercise';

export const FOREARMS_AND_CARRIES: ExerciseDefinition[] = [
  {
    id: 'dumbbell-wrist-curl',
    name: 'Dumbbell wrist curl',
    aliases: [
      'Seated Palms Up Wrist Curl (Dumbbell)',
      'Seated Palms Up Wrist Curl',
      'Wrist Curl',
      'Seated Wrist Curl (Dumbbell)',
    ],
    type: 'isolation',
    equipment: ['dumbbell'],
    movementPattern: 'wrist',
    priority: 'staple',
    measurement: 'weight-reps',
    muscleScores: { forearms: 95 },
    injuryTags: ['wrist', 'elbow'],
    steps: [
      'Sit on a bench with your forearms on your thighs, palms up and wrists past your knees.',
      'Let the dumbbells bend your wrists back.',
      'Curl your hands up as far as they go.',
    ],
    cues: ['Forearms stay on your legs', 'Use light weights and high reps'],
    mistakes: ['Helping with the elbows', 'Bouncing out of the stretch'],
  },
];
