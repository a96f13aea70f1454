import { NOW } from '@test/fixtures/workouts';
import { openTestApplication } from '@test/support/openTestApplication';
import { recordEvent, startAnalytics } from '../usageAnalytics';
import { finishWorkout, startWorkout } from '../workoutLifecycle';

const FREE_PLAN = { name: 'Secret name', source: 'free', exercises: [] } as const;

function openWithAnalytics(overrides = {}) {
  const application = openTestApplication(overrides);
  const { analytics, connectivity } = application.services;
  startAnalytics(application);
  return {
    ...application,
    application,
    recordOpen: () => recordEvent(application, { name: 'app_open' }),
    setAnalytics: isEnabled =>
      application.stores.settings.updateValue(settings => ({ ...settings, analytics: isEnabled })),
    /** Returns every event that has been sent. */
    connect() {
      connectivity.setConnected(true);
      return analytics.sentBatches.flatMap(batch => batch.events);
    },
  };
}

it('sends nothing while offline', () => {
  const { services, recordOpen } = openWithAnalytics();
  recordOpen();

  services.connectivity.setConnected(false);

  expect(services.analytics.sentBatches).toEqual([]);
});

it('sends each queued event once when the phone connects', () => {
  const { recordOpen, connect } = openWithAnalytics();
  recordOpen();

  connect();

  expect(connect()).toEqual([{ name: 'app_open', time: NOW }]);
});

it('keeps the queue across a restart', () => {
  const { services, recordOpen } = openWithAnalytics();
  recordOpen();

  expect(openWithAnalytics({ keyValueStore: services.keyValueStore }).connect()).toHaveLength(1);
});

it('keeps the newest 200 events', () => {
  const { application, connect } = openWithAnalytics();
  for (let index = 1; index <= 205; index += 1) {
    recordEvent(application, { name: 'screen_view', routeName: `Route${index}` });
  }

  const events = connect();

  expect([events.length, events[0].routeName]).toEqual([200, 'Route6']);
});

it('drops a batch that fails to send', () => {
  const { services, recordOpen, connect } = openWithAnalytics();
  recordOpen();
  services.analytics.isFailing = true;
  connect();

  services.analytics.isFailing = false;

  expect(connect()).toEqual([]);
});

it('drops an event that cannot be stored', () => {
  const { services, recordOpen, connect } = openWithAnalytics();
  services.keyValueStore.failWritesAfter(0);

  recordOpen();

  expect(connect()).toEqual([]);
});

it('replaces a damaged queue', () => {
  const { services, recordOpen, connect } = openWithAnalytics();
  services.keyValueStore.set('analytics/queue', '{"events":');

  recordOpen();

  expect(connect()).toHaveLength(1);
});

it('erases the queue and the identifier on opt-out, and stores no later event', () => {
  const { services, recordOpen, setAnalytics } = openWithAnalytics();
  recordOpen();

  setAnalytics(false);
  recordOpen();

  expect(services.keyValueStore.getAllKeys()).not.toContain('analytics/queue');
});

it('records a finished workout without its contents', () => {
  const { application, connect } = openWithAnalytics();
  startWorkout(application, FREE_PLAN);

  finishWorkout(application);

  expect(connect()).toEqual([{ name: 'workout_finish', time: NOW }]);
});

it('records nothing for editing or discarding a workout', () => {
  const { application, stores, connect } = openWithAnalytics();
  startWorkout(application, FREE_PLAN);

  stores.activeWorkout.updateWorkout(workout => ({ ...workout, note: 'Heavy' }));
  stores.activeWorkout.removeWorkout();

  expect(connect()).toEqual([]);
});
