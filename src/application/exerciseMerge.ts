import { removeById } from '@/domain/collections';
import { canMergeInto } from '@/domain/customExercise';
import { getExercisePreference, type ExercisePreference } from '@/domain/exercisePreference';
import type { Application } from './application';
import { listExerciseWorkouts } from './customExercises';

/** Where both exercises have a setting, the target's wins. Both pinned notes are kept. */
function mergePreferences(
  preferences: readonly ExercisePreference[],
  sourceId: string,
  targetId: string,
): readonly ExercisePreference[] {
  const source = preferences.find(({ exerciseId }) => exerciseId === sourceId);
  if (!source) return preferences;
  const target = getExercisePreference(preferences, targetId);
  return [
    ...preferences.filter(preference => preference !== source && preference !== target),
    {
      exerciseId: targetId,
      restSec: target.restSec ?? source.restSec,
      unit: target.unit ?? source.unit,
      pinnedNote: [target.pinnedNote, source.pinnedNote].filter(Boolean).join('\n'),
      isExcludedFromBuilder: target.isExcludedFromBuilder || source.isExcludedFromBuilder,
    },
  ];
}

/**
 * Moves every use of the custom exercise `sourceId` to the bundled exercise `targetId` and deletes
 * the former, in one transaction.
 */
export function mergeExercise(
  { database, stores }: Application,
  sourceId: string,
  targetId: string,
): void {
  const { getExercise } = stores.catalog.getValue();
  if (!canMergeInto(getExercise(sourceId), getExercise(targetId))) {
    throw new RangeError(
      `mergeExercise requires a sourceId and a targetId that satisfy canMergeInto, received "${sourceId}" and "${targetId}"`,
    );
  }
  const replaceId = (exerciseId: string) => (exerciseId === sourceId ? targetId : exerciseId);
  const replaceExercises = <Owner extends { exercises: readonly { exerciseId: string }[] }>(
    owner: Owner,
  ): Owner => ({
    ...owner,
    exercises: owner.exercises.map(entry => ({
      ...entry,
      exerciseId: replaceId(entry.exerciseId),
    })),
  });

  database.transact(() => {
    const history = stores.history.getValue();
    history.saveWorkouts(listExerciseWorkouts(history, sourceId).map(replaceExercises));
    stores.activeWorkout.updateWorkout(replaceExercises);
    stores.routines.updateValue(routines => routines.map(replaceExercises));
    stores.hiitCircuits.updateValue(circuits =>
      circuits.map(circuit => ({ ...circuit, exerciseIds: circuit.exerciseIds.map(replaceId) })),
    );
    stores.programRuns.updateValue(runs =>
      runs.map(run => ({
        ...run,
        exerciseSwaps: Object.fromEntries(
          Object.entries(run.exerciseSwaps).map(([originalId, id]) => [originalId, replaceId(id)]),
        ),
      })),
    );
    stores.exercisePreferences.updateValue(preferences =>
      mergePreferences(preferences, sourceId, targetId),
    );
    stores.customExercises.updateValue(exercises => removeById(exercises, sourceId));
  });
}
