import { createExerciseFixture, createWorkoutFixture, NOW } from '@test/fixtures/workouts';
import { openTestApplication } from '@test/support/openTestApplication';
import {
  deleteCustomExercise,
  isExerciseInUse,
  saveCustomExercise,
} from '@/application/customExercises';
import { mergeExercise } from '@/application/exerciseMerge';
import { listRecentExercises } from '@/application/recentExercises';
import { startWorkout } from '@/application/workoutLifecycle';
import { StorageWriteError } from '@/data/errors';
import { HOUR_MS } from '@/domain/calendar';
import { getExercisePreference } from '@/domain/exercisePreference';
import { planExercise } from '@/domain/workoutPlan';

const BENCH = 'barbell-bench-press';
const custom = createExerciseFixture({ id: 'custom', name: 'Flat press' });
const plannedExercises = [planExercise(custom, 1)];

/** Each way in which stored data can refer to `custom`. */
const USES = {
  workout: ({ stores }) =>
    stores.history.getValue().saveWorkouts([createWorkoutFixture({ custom: [{}] })]),
  'active workout': application =>
    startWorkout(application, { name: 'Workout', source: 'free', exercises: plannedExercises }),
  routine: ({ stores }) =>
    stores.routines.updateValue(() => [
      { id: 'routine', name: 'Push', exercises: plannedExercises },
    ]),
  circuit: ({ stores }) =>
    stores.hiitCircuits.updateValue(() => [
      {
        id: 'circuit',
        name: 'Fast',
        workSec: 20,
        restSec: 10,
        leadInSec: 0,
        rounds: 2,
        exerciseIds: ['custom'],
      },
    ]),
  'program swap': ({ stores }) =>
    stores.programRuns.updateValue(() => [
      {
        id: 'run',
        templateId: 'push-pull-legs',
        startDate: '2027-01-11',
        endDate: null,
        currentWeek: 1,
        currentDay: 1,
        status: 'active',
        skippedPositions: [],
        exerciseSwaps: { 'push-up': 'custom' },
      },
    ]),
};

function openWithCustomExercise(...uses) {
  const application = openTestApplication();
  saveCustomExercise(application, custom);
  uses.forEach(addUse => addUse(application));
  return application;
}

function listRecordKinds({ stores }, exerciseId) {
  return stores.history
    .getValue()
    .findExerciseSummary(exerciseId)
    .records.map(({ kind }) => kind);
}

describe('changing the measurement', () => {
  it('recomputes the records', () => {
    const application = openWithCustomExercise(USES.workout);

    saveCustomExercise(application, { ...custom, measurement: 'assisted-reps' });

    expect(listRecordKinds(application, 'custom')).toEqual(['maxReps']);
  });

  it('keeps the old measurement and records when the write fails', () => {
    const application = openWithCustomExercise(USES.workout);
    application.services.keyValueStore.failWritesAfter(0);

    expect(() =>
      saveCustomExercise(application, { ...custom, measurement: 'assisted-reps' }),
    ).toThrow(StorageWriteError);

    expect(application.stores.catalog.getValue().getExercise('custom').measurement).toBe(
      'weight-reps',
    );
    expect(listRecordKinds(application, 'custom')).toEqual(['e1rm', 'maxWeight', 'maxReps']);
  });

  it('turns the pending sets of the active workout into timed sets', () => {
    const application = openWithCustomExercise(USES['active workout']);

    saveCustomExercise(application, { ...custom, measurement: 'duration' });

    expect(application.stores.activeWorkout.getValue().workout.exercises).toMatchObject([
      { repRange: null, sets: [{ reps: 1, durationSec: 30 }] },
    ]);
  });

  it('prefills timed sets although the previous ones were counted', () => {
    const application = openWithCustomExercise(USES.workout);
    saveCustomExercise(application, { ...custom, measurement: 'duration' });

    const workout = USES['active workout'](application);

    expect(workout.exercises[0].sets).toMatchObject([{ weightKg: 100, reps: 1, durationSec: 30 }]);
  });

  it('removes the rep range from routines', () => {
    const application = openWithCustomExercise(USES.routine);

    saveCustomExercise(application, { ...custom, measurement: 'duration' });

    expect(application.stores.routines.getValue()[0].exercises[0].repRange).toBeNull();
  });
});

