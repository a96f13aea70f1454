import type { ExerciseDefinition } from '@/domain/exercise';

export const HIP_EXTENSIONS: ExerciseDefinition[] = [
  {
    id: 'barbell-hip-thrust',
    name: 'Barbell hip thrust',
    aliases: ['Hip Thrust'],
    type: 'compound',
    equipment: ['barbell'],
    movementPattern: 'hip-extension',
    priority: 'staple',
    measurement: 'weight-reps',
    muscleScores: { glutes: 100, hamstrings: 35, quads: 30, adductors: 25 },
    injuryTags: ['hip', 'lower-back'],
    steps: [
      'Sit with your shoulder blades against a bench and a padded bar across your hips.',
      'Plant your feet so that your shins will be vertical at the top.',
      'Drive your hips up until your torso is level.',
      'Pause, then lower your hips toward the floor.',
    ],
    cues: ['Chin tucked, eyes forward', 'Tuck your tailbone at the top'],
    mistakes: ['Arching the back instead of extending the hips', 'Pushing from the toes'],
  },
  {
    id: 'glute-bridge',
    name: 'Glute bridge',
    aliases: ['Bridge', 'Hip Bridge', 'Glute Bridge (Bodyweight)', 'Glute Bridge (Weighted)'],
    type: 'accessory',
    equipment: ['bodyweight'],
    movementPattern: 'hip-extension',
    priority: 'staple',
    measurement: 'bodyweight-reps',
    muscleScores: { glutes: 80, hamstrings: 35, 'lower-back': 20 },
    injuryTags: ['hip', 'lower-back'],
    steps: [
      'Lie on your back with your knees bent and your heels near your hips.',
      'Lift your hips until you are straight from knees to shoulders.',
      'Squeeze for two seconds and lower.',
    ],
    cues: ['Flatten your back before you lift', 'Drive through your heels'],
    mistakes: ['Pushing the ribs up', 'Setting the feet so far out that the hamstrings cramp'],
  },
];
