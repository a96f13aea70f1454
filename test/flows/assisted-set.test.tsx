import { createEarlierWorkout } from '@test/fixtures/history';
import { screen } from '@testing-library/react-native';
import { repeatSet } from '@test/fixtures/workouts';
import { enterText } from '@test/support/renderApp';
import { openRunner, readSetValues, tickSet } from '@test/support/runner';

const SET_1 = 'Assisted pull-up set 1';

function openAfterReps(reps: number) {
  const sets = repeatSet(3, { weightKg: 30, reps });
  const history = [createEarlierWorkout(3, { 'assisted-pull-up': sets })];
  return openRunner(['assisted-pull-up'], { history });
}

it('proposes less assistance after a completed range', async () => {
  const services = await openAfterReps(12);

  expect(screen.getByText(/2\.5 kg less assistance$/)).toBeOnTheScreen();
  expect(readSetValues(services, 'weightKg')).toEqual([27.5, 27.5, 27.5]);
});

it('announces more reps at the same assistance as a record', async () => {
  await openAfterReps(8);

  await tickSet(SET_1);

  expect(screen.getByText('New best: 9 reps')).toBeOnTheScreen();
});

it('announces no record with more assistance', async () => {
  await openAfterReps(8);

  await enterText(`${SET_1} assistance`, '50');
  await tickSet(SET_1);

  expect(screen.queryByText(/^New best/)).toBeNull();
});

it('logs a bodyweight set with or without added load', async () => {
  const services = await openRunner(['pull-up']);

  await tickSet('Pull-up set 1');
  await enterText('Pull-up set 2 added weight', '10');
  await tickSet('Pull-up set 2');

  expect(readSetValues(services, 'weightKg')).toEqual([0, 10, 10]);
  expect(readSetValues(services, 'done')).toEqual([true, true, false]);
});
