import type { ExerciseDefinition } from '@/domain/exercise';

export const HIP_ABDUCTION_AND_ADDUCTION: ExerciseDefinition[] = [
  {
    id: 'machine-hip-adduction',
    name: 'Machine hip adduction',
    aliases: [
      'Hip Adductor (Machine)',
      'Hip Adduction',
      'Hip Adductor',
      'Adductor Machine',
      'Adductor',
      'Seated Hip Adduction',
      'Thigh Adductor',
    ],
    type: 'isolation',
    equipment: ['machine'],
    movementPattern: 'hip-adduction',
    priority: 'staple',
    measurement: 'weight-reps',
    muscleScores: { adductors: 100 },
    injuryTags: ['hip'],
    steps: [
      'Sit with the pads inside your knees, opened to a comfortable stretch.',
      'Squeeze your legs together until the pads meet.',
      'Open them again slowly.',
    ],
    cues: ['Push with your thighs, not your feet', 'Widen the start over weeks'],
    mistakes: ['Starting wider than you can control', 'Letting the weight fling the legs open'],
  },
];
