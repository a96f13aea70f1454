import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderTab } from '@test/support/renderApp';
import { enterWeight, pickExercise, tickSet } from '@test/support/runner';

async function finishBenchWorkout() {
  await renderTab('Train');
  await pressButton('Start an empty workout');
  await pressButton('Add exercise');
  await pickExercise('checkbox', 'Bench press');
  await pressButton('Add 1 exercise');
  await enterWeight('Bench press set 1', '100');
  await enterText('Bench press set 1 reps', '5');
  await tickSet('Bench press set 1');
  await pressButton('Finish');
  await pressButton('Finish workout');
}

it('shows an estimated 1RM record of 116.7 kg in the summary of 100 kg × 5', async () => {
  await finishBenchWorkout();

  expect(await screen.findByText('Workout done')).toBeOnTheScreen();
  expect(screen.getByText(/^116\.7/)).toBeOnTheScreen();
  expect(screen.getByText(/Estimated 1RM from 100 kg × 5/)).toBeOnTheScreen();
});

it('lists the workout in the Log after the summary', async () => {
  await finishBenchWorkout();

  await pressButton('Done');

  expect(screen.getByRole('tab', { name: 'Log', selected: true })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Workout/ })).toBeOnTheScreen();
  expect(screen.getByText('1 workout this week')).toBeOnTheScreen();
});
