import type { InjuryArea } from './injury';
import { MUSCLE_IDS, type MuscleId } from './muscle';

/** In session order. */
export const EXERCISE_TYPES = ['compound', 'accessory', 'isolation'] as const;

export const EQUIPMENT = [
  'bodyweight',
  'dumbbell',
  'barbell',
  'machine',
  'cable',
  'kettlebell',
  'band',
] as const;

export const EXERCISE_PRIORITIES = ['staple', 'common', 'niche'] as const;

/**
 * What a set records, and so what its `weightKg` means:
 * - `weight-reps`: the load, per hand for dumbbells.
 * - `bodyweight-reps`: optional load added to the body.
 * - `assisted-reps`: assistance, so less is harder.
 * - `duration`: optional load during a timed set.
 */
export const MEASUREMENTS = [
  'weight-reps',
  'bodyweight-reps',
  'assisted-reps',
  'duration',
] as const;

export const MOVEMENT_PATTERNS = [
  'horizontal-push',
  'incline-push',
  'vertical-push',
  'dip',
  'chest-fly',
  'horizontal-pull',
  'vertical-pull',
  'pullover',
  'shoulder-raise',
  'rear-delt-fly',
  'shoulder-rotation',
  'shrug',
  'elbow-flexion',
  'elbow-extension',
  'wrist',
  'neck',
  'squat',
  'lunge',
  'hinge',
  'hip-extension',
  'hip-abduction',
  'hip-adduction',
  'knee-extension',
  'knee-flexion',
  'calf-raise',
  'dorsiflexion',
  'trunk-flexion',
  'trunk-extension',
  'trunk-rotation',
  'trunk-stability',
  'carry',
  'olympic-lift',
  'conditioning',
  'other',
] as const;

export type ExerciseType = (typeof EXERCISE_TYPES)[number];
export type Equipment = (typeof EQUIPMENT)[number];
export type ExercisePriority = (typeof EXERCISE_PRIORITIES)[number];
export type Measurement = (typeof MEASUREMENTS)[number];
export type MovementPattern = (typeof MOVEMENT_PATTERNS)[number];

/** Involvement scores: integers in [0, 100]. An absent muscle scores 0. */
export type MuscleScores = Partial<Record<MuscleId, number>>;

/** The authored fields of an exercise. */
export type ExerciseDefinition = {
  id: string;
  name: string;
  aliases: readonly string[];
  type: ExerciseType;
  /** Every listed item is required. */
  equipment: readonly Equipment[];
  movementPattern: MovementPattern;
  priority: ExercisePriority;
  measurement: Measurement;
  muscleScores: MuscleScores;
  injuryTags: readonly InjuryArea[];
  steps: readonly string[];
  cues: readonly string[];
  mistakes: readonly string[];
};

export type Exercise = ExerciseDefinition & {
  /** Paths from the repository root. Empty for a custom exercise. */
  photos: readonly string[];
  isCustom: boolean;
  isArchived: boolean;
};

/** Resolves an exercise id, bundled or custom. */
export type ExerciseLookup = (exerciseId: string) => Exercise;

export type ExerciseMuscle = { muscleId: MuscleId; score: number; role: 'primary' | 'secondary' };

export const PRIMARY_SCORE_THRESHOLD = 60;

export function getMuscleScore(exercise: ExerciseDefinition, muscleId: MuscleId): number {
  return exercise.muscleScores[muscleId] ?? 0;
}

/** Returns the muscles that `exercise` works, by descending score. */
export function listExerciseMuscles(exercise: ExerciseDefinition): ExerciseMuscle[] {
  return MUSCLE_IDS.filter(muscleId => getMuscleScore(exercise, muscleId) > 0)
    .map((muscleId): ExerciseMuscle => {
      const score = getMuscleScore(exercise, muscleId);
      return { muscleId, score, role: score >= PRIMARY_SCORE_THRESHOLD ? 'primary' : 'secondary' };
    })
    .sort((first, second) => second.score - first.score);
}

/** Returns the ids of the primary muscles of `exercise`, by descending score. */
export function listPrimaryMuscleIds(exercise: ExerciseDefinition): MuscleId[] {
  return listExerciseMuscles(exercise)
    .filter(muscle => muscle.role === 'primary')
    .map(muscle => muscle.muscleId);
}
