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
