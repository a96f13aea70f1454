import type { ExerciseLookup } from './exercise';
import type { ExerciseSwaps, ProgramTemplate } from './program';
import { replacePlannedExercise, type PlannedExercise } from './workoutPlan';

/** Returns `template` with each swapped exercise replaced in every week, at the same index. */
export function applyExerciseSwaps(
  template: ProgramTemplate,
  swaps: ExerciseSwaps,
  getExercise: ExerciseLookup,
): ProgramTemplate {
  function applySwap(planned: PlannedExercise): PlannedExercise {
    const exerciseId = swaps[planned.exerciseId];
    return exerciseId === undefined
      ? planned
      : replacePlannedExercise(planned, getExercise(exerciseId));
  }

  return {
    ...template,
    weeks: template.weeks.map(week => ({
      ...week,
      days: week.days.map(day => ({ ...day, exercises: day.exercises.map(applySwap) })),
    })),
  };
}

/** Swapping an exercise for itself removes its swap. */
export function setExerciseSwap(
  swaps: ExerciseSwaps,
  templateExerciseId: string,
  replacementId: string,
): ExerciseSwaps {
  const entries = Object.entries({ ...swaps, [templateExerciseId]: replacementId });
  return Object.fromEntries(entries.filter(([fromId, toId]) => fromId !== toId));
}

/** Returns the exercises that share a day with `templateExerciseId`, which a swap would duplicate. */
export function listSwapExclusions(
  template: ProgramTemplate,
  swaps: ExerciseSwaps,
  templateExerciseId: string,
): string[] {
  const exerciseIds = template.weeks
    .flatMap(week => week.days)
    .map(day => day.exercises.map(planned => planned.exerciseId))
    .filter(dayExerciseIds => dayExerciseIds.includes(templateExerciseId))
    .flat()
    .filter(exerciseId => exerciseId !== templateExerciseId);
  return [...new Set(exerciseIds.map(exerciseId => swaps[exerciseId] ?? exerciseId))];
}
