import { createExerciseFixture, createWorkoutFixture, repeatSet } from '@test/fixtures/workouts';
import { computeWeeklyVolume, getVolumeStatus, resolveVolumeTargets } from '@/domain/volume';

const getExercise = () =>
  createExerciseFixture({ muscleScores: { chest: 60, triceps: 59, shoulders: 30, abs: 29 } });

describe('computeWeeklyVolume', () => {
  it('credits a whole set from score 60, half a set from 30, and nothing below', () => {
    const workout = createWorkoutFixture({ press: repeatSet(3) });

    expect(computeWeeklyVolume([workout], '2027-01-13', getExercise)).toMatchObject({
      chest: 3,
      triceps: 1.5,
      shoulders: 1.5,
      abs: 0,
    });
  });

  it('counts only hard sets', () => {
    const sets = [{}, { kind: 'warmup' }, { done: false }, { reps: 0 }];
    const workout = createWorkoutFixture({ press: sets });

    expect(computeWeeklyVolume([workout], '2027-01-13', getExercise).chest).toBe(1);
  });

  it.each([
    ['2026-12-27', 0],
    ['2026-12-28', 1],
    ['2027-01-03', 1],
    ['2027-01-04', 0],
  ])(
    'counts a set of %s %d times in the ISO week of 1 January 2027',
    (localDate, expectedCount) => {
      const workout = createWorkoutFixture({ press: [{}] }, { localDate });

      expect(computeWeeklyVolume([workout], '2027-01-01', getExercise).chest).toBe(expectedCount);
    },
  );
});

it.each([
  [9.5, 'under'],
  [10, 'inRange'],
  [20, 'inRange'],
  [20.5, 'over'],
])('gives %d sets the status %s in the default band', (hardSetCount, expectedStatus) => {
  expect(getVolumeStatus(hardSetCount, resolveVolumeTargets([]).chest)).toBe(expectedStatus);
});

it('prefers a custom target to the default band', () => {
  const target = { muscleId: 'chest', minSets: 4, maxSets: 8 } as const;

  expect(resolveVolumeTargets([target]).chest).toEqual(target);
});
