import { screen } from '@testing-library/react-native';
import { getMuscleRegion } from '@test/support/bodyMap';
import { openTab, renderApp, selectOption } from '@test/support/renderApp';
import { MUSCLES } from '@/content/muscles';
import { lightColors } from '@/ui/theme/tokens';

it('shows an empty Log', async () => {
  await renderApp();

  await openTab('Log');

  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
});

it.each([
  ['Front', 'front', 13],
  ['Back', 'back', 11],
])('shows every muscle of the %s view green', async (viewName, side, muscleCount) => {
  await renderApp();

  await selectOption(viewName);

  expect(screen.getAllByRole('button', { name: /readiness 100, Ready$/ })).toHaveLength(
    muscleCount,
  );
  const fills = Object.values(MUSCLES)
    .filter(muscle => muscle.views.includes(side))
    .map(muscle => getMuscleRegion(side, muscle.id).props.fill);
  expect(fills).toEqual(Array(muscleCount).fill(lightColors.readinessHigh));
});
