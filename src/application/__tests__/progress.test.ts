import {
  listChartedExerciseIds,
  listRecordHolderIds,
  readExerciseTrend,
  readWeakPoints,
} from '@/application/progress';
import { createWorkoutFixture } from '@test/fixtures/workouts';
import { openTestApplication } from '@test/support/openTestApplication';

const BENCH = 'barbell-bench-press';
const TODAY = '2027-01-13';

const createWorkout = (start, sets) => createWorkoutFixture(sets, { startedAt: Date.parse(start) });

/** Restarts after saving, so that nothing is cached. */
function openHistory(workouts) {
  const { stores, services } = openTestApplication();
  stores.history.getValue().saveWorkouts(workouts);
  const history = openTestApplication(services).stores.history.getValue();
  return { history, getString: jest.spyOn(services.keyValueStore, 'getString') };
}

describe('two workouts on one date', () => {
  const workouts = [
    createWorkout('2027-01-12T08:00', { [BENCH]: [{ weightKg: 90, reps: 10 }] }),
    createWorkout('2027-01-12T18:00', { [BENCH]: [{ weightKg: 60, reps: 5 }] }),
  ];

  it.each([
    ['e1rm', 120],
    ['volume', 1200],
  ])('give one point of %s', (metric, value) => {
    expect(readExerciseTrend(openHistory(workouts).history, BENCH, metric)).toEqual([
      { date: '2027-01-12', value },
    ]);
  });
});

it('gives no estimated 1RM point for a day with only sets above 12 reps', () => {
  const { history } = openHistory([createWorkout('2027-01-12T08:00', { [BENCH]: [{ reps: 13 }] })]);

  expect(readExerciseTrend(history, BENCH, 'e1rm')).toEqual([]);
});

it('counts a lift towards weak points for 90 days', () => {
  const { history } = openHistory([
    createWorkout('2026-10-16T08:00', { [BENCH]: [{}] }),
    createWorkout('2026-10-15T08:00', { 'barbell-deadlift': [{}] }),
  ]);

  expect(readWeakPoints(history, TODAY).missingLifts).toEqual(['squat', 'deadlift', 'press']);
});

it('reads no workout for the all-time chart, the records and the weak points', () => {
  const { history, getString } = openHistory(
    ['2024', '2025', '2026'].map(year => createWorkout(`${year}-12-01T08:00`, { [BENCH]: [{}] })),
  );

  const points = readExerciseTrend(history, listChartedExerciseIds(history)[0], 'e1rm');
  listRecordHolderIds(history);
  readWeakPoints(history, TODAY);

  expect(points).toHaveLength(3);
  expect(getString).toHaveBeenCalled();
  expect(getString).not.toHaveBeenCalledWith(expect.stringMatching(/^workout\//));
});
