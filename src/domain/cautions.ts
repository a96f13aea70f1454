import type { ExerciseDefinition } from './exercise';
import type { Injury, InjuryArea } from './injury';
import type { MuscleId } from './muscle';

/** The muscles that cross or adjoin each area. */
const NEARBY_MUSCLES: Record<InjuryArea, readonly MuscleId[]> = {
  shoulder: ['shoulders', 'rear-delts', 'chest', 'traps', 'lats'],
  elbow: ['biceps', 'triceps', 'forearms'],
  wrist: ['forearms'],
  'lower-back': ['lower-back', 'obliques', 'glutes'],
  knee: ['quads', 'hamstrings', 'calves'],
  hip: ['glutes', 'adductors', 'hamstrings', 'quads'],
  ankle: ['calves', 'tibialis'],
  neck: ['neck', 'traps'],
};

export function listActiveInjuries(injuries: readonly Injury[]): Injury[] {
  return injuries.filter(injury => injury.status === 'active');
}

/** Returns the active injuries that `exercise` may aggravate. The side never narrows a caution. */
export function findExerciseCautions(
  exercise: ExerciseDefinition,
  injuries: readonly Injury[],
): Injury[] {
  return listActiveInjuries(injuries).filter(injury => exercise.injuryTags.includes(injury.area));
}

/** Returns the active injuries near `muscleId`. */
export function findMuscleCautions(muscleId: MuscleId, injuries: readonly Injury[]): Injury[] {
  return listActiveInjuries(injuries).filter(injury =>
    NEARBY_MUSCLES[injury.area].includes(muscleId),
  );
}

/** Returns the distinct `exercises` that may aggravate an active injury. */
export function listCautionedExercises<Item extends ExerciseDefinition>(
  exercises: readonly Item[],
  injuries: readonly Injury[],
): Item[] {
  return [...new Set(exercises)].filter(
    exercise => findExerciseCautions(exercise, injuries).length > 0,
  );
}
