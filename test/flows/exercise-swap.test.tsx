import { screen } from '@testing-library/react-native';
import { pressButton, queryButton, readActiveWorkout } from '@test/support/renderApp';
import { enterWeight, openRunner, pickExercise } from '@test/support/runner';

const BENCH_PLAN = {
  exerciseId: 'barbell-bench-press',
  setCount: 4,
  repRange: { min: 3, max: 5 },
  supersetId: null,
};

const listSetCounts = services =>
  readActiveWorkout(services).exercises.map(item => [item.exerciseId, item.sets.length]);

async function swapForDumbbells() {
  await pressButton('Swap Bench press');
  await pickExercise('button', 'Dumbbell bench press');
}

it('keeps the position and the targets', async () => {
  const services = await openRunner([BENCH_PLAN, 'pull-up']);

  await swapForDumbbells();

  expect(listSetCounts(services)).toEqual([
    ['dumbbell-bench-press', 4],
    ['pull-up', 3],
  ]);
  expect(screen.getByText('4 × 3–5 · Rest 2:00')).toBeOnTheScreen();
});

it('keeps the logged sets with the original exercise', async () => {
  const services = await openRunner([BENCH_PLAN]);
  await enterWeight('Bench press set 1', '100');
  await pressButton('Log set');

  await swapForDumbbells();

  expect(listSetCounts(services)).toEqual([
    ['barbell-bench-press', 1],
    ['dumbbell-bench-press', 3],
  ]);
});

it('offers only alternatives that fit the equipment of the user', async () => {
  await openRunner([BENCH_PLAN], {
    setUp: ({ stores }) =>
      stores.builderInputs.updateValue(inputs => ({ ...inputs, equipment: ['dumbbell'] })),
  });

  await pressButton('Swap Bench press');

  expect(screen.getByRole('button', { name: /^Dumbbell bench press/ })).toBeOnTheScreen();
  expect(queryButton(/^(Machine|Smith|Push-up)/)).toBeNull();
});
