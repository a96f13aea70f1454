import type { ExerciseDefinition } from '@/domain/exercise';

export const SHOULDER_RAISES: ExerciseDefinition[] = [
  {
    id: 'dumbbell-lateral-raise',
    name: 'Dumbbell lateral raise',
    aliases: [
      'Lateral Raise',
      'Side Lateral Raise',
      'Side Raise',
      'Lat Raise',
      'Dumbbell Side Raise',
      'Dumbbell Side Lateral Raise',
      'Seated Lateral Raise (Dumbbell)',
      'Seated Lateral Raise',
      'Standing Lateral Raise (Dumbbell)',
    ],
    type: 'isolation',
    equipment: ['dumbbell'],
    movementPattern: 'shoulder-raise',
    priority: 'staple',
    measurement: 'weight-reps',
    muscleScores: { shoulders: 90, traps: 30, 'rear-delts': 20 },
    injuryTags: ['shoulder', 'neck'],
    steps: [
      'Stand with a dumbbell at each side and a slight bend in your elbows.',
      'Raise your arms out and a little forward.',
      'Stop at shoulder height.',
      'Lower for a count of two.',
    ],
    cues: ['Lead with your elbows', 'Reach for the walls'],
    mistakes: ['Swinging the weights up with the hips', 'Shrugging before the arms move'],
  },
];
