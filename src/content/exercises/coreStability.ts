import type { ExerciseDefinition } from '@/domain/exercise';

export const CORE_STABILITY: ExerciseDefinition[] = [
  {
    id: 'plank',
    name: 'Plank',
    aliases: ['Front Plank', 'Forearm Plank', 'Elbow Plank', 'Plank (Weighted)', 'Plank Hold'],
    type: 'accessory',
    equipment: ['bodyweight'],
    movementPattern: 'trunk-stability',
    priority: 'staple',
    measurement: 'duration',
    muscleScores: { abs: 75, obliques: 45, shoulders: 20, glutes: 15 },
    injuryTags: ['shoulder', 'lower-back'],
    steps: [
      'Rest on your forearms with your elbows under your shoulders.',
      'Step back until your body is straight from head to heels.',
      'Tighten your abs and glutes and hold, breathing steadily.',
    ],
    cues: ['Drag your elbows toward your toes', 'End the set when your hips drop'],
    mistakes: ['Hanging on the lower back', 'Holding your breath'],
  },
];
