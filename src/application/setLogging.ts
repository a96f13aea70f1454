import { applyContentEdit, completeSet, reopenSet } from '@/domain/activeWorkout';
import type { Exercise } from '@/domain/exercise';
import { findSetRecord } from '@/domain/setRecord';
import { listExerciseSets, type WorkoutExercise } from '@/domain/workout';
import { findSet, planReplacement, replaceRemainingSets } from '@/domain/workoutEditing';
import type { Application } from './application';
import { createActiveExercise } from './workoutLifecycle';

function isRecordSet({ stores }: Application, setId: string): boolean {
  const { workout } = stores.activeWorkout.getValue();
  const location = workout && findSet(workout, setId);
  if (!location) {
    return false;
  }
  const { exerciseId } = location.workoutExercise;
  const { measurement } = stores.catalog.getValue().getExercise(exerciseId);
  const records = stores.history.getValue().findExerciseSummary(exerciseId)?.records ?? [];
  const sets = listExerciseSets(workout, exerciseId);
  return findSetRecord(location.set, sets, measurement, records) !== undefined;
}

/** Ticks a set of the active workout and starts its rest. */
export function logSet(application: Application, setId: string): void {
  const { services, stores } = application;
  stores.activeWorkout.updateWorkout(workout =>
    completeSet(workout, setId, services.clock.getTime()),
  );
  services.haptics.play(isRecordSet(application, setId) ? 'success' : 'setDone');
}

export function unlogSet({ services, stores }: Application, setId: string): void {
  stores.activeWorkout.updateWorkout(workout => reopenSet(workout, setId));
  services.haptics.play('selection');
}

/** Hands the open sets of `workoutExercise`, with their position and targets, to `exercise`. */
export function swapActiveExercise(
  application: Application,
  workoutExercise: WorkoutExercise,
  exercise: Exercise,
): void {
  const openSets = workoutExercise.sets.filter(set => !set.done);
  const planned = planReplacement(workoutExercise, openSets, exercise);
  const replacement = createActiveExercise(application, planned);
  application.stores.activeWorkout.updateWorkout(workout => ({
    ...applyContentEdit(workout, content =>
      replaceRemainingSets(content, workoutExercise.id, replacement),
    ),
    selectedExerciseId: replacement.id,
  }));
}
