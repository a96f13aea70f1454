import { z } from 'zod';
import { createInjuryFixture, createWorkoutFixture, NOW } from '@test/fixtures/workouts';
import { openTestApplication } from '@test/support/openTestApplication';
import { completeSnapshot, listWorkoutIds } from '@test/support/storage';
import { recordEvent } from '@/application/usageAnalytics';
import { NewerFormatError } from '@/data/errors';
import { HOUR_MS } from '@/domain/calendar';

const injury = createInjuryFixture();

function createWorkout(id, hoursAgo) {
  return createWorkoutFixture({ 'pull-up': [{}] }, { id, startedAt: NOW - hoursAgo * HOUR_MS });
}

/** An injury and the workouts `old` and `new`, all in the snapshot. */
function openFilledApplication() {
  const application = openTestApplication();
  application.stores.injuries.updateValue(() => [injury]);
  const history = application.stores.history.getValue();
  history.saveWorkouts([createWorkout('old', 900), createWorkout('new', 2)]);
  completeSnapshot(application);
  const { services } = application;
  return { application, history, services, entries: services.keyValueStore.entries };
}

function replaceEntries(entries, newEntries) {
  entries.clear();
  newEntries.forEach((text, key) => entries.set(key, text));
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('reports nothing for an intact store', () => {
  const { services } = openFilledApplication();

  const report = openTestApplication(services).stores.damageReport.getValue();

  expect(report).toEqual({ restoredCount: 0, lostCount: 0 });
});

it('writes nothing at the launch of an intact store with queued analytics events', () => {
  const { application, services } = openFilledApplication();
  recordEvent(application, { name: 'app_open' });
  const set = jest.spyOn(services.keyValueStore, 'set');

  openTestApplication(services);

  expect(set).not.toHaveBeenCalled();
});

describe('an emptied store', () => {
  it('gets its workouts and other records back', () => {
    const { services, entries } = openFilledApplication();
    entries.clear();

    const restarted = openTestApplication(services);

    expect(listWorkoutIds(restarted)).toEqual(['new', 'old']);
    expect(restarted.stores.injuries.getValue()).toEqual([injury]);
  });

  it('is reported to the user', () => {
    const { services, entries } = openFilledApplication();
    entries.clear();

    const report = openTestApplication(services).stores.damageReport.getValue();

    expect(report).toEqual({ restoredCount: 4, lostCount: 0 });
  });

  it('does not get back a workout that was deleted a moment before', () => {
    const { services, history, entries } = openFilledApplication();
    history.removeWorkouts(['old']);
    entries.clear();

    expect(listWorkoutIds(openTestApplication(services))).toEqual(['new']);
  });

  it('does not get back any of many workouts that were deleted together', () => {
    const { application, services, history, entries } = openFilledApplication();
    const workouts = Array.from({ length: 60 }, (_, index) => createWorkout(`bulk-${index}`, 5));
    history.saveWorkouts(workouts);
    completeSnapshot(application);
    history.removeWorkouts(workouts.map(workout => workout.id));
    entries.clear();

    expect(listWorkoutIds(openTestApplication(services))).toEqual(['new', 'old']);
  });

  it('gets back a change whose snapshot update waited for the next launch', () => {
    const { services, history, entries } = openFilledApplication();
    history.saveWorkouts([createWorkout('newest', 1)]);
    completeSnapshot(openTestApplication(services));
    entries.clear();

    expect(listWorkoutIds(openTestApplication(services))).toEqual(['newest', 'new', 'old']);
  });

  it('is restored from a snapshot that was lost once and written again', () => {
    const { services, entries } = openFilledApplication();
    services.snapshotFiles.removeAllFiles();
    completeSnapshot(openTestApplication(services));
    entries.clear();

    expect(listWorkoutIds(openTestApplication(services))).toEqual(['new', 'old']);
  });
});

describe('a rolled-back store', () => {
  it('gets its later changes back', () => {
    const { application, services, history, entries } = openFilledApplication();
    const earlierEntries = new Map(entries);
    history.saveWorkouts([createWorkout('newest', 1)]);
    application.stores.injuries.updateValue(() => []);
    completeSnapshot(application);
    replaceEntries(entries, earlierEntries);

    const restarted = openTestApplication(services);

    expect(listWorkoutIds(restarted)).toEqual(['newest', 'new', 'old']);
    expect(restarted.stores.injuries.getValue()).toEqual([]);
  });

  it('does not show a deleted workout again', () => {
    const { services, history, entries } = openFilledApplication();
    const earlierEntries = new Map(entries);
    history.removeWorkouts(['old']);
    replaceEntries(entries, earlierEntries);

    expect(listWorkoutIds(openTestApplication(services))).toEqual(['new']);
  });
});

describe('a partly unreadable store', () => {
  it.each(['workout/old', 'index/months', 'snapshot-state'])('survives the loss of %s', key => {
    const { services, entries } = openFilledApplication();
    entries.delete(key);

    expect(listWorkoutIds(openTestApplication(services))).toEqual(['new', 'old']);
  });

  it('reads a damaged workout from the snapshot', () => {
    const { services, entries } = openFilledApplication();
    entries.set('workout/old', entries.get('workout/old').replace('weightKg', 'weig?tKg'));

    const workout = openTestApplication(services).stores.history.getValue().findWorkout('old');

    expect(workout.exercises[0].sets[0].weightKg).toBe(100);
  });

  it('rebuilds a damaged index', () => {
    const { services, entries } = openFilledApplication();
    entries.set('index/month/2027-01', '[{');
    const restarted = openTestApplication(services);

    listWorkoutIds(restarted);
    jest.runAllTimers();

    expect(listWorkoutIds(restarted)).toEqual(['new', 'old']);
  });

  it('reports a lost workout that had no copy yet', () => {
    const { services, history, entries } = openFilledApplication();
    history.saveWorkouts([createWorkout('newest', 1)]);
    entries.delete('workout/newest');

    const report = openTestApplication(services).stores.damageReport.getValue();

    expect(report).toEqual({ restoredCount: 0, lostCount: 1 });
  });
});

it('writes only the changed workout and the revision to the snapshot', () => {
  const { application, services, history } = openFilledApplication();
  const earlierFiles = new Map(services.snapshotFiles.files);

  history.saveWorkouts([createWorkout('newest', 1)]);
  completeSnapshot(application);

  const files = [...services.snapshotFiles.files];
  expect(files.filter(([name, text]) => earlierFiles.get(name) !== text)).toHaveLength(2);
});

describe('a damaged byte that leaves valid JSON', () => {
  it('in the key of a workout does not duplicate the workout', () => {
    const { services, entries } = openFilledApplication();
    entries.set('workout/olx', entries.get('workout/old'));
    entries.delete('workout/old');

    expect(listWorkoutIds(openTestApplication(services))).toEqual(['new', 'old']);
  });

  it('in the id of a workout is repaired from the snapshot', () => {
    const { services, entries } = openFilledApplication();
    entries.set('workout/old', entries.get('workout/old').replace('"old"', '"olx"'));

    const history = openTestApplication(services).stores.history.getValue();

    expect(history.findWorkout('old').id).toBe('old');
  });

  it('in a date of an index does not reach a screen', () => {
    const { services, entries } = openFilledApplication();
    const key = 'index/performances/pull-up/2027';
    entries.set(key, entries.get(key).replace('2027-01-13', '2027-01-1x'));
    const history = openTestApplication(services).stores.history.getValue();

    history.listPerformances('pull-up');
    jest.runAllTimers();

    expect(history.listPerformances('pull-up').at(-1).localDate).toBe('2027-01-13');
  });
});

describe('a format version above the supported one', () => {
  it('is repaired when the snapshot shows that nothing wrote it', () => {
    const { services, entries } = openFilledApplication();
    entries.set('format-version', '9');

    expect(listWorkoutIds(openTestApplication(services))).toEqual(['new', 'old']);
  });

  it.each([
    ['before its snapshot update', () => undefined],
    ['after its snapshot update', completeSnapshot],
  ])('is refused when a later version wrote it, %s', (_description, updateSnapshot) => {
    const { application, services } = openFilledApplication();
    application.database.write({ key: 'format-version', schema: z.int() }, 2);
    updateSnapshot(application);

    expect(() => openTestApplication(services)).toThrow(NewerFormatError);
  });
});
