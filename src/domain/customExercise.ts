import {
  listExerciseMuscles,
  type Equipment,
  type Exercise,
  type ExerciseMuscle,
  type ExerciseType,
  type Measurement,
  type MuscleScores,
} from './exercise';
import { createExerciseNameMatcher, normalizeExerciseName } from './exerciseName';
import type { InjuryArea } from './injury';
import type { MuscleId } from './muscle';

/** The fields of a custom exercise that the user edits. */
export type CustomExerciseDraft = {
  name: string;
  type: ExerciseType;
  measurement: Measurement;
  equipment: readonly Equipment[];
  primaryMuscleIds: readonly MuscleId[];
  secondaryMuscleIds: readonly MuscleId[];
  injuryTags: readonly InjuryArea[];
  /** One step a line. */
  stepsText: string;
};

export type RequiredDraftField = 'name' | 'primaryMuscleIds' | 'equipment';

/** A primary muscle counts a whole weekly set, and a secondary muscle half of one. */
const PRIMARY_SCORE = 80;
const SECONDARY_SCORE = 40;

export function toCustomExerciseDraft(exercise: Exercise): CustomExerciseDraft {
  const { name, type, measurement, equipment, injuryTags } = exercise;
  const listMuscleIds = (role: ExerciseMuscle['role']) =>
    listExerciseMuscles(exercise)
      .filter(muscle => muscle.role === role)
      .map(muscle => muscle.muscleId);
  return {
    name,
    type,
    measurement,
    equipment,
    injuryTags,
    primaryMuscleIds: listMuscleIds('primary'),
    secondaryMuscleIds: listMuscleIds('secondary'),
    stepsText: exercise.steps.join('\n'),
  };
}

/** Returns a custom exercise that has no muscles or equipment yet. */
export function createCustomExercise(id: string, name: string): Exercise {
  return {
    id,
    name,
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
    isArchived: false,
  };
}

/** A muscle that `draft` lists in both roles is primary. */
export function applyDraft(exercise: Exercise, draft: CustomExerciseDraft): Exercise {
  const { name, primaryMuscleIds, secondaryMuscleIds, stepsText, ...fields } = draft;
  const muscleScores: MuscleScores = {};
  for (const muscleId of secondaryMuscleIds) muscleScores[muscleId] = SECONDARY_SCORE;
  for (const muscleId of primaryMuscleIds) muscleScores[muscleId] = PRIMARY_SCORE;
  return {
    ...exercise,
    ...fields,
    name: name.trim().replace(/\s+/g, ' '),
    muscleScores,
    steps: stepsText
      .split('\n')
      .map(step => step.trim())
      .filter(step => step !== ''),
  };
}

/** Returns the first required field that is empty. A name needs a letter or a digit. */
export function findMissingField(draft: CustomExerciseDraft): RequiredDraftField | undefined {
  if (normalizeExerciseName(draft.name) === '') return 'name';
  if (draft.primaryMuscleIds.length === 0) return 'primaryMuscleIds';
  return draft.equipment.length === 0 ? 'equipment' : undefined;
}

/**
 * Returns a function that finds the one of `exercises`, other than `exerciseId`, that has a name.
 * Aliases do not count: they include grip and stance variants, which a user may log separately.
 */
export function createDuplicateFinder(
  exercises: readonly Exercise[],
  exerciseId: string,
): (name: string) => Exercise | undefined {
  const matchName = createExerciseNameMatcher(
    exercises
      .filter(exercise => exercise.id !== exerciseId)
      .map(exercise => ({ name: exercise.name, aliases: [], exercise })),
  );
  return name => matchName(name)?.exercise;
}

/**
 * Timed sets and counted sets cannot share records, so `target` must be of the same kind. Assistance
 * must stay assistance, or it would set weight records.
 */
export function canMergeInto(source: Exercise, target: Exercise): boolean {
  const isTimed = (exercise: Exercise) => exercise.measurement === 'duration';
  const keepsAssistance =
    source.measurement !== 'assisted-reps' || target.measurement === 'assisted-reps';
  return (
    source.isCustom && !target.isCustom && isTimed(source) === isTimed(target) && keepsAssistance
  );
}
