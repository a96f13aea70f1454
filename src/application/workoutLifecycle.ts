import { toLocalDate, type Timestamp } from '@/domain/calendar';
import { getExercisePreference } from '@/domain/exercisePreference';
import { applyTargets } from '@/domain/progression';
import {
  toFinishedWorkout,
  type ActiveWorkout,
  type FinishedWorkout,
  type WorkoutExercise,
  type WorkoutReference,
} from '@/domain/workout';
import {
  createSet,
  getDefaultRestSec,
  prefillSets,
  type PlannedExercise,
  type WorkoutPlan,
} from '@/domain/workoutPlan';
import type { Application } from './application';
import { findProgression } from './exerciseProgression';
import { advanceRunOfWorkout, isDeloadWorkout } from './programRuns';

/** Returns `planned` with its rows prefilled from the previous performance. */
export function createWorkoutExercise(
  { services, stores }: Application,
  planned: PlannedExercise,
  before?: WorkoutReference,
): WorkoutExercise {
  const exercise = stores.catalog.getValue().getExercise(planned.exerciseId);
  const preference = getExercisePreference(stores.exercisePreferences.getValue(), exercise.id);
  const previousSets = stores.history.getValue().listPreviousSets(exercise.id, before);
  return {
    id: services.createId(),
    exerciseId: exercise.id,
    note: '',
    restSec: preference.restSec ?? getDefaultRestSec(exercise),
    supersetId: planned.supersetId,
    repRange: planned.repRange,
    sets: prefillSets(planned, exercise, previousSets).map(values =>
      createSet(services.createId(), values),
    ),
  };
}

/** Like `createWorkoutExercise`, with today's progression applied to the rows for `workout`. */
export function createActiveExercise(
  application: Application,
  planned: PlannedExercise,
  workout = application.stores.activeWorkout.getValue().workout,
): WorkoutExercise {
  const { catalog, exercisePreferences, history, settings } = application.stores;
  const workoutExercise = createWorkoutExercise(application, planned);
  if (workout && isDeloadWorkout(application.stores, workout)) {
    return workoutExercise;
  }
  const exercise = catalog.getValue().getExercise(planned.exerciseId);
  const unit =
    getExercisePreference(exercisePreferences.getValue(), exercise.id).unit ??
    settings.getValue().unit;
  const progression = findProgression(history.getValue(), {
    exercise,
    repRange: planned.repRange,
    unit,
  });
  return {
    ...workoutExercise,
    sets: applyTargets(workoutExercise.sets, progression?.targets ?? []),
  };
}

export function startWorkout(application: Application, plan: WorkoutPlan): ActiveWorkout {
  const { services, stores } = application;
  const activeWorkout = stores.activeWorkout.getValue().workout;
  if (activeWorkout) {
    throw new Error(`startWorkout requires no active workout, found "${activeWorkout.id}"`);
  }
  const startedAt = services.clock.getTime();
  const emptyWorkout: ActiveWorkout = {
    id: services.createId(),
    name: plan.name,
    note: '',
    source: plan.source,
    status: 'in_progress',
    startedAt,
    endedAt: null,
    localDate: toLocalDate(startedAt),
    programRunId: plan.program?.runId ?? null,
    programPosition: plan.program?.position ?? null,
    exercises: [],
    restTimer: null,
    holdTimer: null,
    selectedExerciseId: null,
    editedSetIds: [],
  };
  const exercises = plan.exercises.map(planned =>
    createActiveExercise(application, planned, emptyWorkout),
  );
  const workout = { ...emptyWorkout, exercises };
  stores.activeWorkout.setWorkout(workout);
  return workout;
}

export function addExercisesToActiveWorkout(
  application: Application,
  plannedExercises: readonly PlannedExercise[],
): void {
  const exercises = plannedExercises.map(planned => createActiveExercise(application, planned));
  application.stores.activeWorkout.updateWorkout(workout => ({
    ...workout,
    exercises: [...workout.exercises, ...exercises],
  }));
}

/** Moves the active workout to the history. After a `StorageWriteError` it is still active. */
export function finishWorkout(
  { services, database, stores }: Application,
  endedAt: Timestamp = services.clock.getTime(),
): FinishedWorkout {
  const activeWorkout = stores.activeWorkout.getValue().workout;
  if (!activeWorkout) {
    throw new Error('finishWorkout requires an active workout');
  }
  const workout = toFinishedWorkout(activeWorkout, endedAt);
  database.transact(() => {
    stores.history.getValue().saveWorkouts([workout]);
    advanceRunOfWorkout(stores, workout);
    stores.activeWorkout.removeWorkout();
  });
  return workout;
}
