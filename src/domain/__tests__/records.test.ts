import { createSetFixture } from '@test/fixtures/workouts';
import { estimateOneRepMax, exceedsRecord, findBestSets, getRecordValues } from '@/domain/records';

describe('estimateOneRepMax', () => {
  it.each([
    [100, 5, 116.667],
    [100, 1, 103.333],
    [60, 12, 84],
  ])('estimates %d kg × %d as %d kg', (weightKg, reps, expectedKg) => {
    expect(estimateOneRepMax(weightKg, reps)).toBeCloseTo(expectedKg, 3);
  });

  it.each([0, 13])('gives no estimate for %d reps', reps => {
    expect(estimateOneRepMax(100, reps)).toBeUndefined();
  });
});

describe('getRecordValues', () => {
  it.each([
    [
      'a weighted set',
      { weightKg: 60, reps: 6 },
      'weight-reps',
      { e1rm: 72, maxWeight: 60, maxReps: 6 },
    ],
    ['a set of 13 reps', { reps: 13 }, 'weight-reps', { maxWeight: 100, maxReps: 13 }],
    ['a 0 kg set', { weightKg: 0 }, 'bodyweight-reps', { maxReps: 5 }],
    ['an assisted set', { weightKg: 20 }, 'assisted-reps', { maxReps: 5 }],
    ['a timed set', { reps: 1, durationSec: 45 }, 'duration', { maxDuration: 45 }],
    ['a HIIT work phase', { reps: 0, durationSec: 45 }, 'duration', {}],
    ['a warm-up set', { kind: 'warmup' }, 'weight-reps', {}],
  ])('gives the values of %s', (_description, set, measurement, expectedValues) => {
    expect(getRecordValues(createSetFixture(set), measurement)).toEqual(expectedValues);
  });
});

it('keeps the earliest of two tied sets', () => {
  const sets = [createSetFixture({ id: 'first' }), createSetFixture({ id: 'second' })];

  expect(findBestSets(sets, 'weight-reps').e1rm.set.id).toBe('first');
});

it('takes floating-point error for a tie', () => {
  expect(exceedsRecord(0.1 + 0.2, 0.3)).toBe(false);
});
