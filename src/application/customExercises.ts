import { BUNDLED_EXERCISES } from '@/content/catalog';
import type { WorkoutHistory } from '@/data/history/workoutHistory';
import { removeById, upsertById } from '@/domain/collections';
import { createDuplicateFinder } from '@/domain/customExercise';
import type { Exercise } from '@/domain/exercise';
import { listExerciseIds, type FinishedWorkout, type WorkoutExercise } from '@/domain/workout';
import { conformRepRange, conformSetValues } from '@/domain/workoutPlan';
import type { Application } from './application';

/** Reads every finished workout that has `exerciseId`. */
export function listExerciseWorkouts(
  history: WorkoutHistory,
  exerciseId: string,
): FinishedWorkout[] {
  return history.listWorkouts(history.listPerformances(exerciseId));
}

/** Archived exercises keep their names, so that restoring one never makes a duplicate. */
export function createCatalogDuplicateFinder(
  { stores }: Application,
  exerciseId: string,
): (name: string) => Exercise | undefined {
  const exercises = [...BUNDLED_EXERCISES, ...stores.customExercises.getValue()];
  return createDuplicateFinder(exercises, exerciseId);
}

/** Gives the routines and the pending sets of `exercise` the targets of its new measurement. */
function conformTargets({ stores }: Application, exercise: Exercise): void {
  const conformEntry = <Entry extends Pick<WorkoutExercise, 'exerciseId' | 'repRange'>>(
    entry: Entry,
  ): Entry =>
    entry.exerciseId === exercise.id
      ? { ...entry, repRange: conformRepRange(entry.repRange, exercise) }
      : entry;

  stores.routines.updateValue(routines =>
    routines.map(routine => ({ ...routine, exercises: routine.exercises.map(conformEntry) })),
  );
  stores.activeWorkout.updateWorkout(workout => ({
    ...workout,
    exercises: workout.exercises.map(conformEntry).map(entry => ({
      ...entry,
      sets: entry.sets.map(set =>
        entry.exerciseId === exercise.id && !set.done ? conformSetValues(set, exercise) : set,
      ),
    })),
  }));
}

/** Adds or replaces `exercise`. A new measurement recomputes its records in the same transaction. */
export function saveCustomExercise(application: Application, exercise: Exercise): void {
  const { database, stores } = application;
  const stored = stores.customExercises.getValue().find(({ id }) => id === exercise.id);
  database.transact(() => {
    stores.customExercises.updateValue(exercises => upsertById(exercises, exercise));
    if (stored && stored.measurement !== exercise.measurement) {
      const history = stores.history.getValue();
      history.saveWorkouts(listExerciseWorkouts(history, exercise.id));
      conformTargets(application, exercise);
    }
  });
}

export function isExerciseInUse({ stores }: Application, exerciseId: string): boolean {
  const activeWorkout = stores.activeWorkout.getValue().workout;
  return [
    stores.history.getValue().listLoggedExerciseIds(),
    activeWorkout ? listExerciseIds(activeWorkout) : [],
    ...stores.routines.getValue().map(routine => routine.exercises.map(entry => entry.exerciseId)),
    ...stores.hiitCircuits.getValue().map(circuit => circuit.exerciseIds),
    ...stores.programRuns.getValue().map(run => Object.values(run.exerciseSwaps)),
  ].some(exerciseIds => exerciseIds.includes(exerciseId));
}

/** Removes the exercise and its preference. Throws if `isExerciseInUse`: archive it instead. */
export function deleteCustomExercise(application: Application, exerciseId: string): void {
  const { database, stores } = application;
  if (isExerciseInUse(application, exerciseId)) {
    throw new Error(`deleteCustomExercise requires an unused exercise, received "${exerciseId}"`);
  }
  database.transact(() => {
    stores.customExercises.updateValue(exercises => removeById(exercises, exerciseId));
    stores.exercisePreferences.updateValue(preferences =>
      preferences.filter(preference => preference.exerciseId !== exerciseId),
    );
  });
}
