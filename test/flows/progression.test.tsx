import { createEarlierWorkout } from '@test/fixtures/history';
import { screen } from '@testing-library/react-native';
import { repeatSet } from '@test/fixtures/workouts';
import { pressButton } from '@test/support/renderApp';
import { openRunner, readSetValues } from '@test/support/runner';

/** The range is 5 to 8. Each item of `repCounts` is one earlier workout at 100 kg. */
function openBenchAfter(repCounts: number[]) {
  const history = repCounts.map((reps, index) =>
    createEarlierWorkout(index + 2, { 'barbell-bench-press': repeatSet(3, { reps }) }),
  );
  return openRunner(['barbell-bench-press'], { history });
}

it('proposes more load with its reason, beside the previous performance', async () => {
  const services = await openBenchAfter([8]);

  expect(screen.getByText('8 reps on every set last time: add 2.5 kg')).toBeOnTheScreen();
  expect(screen.getAllByText('100 × 8')).toHaveLength(3);
  expect(readSetValues(services, 'weightKg')).toEqual([102.5, 102.5, 102.5]);
});

it('undoes the proposal in one tap', async () => {
  const services = await openBenchAfter([8]);

  await pressButton('Revert suggestion');

  expect(readSetValues(services, 'weightKg')).toEqual([100, 100, 100]);
  expect(readSetValues(services, 'reps')).toEqual([8, 8, 8]);
});

it('leaves a logged set as it is when the proposal is undone', async () => {
  const services = await openBenchAfter([8]);
  await pressButton('Log set');

  await pressButton('Revert suggestion');

  expect(readSetValues(services, 'weightKg')).toEqual([102.5, 100, 100]);
});

it('proposes a deload after three stalls', async () => {
  const services = await openBenchAfter([4, 4, 4]);

  expect(screen.getByText('Stalled 3 times: take off 10 kg')).toBeOnTheScreen();
  expect(readSetValues(services, 'weightKg')).toEqual([90, 90, 90]);
});
