import type { ExerciseDefinition } from '@/domain/exercise';

export const TRUNK_ROTATIONS: ExerciseDefinition[] = [
  {
    id: 'russian-twist',
    name: 'Russian twist',
    aliases: ['Russian Twist (Weighted)', 'Russian Twist (Weight)', 'Russian Twist (Bodyweight)'],
    type: 'isolation',
    equipment: ['bodyweight'],
    movementPattern: 'trunk-rotation',
    priority: 'staple',
    measurement: 'bodyweight-reps',
    muscleScores: { obliques: 85, abs: 55 },
    injuryTags: ['lower-back', 'hip'],
    steps: [
      'Sit with your knees bent and lean back until your abs engage.',
      'Clasp your hands, or hold a weight, in front of your chest.',
      'Turn your ribs to one side, then to the other.',
    ],
    cues: ['Your chest follows your hands', 'Stay long through the spine'],
    mistakes: ['Moving only the arms', 'Slumping onto the tailbone'],
  },
];
