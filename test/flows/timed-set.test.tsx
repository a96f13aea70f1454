import { screen } from '@testing-library/react-native';
import { advanceTime, enterText, pressButton, readActiveWorkout } from '@test/support/renderApp';
import { getTick, openRunner, tickSet } from '@test/support/runner';

const readFirstSet = services => readActiveWorkout(services).exercises[0].sets[0];

it('counts a hold down, logs it, and starts the rest', async () => {
  const services = await openRunner(['plank']);

  await pressButton('Start countdown');
  await advanceTime(10_000);
  expect(screen.getByRole('timer', { name: 'Hold 0:20' })).toBeOnTheScreen();
  await advanceTime(20_000);

  expect(readFirstSet(services)).toMatchObject({ done: true, reps: 1, durationSec: 30 });
  expect(screen.getByRole('timer', { name: /^Rest/ })).toBeOnTheScreen();
});

it('logs the time held when the countdown is stopped early', async () => {
  const services = await openRunner(['plank']);
  await pressButton('Start countdown');
  await advanceTime(18_000);

  await pressButton('Stop and log the time held');

  expect(readFirstSet(services)).toMatchObject({ done: true, durationSec: 18 });
});

it('logs nothing when the countdown is cancelled', async () => {
  await openRunner(['plank']);
  await pressButton('Start countdown');

  await pressButton('Cancel countdown');
  await advanceTime(30_000);

  expect(getTick('Plank set 1')).not.toBeChecked();
});

it('logs typed seconds with no countdown', async () => {
  const services = await openRunner(['plank']);

  await enterText('Plank set 1 seconds', '75');
  await tickSet('Plank set 1');

  expect(readFirstSet(services)).toMatchObject({ done: true, durationSec: 75 });
});
