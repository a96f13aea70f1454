import { screen } from '@testing-library/react-native';
import { enterText, pressButton, readStores, selectOption } from '@test/support/renderApp';
import { chooseMenuAction, enterWeight, openRunner, readSetValues } from '@test/support/runner';

async function chooseActionAt100Kg(action: string) {
  const services = await openRunner(['barbell-bench-press']);
  await enterWeight('Bench press set 1', '100');
  await chooseMenuAction('Bench press', action);
  return services;
}

it('shows the plates per side for the current set', async () => {
  await chooseActionAt100Kg('Plate calculator');

  expect(screen.getByText('25 + 15')).toBeOnTheScreen();
});

it('offers the nearest loadable weight for an impossible target', async () => {
  const services = await chooseActionAt100Kg('Plate calculator');

  await enterText('Target weight', '103');
  expect(screen.getByText('The nearest you can load is 102.5 kg')).toBeOnTheScreen();
  await pressButton('Use 102.5 kg');

  expect(readSetValues(services, 'weightKg')).toEqual([102.5, 102.5, 102.5]);
});

it('uses and remembers the bar and plates of the user', async () => {
  const services = await chooseActionAt100Kg('Plate calculator');

  await selectOption('15');
  await pressButton('Remove a pair of 15 kg');

  expect(screen.getByText('20 + 20 + 2.5')).toBeOnTheScreen();
  expect(readStores(services).plateInventories.getValue().kg.barWeight).toBe(15);
});

it('adds a warm-up ramp before the working sets in one action', async () => {
  const services = await chooseActionAt100Kg('Add warm-up sets');

  expect(readSetValues(services, 'weightKg')).toEqual([20, 50, 70, 85, 100, 100, 100]);
  expect(screen.getByText(/Warm-up 1 of 4/)).toBeOnTheScreen();
});
