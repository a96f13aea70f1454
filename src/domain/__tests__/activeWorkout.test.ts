import { createActiveWorkoutFixture } from '@test/fixtures/activeWorkouts';
import { NOW, repeatSet } from '@test/fixtures/workouts';
import {
  adjustRest,
  applyContentEdit,
  completeHold,
  completeSet,
  isWorkoutIdle,
  reopenSet,
  startHold,
} from '@/domain/activeWorkout';
import { HOUR_MS } from '@/domain/calendar';
import { findCurrentSet, listRounds } from '@/domain/setSequence';
import { removeSet } from '@/domain/workoutEditing';

describe('the current set', () => {
  const workout = createActiveWorkoutFixture({ a: [{ kind: 'warmup' }, {}], b: repeatSet(1) });

  it('follows the last completed set, past a skipped warm-up', () => {
    expect(findCurrentSet(completeSet(workout, 'a2', NOW)).set.id).toBe('b1');
  });

  it('returns to a skipped set at the end', () => {
    expect(findCurrentSet(completeSet(workout, 'b1', NOW)).set.id).toBe('a1');
  });

  it('is in the exercise that the user opened', () => {
    expect(findCurrentSet({ ...workout, selectedExerciseId: 'b' }).set.id).toBe('b1');
  });
});

it('orders a superset as warm-ups, then rounds that include drop sets', () => {
  const { exercises } = createActiveWorkoutFixture(
    { a: [{}, { technique: 'drop' }, {}], b: [{ kind: 'warmup' }, {}] },
    ['a', 'b'],
  );

  const rounds = listRounds(exercises).map(round => round.map(({ set }) => set.id));

  expect(rounds).toEqual([['b1'], ['a1', 'a2', 'b2'], ['a3']]);
});

describe('rest', () => {
  const workout = createActiveWorkoutFixture({ a: [{}, {}, { technique: 'drop' }] });
  const resting = completeSet(workout, 'a1', NOW);

  it('is a deadline after the set', () => {
    expect(resting.restTimer).toEqual({ startedAt: NOW, deadline: NOW + 120_000 });
  });

  it('does not start before a drop set', () => {
    expect(completeSet(resting, 'a2', NOW + 1).restTimer).toBeNull();
  });

  it('stops when its set is unticked', () => {
    expect(reopenSet(resting, 'a1').restTimer).toBeNull();
  });

  it('continues when an earlier set is unticked', () => {
    const restingAgain = completeSet(resting, 'a3', NOW + 1000);

    expect(reopenSet(restingAgain, 'a1').restTimer.deadline).toBe(NOW + 121_000);
  });

  it('ends when it is shortened past the present', () => {
    expect(adjustRest(resting, -15, NOW + 110_000).restTimer).toBeNull();
  });
});

describe('a timed set', () => {
  const workout = createActiveWorkoutFixture({ a: [{ reps: 1, durationSec: 30 }] });
  const holding = startHold(workout, 'a1', NOW);

  it('ends at its deadline when the app returns later', () => {
    expect(completeHold(holding, NOW + HOUR_MS).exercises[0].sets).toMatchObject([
      { durationSec: 30, completedAt: NOW + 30_000 },
    ]);
  });

  it('stops counting down when it is removed', () => {
    expect(applyContentEdit(holding, content => removeSet(content, 'a1')).holdTimer).toBeNull();
  });
});

it.each([
  [4 * HOUR_MS, false],
  [4 * HOUR_MS + 1, true],
])('%i ms after the last set, idle is %s', (elapsedMs, expected) => {
  const workout = completeSet(createActiveWorkoutFixture({ a: [{}] }), 'a1', NOW);

  expect(isWorkoutIdle(workout, NOW + elapsedMs)).toBe(expected);
});
