import { findExerciseCautions } from '@/domain/cautions';
import {
  getMuscleScore,
  listPrimaryMuscleIds,
  type Exercise,
  type MovementPattern,
} from '@/domain/exercise';
import type { MuscleId } from '@/domain/muscle';
import { createRandomSource } from '@/domain/random';
import type { LimitingFactor, SessionRequest } from './session';

/** An exercise that matches the goal. */
export type Candidate = {
  exercise: Exercise;
  /** By descending score. */
  primaryMuscleIds: readonly MuscleId[];
  targetMuscleId: MuscleId;
  /** How well it suits its target muscle, whatever else is selected. */
  baseScore: number;
  /** Chosen only when no other exercise fits. */
  isFallback: boolean;
  /** Why it cannot be chosen, or null when it can. */
  blockedBy: LimitingFactor | null;
};

const POINTS_PER_MUSCLE_SCORE = 0.5;
const STAPLE_POINTS = 10;
const LOGGED_POINTS = 12;
/** A band's load cannot be measured, so weights come first where the user has both. */
const BAND_POINTS = -6;
/** Dips are too hard for many, and external rotations are a warm-up drill. */
const PATTERN_POINTS: Partial<Record<MovementPattern, number>> = {
  dip: -12,
  'shoulder-rotation': -8,
};

function findBlockingFactor(
  exercise: Exercise,
  { equipment, context }: SessionRequest,
): LimitingFactor | null {
  if (!exercise.equipment.every(item => equipment.includes(item))) {
    return 'equipment';
  }
  if (context.excludedExerciseIds.has(exercise.id)) {
    return 'exclusions';
  }
  return findExerciseCautions(exercise, context.injuries).length > 0 ? 'injuries' : null;
}

function computeBaseScore(exercise: Exercise, muscleId: MuscleId, isLogged: boolean): number {
  return (
    getMuscleScore(exercise, muscleId) * POINTS_PER_MUSCLE_SCORE +
    (exercise.priority === 'staple' ? STAPLE_POINTS : 0) +
    (PATTERN_POINTS[exercise.movementPattern] ?? 0) +
    (isLogged ? LOGGED_POINTS : 0) +
    (exercise.equipment.includes('band') ? BAND_POINTS : 0)
  );
}

/** Adds seeded noise in [0, `noisePoints`) to each base score. */
export function listCandidates(request: SessionRequest, noisePoints: number): Candidate[] {
  const { context, goal } = request;
  const generateNumber = createRandomSource(request.seed);
  return context.exercises
    .filter(exercise => !exercise.isArchived && exercise.movementPattern !== 'conditioning')
    .flatMap(exercise => {
      const primaryMuscleIds = listPrimaryMuscleIds(exercise);
      const targetMuscleId = goal.findTargetMuscle(primaryMuscleIds);
      if (!targetMuscleId) {
        return [];
      }
      const isLogged = context.loggedExerciseIds.has(exercise.id);
      return {
        exercise,
        primaryMuscleIds,
        targetMuscleId,
        baseScore:
          computeBaseScore(exercise, targetMuscleId, isLogged) + generateNumber() * noisePoints,
        isFallback: exercise.priority === 'niche' || exercise.movementPattern === 'olympic-lift',
        blockedBy: findBlockingFactor(exercise, request),
      };
    });
}
