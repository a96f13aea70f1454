import { screen } from '@testing-library/react-native';
import { pressButton } from '@test/support/renderApp';
import { chooseMenuAction, openRunner, readSetValues } from '@test/support/runner';

async function openSuperset() {
  const services = await openRunner(['pull-up', 'push-up']);
  await chooseMenuAction('Pull-up', 'Superset with next');
  return services;
}

it('alternates the sets of its exercises', async () => {
  const services = await openSuperset();

  for (let count = 0; count < 3; count += 1) await pressButton('Log set');

  expect(readSetValues(services, 'done')).toEqual([true, true, false, true, false, false]);
});

it('starts the rest only after the round', async () => {
  await openSuperset();

  await pressButton('Log set');
  expect(screen.queryByRole('timer')).toBeNull();
  await pressButton('Log set');

  expect(screen.getByRole('timer', { name: 'Rest 2:00' })).toBeOnTheScreen();
});

it('rests after each set again once it is split', async () => {
  await openSuperset();

  await chooseMenuAction('Pull-up', 'Split superset');
  await pressButton('Log set');

  expect(screen.getByRole('timer', { name: 'Rest 2:00' })).toBeOnTheScreen();
});
