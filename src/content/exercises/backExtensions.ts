import type { ExerciseDefinition } from '@/domain/exercise';

export const BACK_EXTENSIONS: ExerciseDefinition[] = [
  {
    id: 'back-extension',
    name: 'Back extension',
    aliases: [
      'Back Extension (Hyperextension)',
      'Back Extension (Weighted Hyperextension)',
      'Hyperextension',
      'Back Extension (Weighted)',
      '45 Degree Back Extension',
      'Roman Chair Back Extension',
    ],
    type: 'accessory',
    equipment: ['bodyweight'],
    movementPattern: 'trunk-extension',
    priority: 'staple',
    measurement: 'bodyweight-reps',
    muscleScores: { 'lower-back': 100, glutes: 55, hamstrings: 55 },
    injuryTags: ['lower-back', 'hip'],
    steps: [
      'Set the pad of a 45-degree bench just below your hip bones and hook your heels in.',
      'Cross your arms and fold forward.',
      'Raise your torso until it lines up with your legs.',
    ],
    cues: ['Stop at a straight line', 'Move at an even pace'],
    mistakes: ['Swinging up into a deep arch', "Setting the pad so high that the hips can't bend"],
  },
];
