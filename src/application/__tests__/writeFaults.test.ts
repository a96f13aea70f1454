import { createWorkoutFixture } from '@test/fixtures/workouts';
import { openTestApplication } from '@test/support/openTestApplication';
import { completeSnapshot, readStoredValues } from '@test/support/storage';
import { createBackup } from '@/application/backup/createBackup';
import { restoreBackup } from '@/application/backup/restoreBackup';
import { finishWorkout, startWorkout } from '@/application/workoutLifecycle';
import { StorageWriteError } from '@/data/errors';
import { listSets } from '@/domain/workout';

const BENCH = 'barbell-bench-press';
/** More than the writes of any operation here, so that the last runs meet no fault. */
const WRITE_COUNTS = Array.from({ length: 32 }, (_, index) => index);

function saveWorkout({ stores }, id, sets) {
  stores.history.getValue().saveWorkouts([createWorkoutFixture({ [BENCH]: sets }, { id })]);
}

function tickSet({ stores }, setIndex) {
  stores.activeWorkout.updateWorkout(workout => ({
    ...workout,
    exercises: workout.exercises.map(exercise => ({
      ...exercise,
      sets: exercise.sets.with(setIndex, {
        ...exercise.sets[setIndex],
        done: true,
        completedAt: workout.startedAt,
      }),
    })),
  }));
  if (stores.activeWorkout.getValue().hasSaveError) {
    throw new StorageWriteError(['active-workout'], undefined);
  }
}

/** One logged set, and one done set in the active workout. */
function openTrainedApplication() {
  const application = openTestApplication();
  saveWorkout(application, 'logged', [{}]);
  const planned = { exerciseId: BENCH, setCount: 2, repRange: null, supersetId: null };
  startWorkout(application, { name: 'Push', source: 'free', exercises: [planned] });
  tickSet(application, 0);
  completeSnapshot(application);
  return application;
}

function countSets({ stores }) {
  const { workout } = stores.activeWorkout.getValue();
  return {
    logged: stores.history.getValue().listAllWorkouts().flatMap(listSets).length,
    active: workout ? listSets(workout).filter(set => set.done).length : 0,
  };
}

const otherPhone = openTestApplication();
saveWorkout(otherPhone, 'other', [{}, {}, {}]);

describe.each([
  ['autosave', application => tickSet(application, 1), { logged: 1, active: 2 }],
  ['Finish', application => finishWorkout(application), { logged: 2, active: 0 }],
  [
    'an edit',
    application => saveWorkout(application, 'logged', [{}, {}]),
    { logged: 2, active: 1 },
  ],
  [
    'a restore',
    application => restoreBackup(application, createBackup(otherPhone)),
    { logged: 4, active: 1 },
  ],
])('%s', (_name, runOperation, expectedCounts) => {
  function runWithFault(writeCount) {
    const application = openTrainedApplication();
    const { keyValueStore } = application.services;
    keyValueStore.failWritesAfter(writeCount);
    let isAcknowledged = true;
    try {
      runOperation(application);
      completeSnapshot(application);
    } catch (error) {
      expect(error).toBeInstanceOf(StorageWriteError);
      isAcknowledged = false;
    }
    return { isAcknowledged, services: application.services };
  }

  it('is stored whole when acknowledged and not at all otherwise, while the disk stays full', () => {
    for (const { isAcknowledged, services } of WRITE_COUNTS.map(runWithFault)) {
      const counts = countSets(openTestApplication(services));

      expect(counts).toEqual(isAcknowledged ? expectedCounts : { logged: 1, active: 1 });
    }
  });

  it('leaves correct indexes and no damage after a kill at any write', () => {
    for (const { services } of WRITE_COUNTS.map(runWithFault)) {
      services.keyValueStore.allowWrites();
      const { stores } = openTestApplication(services);
      const indexes = readStoredValues(services, 'index/');

      stores.history.getValue().rebuildIndexes();

      expect(indexes).toEqual(readStoredValues(services, 'index/'));
      expect(stores.damageReport.getValue()).toEqual({ restoredCount: 0, lostCount: 0 });
    }
  });
});