describe('deleting', () => {
  it('removes an unused exercise', () => {
    const application = openWithCustomExercise();

    deleteCustomExercise(application, 'custom');

    expect(application.stores.customExercises.getValue()).toEqual([]);
  });

  it.each(Object.entries(USES))('refuses an exercise with a use of kind: %s', (_, addUse) => {
    const application = openWithCustomExercise(addUse);

    expect(() => deleteCustomExercise(application, 'custom')).toThrow(
      'requires an unused exercise',
    );
  });
});

describe('merging', () => {
  it.each(Object.entries(USES))('moves a use of kind: %s', (_, addUse) => {
    const application = openWithCustomExercise(addUse);

    mergeExercise(application, 'custom', BENCH);

    expect(isExerciseInUse(application, 'custom')).toBe(false);
    expect(isExerciseInUse(application, BENCH)).toBe(true);
  });

  it('computes the records over the sets of both exercises', () => {
    const application = openWithCustomExercise(USES.workout);
    const history = application.stores.history.getValue();
    history.saveWorkouts([
      createWorkoutFixture(
        { [BENCH]: [{ weightKg: 90, reps: 6 }] },
        { startedAt: NOW - 48 * HOUR_MS },
      ),
    ]);

    mergeExercise(application, 'custom', BENCH);

    expect(history.findExerciseSummary(BENCH).records.slice(1)).toMatchObject([
      { kind: 'maxWeight', value: 100, previousValue: 90 },
      { kind: 'maxReps', value: 6 },
    ]);
  });

  it('prefers the settings of the target and keeps both pinned notes', () => {
    const application = openWithCustomExercise();
    application.stores.exercisePreferences.updateValue(() => [
      { ...getExercisePreference([], 'custom'), restSec: 90, unit: 'lb', pinnedNote: 'Pin 4' },
      { ...getExercisePreference([], BENCH), restSec: 180, pinnedNote: 'Wide grip' },
    ]);

    mergeExercise(application, 'custom', BENCH);

    expect(application.stores.exercisePreferences.getValue()).toEqual([
      {
        exerciseId: BENCH,
        restSec: 180,
        unit: 'lb',
        pinnedNote: 'Wide grip\nPin 4',
        isExcludedFromBuilder: false,
      },
    ]);
  });

  it.each([
    [0, { customCount: 1, isSourceUsed: true, isTargetUsed: false }],
    [3, { customCount: 0, isSourceUsed: false, isTargetUsed: true }],
  ])('is all or nothing after a kill that follows %i writes', (writeCount, expectedState) => {
    const application = openWithCustomExercise(...Object.values(USES));
    const { keyValueStore } = application.services;
    keyValueStore.failWritesAfter(writeCount);
    try {
      mergeExercise(application, 'custom', BENCH);
    } catch (error) {
      if (!(error instanceof StorageWriteError)) throw error;
    }
    keyValueStore.allowWrites();

    const restarted = openTestApplication(application.services);

    expect({
      customCount: restarted.stores.customExercises.getValue().length,
      isSourceUsed: isExerciseInUse(restarted, 'custom'),
      isTargetUsed: isExerciseInUse(restarted, BENCH),
    }).toEqual(expectedState);
  });

  it('refuses a bundled source', () => {
    expect(() => mergeExercise(openTestApplication(), 'push-up', BENCH)).toThrow(RangeError);
  });
});

it('leaves an archived exercise out of the recent ones', () => {
  const application = openWithCustomExercise(USES.workout);
  const { history, catalog } = application.stores;
  saveCustomExercise(application, { ...custom, isArchived: true });

  expect(listRecentExercises(history.getValue(), catalog.getValue().getExercise)).toEqual([]);
});
