import { screen } from '@testing-library/react-native';
import { NOW } from '@test/fixtures/workouts';
import {
  advanceTime,
  pressButton,
  readActiveWorkout,
  readHistory,
  restartApp,
} from '@test/support/renderApp';
import { enterWeight, getTick, openRunner, tickSet } from '@test/support/runner';
import { HOUR_MS } from '@/domain/calendar';

async function logFirstSet() {
  const services = await openRunner(['barbell-bench-press']);
  await enterWeight('Bench press set 1', '100');
  await tickSet('Bench press set 1');
  return services;
}

it('offers to resume after a kill, with the sets intact', async () => {
  const services = await logFirstSet();
  await enterWeight('Bench press set 2', '97.5');

  await restartApp(services);

  expect(screen.getByText('Resume your workout?')).toBeOnTheScreen();
  expect(screen.getByText(/1 of 3 sets saved/)).toBeOnTheScreen();
  await pressButton('Resume');
  expect(getTick('Bench press set 1')).toBeChecked();
  expect(screen.getByLabelText('Bench press set 1 weight')).toHaveDisplayValue('100');
  expect(screen.getByLabelText('Bench press set 2 weight')).toHaveDisplayValue('97.5');
});

it('continues the rest from its deadline', async () => {
  const services = await logFirstSet();

  await restartApp(services, 45_000);
  await pressButton('Resume');

  expect(screen.getByRole('timer', { name: 'Rest 1:15' })).toBeOnTheScreen();
});

it('ends a workout left open for 35 hours at its last set', async () => {
  const services = await logFirstSet();
  const { id } = readActiveWorkout(services);

  await restartApp(services, 35 * HOUR_MS);
  await pressButton('End at last set');
  await advanceTime(0);

  const workout = readHistory(services).findWorkout(id);
  expect(workout.endedAt).toBe(workout.exercises[0].sets[0].completedAt);
  expect(workout).toMatchObject({ startedAt: NOW, localDate: '2027-01-13' });
});

it('discards from the prompt only after a confirmation', async () => {
  const services = await logFirstSet();
  await restartApp(services);

  await pressButton('Discard');
  expect(readActiveWorkout(services)).not.toBeNull();
  await pressButton('Discard');

  expect(readActiveWorkout(services)).toBeNull();
});
