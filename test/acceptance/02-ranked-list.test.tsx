import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getMuscleRegion } from '@test/support/bodyMap';
import { advanceTime, pressButton, renderApp, selectOption } from '@test/support/renderApp';

/** FlashList recycles its cells, so the order on screen is not the order in the tree. */
function getRowTop(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getRowTop(element.parent);
}

async function openChestIsolationRows() {
  await renderApp();
  fireEvent.press(getMuscleRegion('front', 'chest'));
  await selectOption('Isolation');
  await advanceTime(100);
  return screen
    .getAllByTestId('ranked-exercise')
    .sort((first, second) => getRowTop(first) - getRowTop(second))
    .map(row => within(row));
}

it('lists only isolation exercises after choosing that filter', async () => {
  const rows = await openChestIsolationRows();

  expect(screen.getByRole('heading', { name: 'Chest' })).toBeOnTheScreen();
  expect(rows.filter(row => !row.queryByText(/^Isolation · /))).toHaveLength(0);
});

it('lists them by descending score', async () => {
  const rows = await openChestIsolationRows();

  const scores = rows.map(row => row.getByLabelText(/^Score /).props.children);
  expect(scores).toEqual([90, 90, 85, 85, 85, 80, 25, 20, 20, 20, 20, 15]);
});

it('offers every exercise again when a filter matches none', async () => {
  await renderApp();
  await pressButton(/^Neck,/);
  await selectOption('Compound');
  expect(screen.getByText('No compound exercises')).toBeOnTheScreen();

  await pressButton('Show all exercises');

  expect(screen.getByRole('radio', { name: 'All', checked: true })).toBeOnTheScreen();
});
