import { readLogPages } from '@/application/workoutLog';
import { createEarlierWorkout } from '@test/fixtures/history';
import { getExercise } from '@test/fixtures/workouts';
import { openTestApplication } from '@test/support/openTestApplication';

/** One workout of 500 kg a day, up to Wednesday 13 January. */
function createSources(workoutCount) {
  const { stores } = openTestApplication();
  const workouts = Array.from({ length: workoutCount }, (_, daysAgo) =>
    createEarlierWorkout(daysAgo, { 'barbell-bench-press': [{}] }),
  );
  stores.history.getValue().saveWorkouts(workouts);
  return { history: stores.history.getValue(), getExercise };
}

const listVolumes = pages => pages.sections.map(section => section.totals?.volumeKg);

it('gives no totals for a week that continues on the next page', () => {
  expect(listVolumes(readLogPages(createSources(40), 1))).toEqual([
    1500,
    3500,
    3500,
    3500,
    undefined,
  ]);
});

it('completes that week with the next page', () => {
  expect(listVolumes(readLogPages(createSources(40), 2))[4]).toBe(3500);
});

it.each([
  [30, false],
  [31, true],
])('tells whether %i workouts have a second page', (workoutCount, hasNextPage) => {
  expect(readLogPages(createSources(workoutCount), 1).hasNextPage).toBe(hasNextPage);
});
