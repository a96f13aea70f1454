import { createHistoryScenario } from '@test/fixtures/history';
import { screen } from '@testing-library/react-native';
import { createWorkoutFixture, repeatSet } from '@test/fixtures/workouts';
import { getMuscleRegion } from '@test/support/bodyMap';
import { pressButton, renderApp, selectOption } from '@test/support/renderApp';
import { lightColors } from '@/ui/theme/tokens';

function renderAfterTenChestSets() {
  const workout = createWorkoutFixture(
    { 'barbell-bench-press': repeatSet(10) },
    { name: 'Push A' },
  );
  return renderApp(createHistoryScenario(workout));
}

it('shows the chest red, with readiness below 40', async () => {
  await renderAfterTenChestSets();

  expect(screen.getByRole('button', { name: 'Chest, readiness 1, Fatigued' })).toBeOnTheScreen();
  expect(getMuscleRegion('front', 'chest').props.fill).toBe(lightColors.readinessLow);
});

it('shows a chest volume of 10, in range', async () => {
  await renderAfterTenChestSets();

  await selectOption('Volume');

  expect(screen.getByRole('button', { name: 'Chest, 10 hard sets, In range' })).toBeOnTheScreen();
});

it('gives both figures and the time until ready on the Muscle sheet', async () => {
  await renderAfterTenChestSets();

  await pressButton(/^Chest,/);

  expect(screen.getByText('Last trained today')).toBeOnTheScreen();
  expect(screen.getByLabelText('Readiness, 1, Fatigued, Ready in 3 d 11 h')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Hard sets this week, 10, In range, Target 10–20'),
  ).toBeOnTheScreen();
});

it('names the workout that caused the fatigue', async () => {
  await renderAfterTenChestSets();
  await pressButton(/^Chest,/);

  await pressButton(/^What lowers readiness/);

  expect(screen.getByRole('button', { name: /^Push A/ })).toHaveTextContent('Push AToday−98.6');
});
