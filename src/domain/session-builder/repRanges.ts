import type { Exercise, MovementPattern } from '@/domain/exercise';
import type { NumberRange } from '@/domain/numberRange';

const HIGH_REP_RANGE = { min: 12, max: 20 };
const LOW_REP_RANGE = { min: 6, max: 10 };

/** In these patterns a small muscle mass moves most of the body's weight. */
const DEMANDING_BODYWEIGHT_PATTERNS: readonly MovementPattern[] = [
  'vertical-pull',
  'horizontal-pull',
  'vertical-push',
  'dip',
  'knee-flexion',
  'trunk-stability',
];

/** Returns the rep range of an exercise whose load cannot be set, or undefined for any other. */
export function findFixedLoadRepRange(exercise: Exercise): NumberRange | undefined {
  if (exercise.measurement === 'bodyweight-reps') {
    const isDemanding = DEMANDING_BODYWEIGHT_PATTERNS.includes(exercise.movementPattern);
    return isDemanding ? LOW_REP_RANGE : HIGH_REP_RANGE;
  }
  const usesBand = exercise.measurement === 'weight-reps' && exercise.equipment.includes('band');
  return usesBand ? HIGH_REP_RANGE : undefined;
}
