import { createActiveWorkoutFixture } from '@test/fixtures/activeWorkouts';
import { getExercise, repeatSet } from '@test/fixtures/workouts';
import { listSets } from '@/domain/workout';
import {
  appendSet,
  enterSetValue,
  moveExercise,
  reassignSets,
  revertSetValue,
} from '@/domain/workoutEditing';

const listWeights = content => listSets(content).map(set => set.weightKg);
const listExerciseIds = content => content.exercises.map(({ id }) => id);

describe('enterSetValue', () => {
  it('carries a weight to the later rows of the same exercise only', () => {
    const workout = createActiveWorkoutFixture({ a: repeatSet(3), b: repeatSet(1) });

    expect(listWeights(enterSetValue(workout, 'a2', 'weightKg', 90))).toEqual([100, 90, 90, 100]);
  });

  it('leaves done, edited and drop sets as they are', () => {
    const workout = createActiveWorkoutFixture({
      a: [{}, { done: true }, {}, { technique: 'drop', weightKg: 60 }, {}],
    });
    const edited = { ...workout, editedSetIds: ['a3'] };

    expect(listWeights(enterSetValue(edited, 'a1', 'weightKg', 90))).toEqual([
      90, 100, 100, 60, 90,
    ]);
  });

  it('does not carry a warm-up weight', () => {
    const workout = createActiveWorkoutFixture({ a: [{ kind: 'warmup' }, {}] });

    expect(listWeights(enterSetValue(workout, 'a1', 'weightKg', 40))).toEqual([40, 100]);
  });

  it('does not carry reps', () => {
    const edited = enterSetValue(createActiveWorkoutFixture({ a: repeatSet(2) }), 'a1', 'reps', 8);

    expect(listSets(edited).map(set => set.reps)).toEqual([8, 5]);
  });
});

describe('revertSetValue', () => {
  const workout = createActiveWorkoutFixture({ a: [{ weightKg: 95 }, { weightKg: 90 }] });
  const edited = enterSetValue(workout, 'a1', 'weightKg', 900);

  it('gives each row its own earlier weight back', () => {
    expect(listWeights(revertSetValue(edited, 'a1', 'weightKg', workout))).toEqual([95, 90]);
  });

  it('makes the set untouched again', () => {
    expect(revertSetValue(edited, 'a1', 'weightKg', workout).editedSetIds).toEqual([]);
  });
});

it('appends a set that repeats the last regular set and not a drop set', () => {
  const workout = createActiveWorkoutFixture({ a: [{}, { technique: 'drop', weightKg: 60 }] });

  const edited = appendSet(workout, 'a', getExercise('barbell-bench-press'), 'new');

  expect(listSets(edited).at(-1)).toMatchObject({ weightKg: 100, technique: null, done: false });
});

it('moves an exercise past a whole superset', () => {
  const workout = createActiveWorkoutFixture({ a: [], b: [], c: [] }, ['b', 'c']);

  expect(listExerciseIds(moveExercise(workout, 'a', 1))).toEqual(['b', 'c', 'a']);
});

it('gives counted sets a duration when they are reassigned to a timed exercise', () => {
  const [workoutExercise] = createActiveWorkoutFixture({ a: [{}] }).exercises;

  const { sets } = reassignSets(workoutExercise, getExercise('plank'));

  expect(sets).toMatchObject([{ reps: 1, durationSec: 30 }]);
});

it.each([
  ['a HIIT work phase', { reps: 0, durationSec: 40 }],
  ['an imported set with both reps and seconds', { reps: 12, durationSec: 40 }],
])('keeps the values of %s that is reassigned to a counted exercise', (_description, values) => {
  const [workoutExercise] = createActiveWorkoutFixture({ a: [values] }).exercises;

  const { sets } = reassignSets(workoutExercise, getExercise('push-up'));

  expect(sets).toMatchObject([values]);
});
