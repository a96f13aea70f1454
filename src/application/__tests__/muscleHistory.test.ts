import { createWorkoutFixture, NOW } from '@test/fixtures/workouts';
import { openTestApplication } from '@test/support/openTestApplication';
import { findLastTrainedDate } from '@/application/muscleHistory';
import { readTrainingSources } from '@/application/trainingState';

function createBenchWorkout(startDate, set = {}) {
  const startedAt = new Date(`${startDate}T10:00`).getTime();
  return createWorkoutFixture({ 'barbell-bench-press': [set] }, { startedAt });
}

function createSources(workouts) {
  const { stores } = openTestApplication();
  stores.history.getValue().saveWorkouts(workouts);
  return readTrainingSources(stores, NOW);
}

it('finds the latest workout, however old', () => {
  const sources = createSources(['2024-03-01', '2025-06-02'].map(date => createBenchWorkout(date)));

  expect(findLastTrainedDate('chest', sources)).toBe('2025-06-02');
});

it('skips a workout with only warm-up sets', () => {
  const sources = createSources([
    createBenchWorkout('2027-01-04'),
    createBenchWorkout('2027-01-11', { kind: 'warmup' }),
  ]);

  expect(findLastTrainedDate('chest', sources)).toBe('2027-01-04');
});

it('finds nothing for a muscle that no logged exercise trains', () => {
  const sources = createSources([createBenchWorkout('2027-01-04')]);

  expect(findLastTrainedDate('calves', sources)).toBeUndefined();
});

it('counts the workout in progress', () => {
  const sources = { ...createSources([]), activeWorkout: createBenchWorkout('2027-01-13') };

  expect(findLastTrainedDate('chest', sources)).toBe('2027-01-13');
});
