import { openApplication } from '@/application/openApplication';
import { computeTrainingState, readTrainingSources } from '@/application/trainingState';
import { readLogPages } from '@/application/workoutLog';
import { createEarlierWorkout } from '@test/fixtures/history';
import { NOW } from '@test/fixtures/workouts';
import { openTestApplication } from '@test/support/openTestApplication';
import { completeSnapshot } from '@test/support/storage';

/** Launches on one workout a day, calls `readScreen`, and counts the workouts read since launch. */
function countWorkoutReads(workoutCount, readScreen) {
  const application = openTestApplication();
  const workouts = Array.from({ length: workoutCount }, (_, daysAgo) =>
    createEarlierWorkout(daysAgo, { 'barbell-bench-press': [{}] }),
  );
  application.stores.history.getValue().saveWorkouts(workouts);
  completeSnapshot(application);
  const getString = jest.spyOn(application.services.keyValueStore, 'getString');

  readScreen(readTrainingSources(openApplication(application.services).stores, NOW));

  return getString.mock.calls.filter(([key]) => key.startsWith('workout/')).length;
}

describe.each([100, 1000])('with %i workouts', workoutCount => {
  it('launch reads only those that ended in the last 7 days', () => {
    expect(countWorkoutReads(workoutCount, computeTrainingState)).toBe(8);
  });

  it('the first Log page reads 30', () => {
    expect(countWorkoutReads(workoutCount, sources => readLogPages(sources, 1))).toBe(30);
  });
});

it('deleting a first workout reads no year between its own and the last', () => {
  const { services, stores } = openTestApplication();
  const workouts = [1500, 1499, 1100, 700, 1].map((daysAgo, index) =>
    createEarlierWorkout(daysAgo, { 'barbell-bench-press': [{ weightKg: 60 + 10 * index }] }),
  );
  stores.history.getValue().saveWorkouts(workouts);
  const history = openApplication(services).stores.history.getValue();
  const getString = jest.spyOn(services.keyValueStore, 'getString');

  history.removeWorkouts([workouts[0].id]);

  const keys = getString.mock.calls.flat().filter(key => key.startsWith('index/performances/'));
  expect([...new Set(keys.map(key => key.slice(-4)))]).toEqual(['2022', '2027']);
});
