import type { ExerciseDefinition } from '@/domain/exercise';

export const SHRUGS_AND_NECK: ExerciseDefinition[] = [
  {
    id: 'dumbbell-shrug',
    name: 'Dumbbell shrug',
    aliases: ['Shrug', 'Shoulder Shrug'],
    type: 'isolation',
    equipment: ['dumbbell'],
    movementPattern: 'shrug',
    priority: 'staple',
    measurement: 'weight-reps',
    muscleScores: { traps: 95, forearms: 35, neck: 20 },
    injuryTags: ['neck', 'shoulder'],
    steps: [
      'Stand with a heavy dumbbell at each side.',
      'Lift your shoulders as high as they go.',
      'Hold for a second.',
      'Lower until your traps stretch.',
    ],
    cues: ['Shoulders to your ears', 'Arms hang like ropes'],
    mistakes: ['Rolling the shoulders in circles', 'Poking the head forward'],
  },
  {
    id: 'neck-curl',
    name: 'Lying neck curl',
    aliases: ['Neck Curl', 'Neck Flexion', 'Lying Neck Curls (Weighted)'],
    type: 'isolation',
    equipment: ['bodyweight'],
    movementPattern: 'neck',
    priority: 'common',
    measurement: 'bodyweight-reps',
    muscleScores: { neck: 95, abs: 10 },
    injuryTags: ['neck'],
    steps: [
      'Lie face up on a flat bench with your head just past the end.',
      'Tuck your chin.',
      'Curl your head toward your chest.',
      'Lower slowly until your head is level with your body.',
    ],
    cues: ['Make a double chin first', 'Master high reps before adding any load'],
    mistakes: ['Jerking the head up', 'Letting the head hang far below the bench'],
  },
];
