import type { ExerciseDefinition } from '@/domain/exercise';

export const CRUNCHES_AND_LEG_RAISES: ExerciseDefinition[] = [
  {
    id: 'crunch',
    name: 'Crunch',
    aliases: [
      'Crunch (Weighted)',
      'Ab Crunch',
      'Abdominal Crunch',
      'Crunch (Stability Ball)',
      'Floor Crunch',
    ],
    type: 'isolation',
    equipment: ['bodyweight'],
    movementPattern: 'trunk-flexion',
    priority: 'staple',
    measurement: 'bodyweight-reps',
    muscleScores: { abs: 85, obliques: 30 },
    injuryTags: ['lower-back', 'neck'],
    steps: [
      'Lie on your back with your knees bent and your fingertips behind your ears.',
      'Breathe out and curl your shoulder blades off the floor.',
      'Pause, then uncurl slowly.',
    ],
    cues: ['Ribs toward your pelvis', 'Leave a fist of space under your chin'],
    mistakes: ['Pulling on the head', 'Nodding the neck while the trunk stays flat'],
  },
  {
    id: 'cable-crunch',
    name: 'Cable crunch',
    aliases: ['Kneeling Cable Crunch', 'Rope Crunch', 'Cable Ab Crunch'],
    type: 'isolation',
    equipment: ['cable'],
    movementPattern: 'trunk-flexion',
    priority: 'staple',
    measurement: 'weight-reps',
    muscleScores: { abs: 100, obliques: 40 },
    injuryTags: ['lower-back', 'neck', 'knee'],
    steps: [
      'Kneel facing a high pulley and hold the rope beside your head.',
      'Round your spine to bring your elbows toward your thighs.',
      'Uncurl until your abs stretch.',
    ],
    cues: ['Hips stay over your knees', 'Roll up like a carpet'],
    mistakes: ['Sitting back onto the heels', 'Pulling the rope with the arms'],
  },
];
