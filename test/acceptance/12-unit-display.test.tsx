import { screen } from '@testing-library/react-native';
import { createHistoryScenario } from '@test/fixtures/history';
import { createWorkoutFixture } from '@test/fixtures/workouts';
import {
  openTab,
  pressButton,
  readHistory,
  renderApp,
  selectOption,
  user,
} from '@test/support/renderApp';

const workout = createWorkoutFixture(
  { 'barbell-bench-press': [{ weightKg: 100, reps: 5 }] },
  { name: 'Push' },
);

async function openWorkoutInPounds() {
  const services = await renderApp(createHistoryScenario(workout));
  await openTab('Me');
  await selectOption('lb');
  await openTab('Log');
  await pressButton(/^Push/);
  return () => readHistory(services).findWorkout(workout.id);
}

it('shows 100 kg as 220.5 lb and leaves the stored value unchanged', async () => {
  const readWorkout = await openWorkoutInPounds();

  expect(screen.getByText('220.5 lb × 5')).toBeOnTheScreen();
  expect(readWorkout().exercises[0].sets[0].weightKg).toBe(100);
});

it('keeps the stored kilograms when the workout is edited in pounds', async () => {
  const readWorkout = await openWorkoutInPounds();

  await pressButton('Edit');
  await user.paste(screen.getByLabelText(/set 1 reps$/), '6');
  await pressButton('Save');

  expect(readWorkout().exercises[0].sets[0]).toMatchObject({ weightKg: 100, reps: 6 });
});
