import {
  createExerciseFixture,
  createWorkoutFixture,
  NOW,
  repeatSet,
} from '@test/fixtures/workouts';
import { HOUR_MS } from '@/domain/calendar';
import {
  computeHoursUntilReady,
  computeReadiness,
  getReadinessLevel,
  listFatigueSources,
} from '@/domain/readiness';

const press = createExerciseFixture({ id: 'press', muscleScores: { chest: 100, triceps: 45 } });

function createPressWorkout(hoursAgo, sets) {
  return createWorkoutFixture({ press: sets }, { startedAt: NOW - hoursAgo * HOUR_MS });
}

function createInput(workouts, sleepHours?) {
  return { workouts, getExercise: () => press, now: NOW, sleepHours };
}

describe('computeReadiness', () => {
  it('is 100 with no workouts', () => {
    expect(computeReadiness(createInput([])).chest).toBe(100);
  });

  it('costs each muscle a tenth of its score for each fresh hard set, rounded down', () => {
    const readiness = computeReadiness(createInput([createPressWorkout(0, repeatSet(3))]));

    expect(readiness).toMatchObject({ chest: 70, triceps: 86, quads: 100 });
  });

  it.each([
    [48, 60],
    [96, 80],
    [168, 92],
    [168.01, 100],
  ])('is, %d hours after 8 sets, %d', (hoursAgo, expectedReadiness) => {
    const input = createInput([createPressWorkout(hoursAgo, repeatSet(8))]);

    expect(computeReadiness(input).chest).toBe(expectedReadiness);
  });

  it('stops at 0', () => {
    expect(computeReadiness(createInput([createPressWorkout(0, repeatSet(15))], 4)).chest).toBe(0);
  });

  it.each([
    ['a warm-up set', { kind: 'warmup' }],
    ['a set that is not done', { done: false, completedAt: null }],
    ['a set of 0 reps', { reps: 0 }],
    ['a set in the future', { completedAt: NOW + 1 }],
  ])('ignores %s', (_description, set) => {
    expect(computeReadiness(createInput([createPressWorkout(0, [set])])).chest).toBe(100);
  });

  it.each([
    [5.9, 90],
    [6, 100],
  ])('is, after %d hours of sleep, %d', (sleepHours, expectedReadiness) => {
    expect(computeReadiness(createInput([], sleepHours)).chest).toBe(expectedReadiness);
  });

  it('counts elapsed hours across a daylight saving change', () => {
    const startedAt = new Date(2027, 2, 13, 12).getTime();
    const workout = createWorkoutFixture({ press: repeatSet(8) }, { startedAt });
    const now = new Date(2027, 2, 15, 13).getTime();

    expect(computeReadiness({ ...createInput([workout]), now }).chest).toBe(60);
  });
});

it.each([
  [70, 'high'],
  [69, 'medium'],
  [40, 'medium'],
  [39, 'low'],
])('gives readiness %d the level %s', (readiness, expectedLevel) => {
  expect(getReadinessLevel(readiness)).toBe(expectedLevel);
});

describe('computeHoursUntilReady', () => {
  it('is 0 for a muscle that is ready', () => {
    expect(computeHoursUntilReady('chest', createInput([]))).toBe(0);
  });

  it('is one half-life when fatigue has to halve', () => {
    const input = createInput([createPressWorkout(0, repeatSet(6))]);

    expect(computeHoursUntilReady('chest', input)).toBe(48);
  });

  it('ends the sleep penalty at midnight', () => {
    const input = createInput([createPressWorkout(0, repeatSet(3))], 5);

    expect(computeHoursUntilReady('chest', input)).toBe(6);
  });
});

it('lists the workouts that fatigue a muscle, the largest cause first', () => {
  const older = createPressWorkout(48, repeatSet(2));
  const newer = createPressWorkout(0, repeatSet(2));
  const expired = createPressWorkout(200, repeatSet(2));

  expect(listFatigueSources('chest', createInput([expired, older, newer]))).toEqual([
    { workout: newer, fatigue: 20 },
    { workout: older, fatigue: 10 },
  ]);
});
