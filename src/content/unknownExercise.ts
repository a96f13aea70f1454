import { createCustomExercise } from '@/domain/customExercise';
import type { Exercise } from '@/domain/exercise';

/** Keeps a workout readable when the definition of its custom exercise is in quarantine. */
export function createUnknownExercise(exerciseId: string): Exercise {
  return { ...createCustomExercise(exerciseId, 'Unknown exercise'), isArchived: true };
}
