import { createWorkoutFixture, NOW } from '@test/fixtures/workouts';
import { openTestApplication } from '@test/support/openTestApplication';
import { createPastWorkout } from '@/application/finishedWorkoutEditing';
import { findLastTrainedDate } from '@/application/muscleHistory';
import { readWeakPoints } from '@/application/progress';
import { readTrainingSources } from '@/application/trainingState';

const BENCH = 'barbell-bench-press';

function createBenchWorkout(start, weightKg, overrides = {}) {
  const startedAt = Date.parse(start);
  return createWorkoutFixture({ [BENCH]: [{ weightKg }] }, { startedAt, ...overrides });
}

function openSources(workouts) {
  const { stores } = openTestApplication();
  stores.history.getValue().saveWorkouts(workouts);
  return readTrainingSources(stores, NOW);
}

describe('a workout that an import or a wrong clock dated in the future', () => {
  const futureWorkout = createBenchWorkout('2031-05-01T10:00', 60);
  const workouts = [createBenchWorkout('2027-01-11T10:00', 100), futureWorkout];

  it('is not the previous performance', () => {
    const { history } = openSources(workouts);

    expect(history.listPreviousSets(BENCH)).toMatchObject([{ weightKg: 100 }]);
  });

  it('is not the date on which a muscle was last trained', () => {
    expect(findLastTrainedDate('chest', openSources(workouts))).toBe('2027-01-11');
  });

  it('does not count towards weak points', () => {
    const { history } = openSources([futureWorkout]);

    expect(readWeakPoints(history, '2027-01-13').missingLifts).toContain('bench');
  });
});

it.each([
  ['later today, as an import with no time can be', '2027-01-13T20:00', '2027-01-13'],
  ['tomorrow in the time zone where it was logged', '2027-01-13T10:00', '2027-01-14'],
])('takes the previous performance from a workout dated %s', (_description, start, localDate) => {
  const { history } = openSources([createBenchWorkout(start, 100, { localDate })]);

  expect(history.listPreviousSets(BENCH)).toMatchObject([{ weightKg: 100 }]);
});

it('dates a past workout today when it is opened from a future day', () => {
  const workout = createPastWorkout(openTestApplication(), 'Workout', '2031-05-01');

  expect(workout).toMatchObject({ localDate: '2027-01-13', endedAt: NOW });
});
