import type { Exercise } from '@/domain/exercise';

/** Keeps a workout readable when the definition of its custom exercise is in quarantine. */
export function createUnknownExercise(exerciseId: string): Exercise {
  return {
    id: exerciseId,
    name: 'Unknown exercise',
    aliases: [],
    type: 'accessory',
    equipment: [],
    movementPattern: 'other',
    priority: 'niche',
    measurement: 'weight-reps',
    muscleScores: {},
    injuryTags: [],
    steps: [],
    cues: [],
    mistakes: [],
    photos: [],
    isCustom: true,
    isArchived: true,
  };
}
