import { screen } from '@testing-library/react-native';
import { advanceTime, enterText, pressButton, renderTab } from '@test/support/renderApp';

async function startTwoRounds() {
  const services = await renderTab('Train');
  await pressButton('HIIT circuits');
  await pressButton(/Full body burner/);
  await enterText('Work', '20');
  await enterText('Rest', '10');
  await enterText('Rounds', '2');
  const hapticTimes = { phaseChange: [], countdown: [] };
  let startTime;
  jest.spyOn(services.keepAwake, 'activate').mockImplementation(() => (startTime = Date.now()));
  await pressButton('Start');
  jest
    .spyOn(services.haptics, 'play')
    .mockImplementation(effect => hapticTimes[effect]?.push(Date.now() - startTime));
  const advanceTo = offsetMs => advanceTime(startTime + offsetMs - Date.now());
  return { hapticTimes, advanceTo };
}

it('ends 20 s work, 10 s rest and 2 rounds after 60 s', async () => {
  const { advanceTo } = await startTwoRounds();

  await advanceTo(59_999);
  expect(screen.getByRole('timer')).toHaveTextContent('Rest1second');

  await advanceTo(60_000);
  expect(screen.getByText('Workout done')).toBeOnTheScreen();
});

it('plays a haptic at each phase change and at 3-2-1', async () => {
  const { hapticTimes, advanceTo } = await startTwoRounds();

  await advanceTo(60_000);

  expect(hapticTimes).toEqual({
    phaseChange: [20_000, 30_000, 50_000, 60_000],
    countdown: [17, 18, 19, 27, 28, 29, 47, 48, 49, 57, 58, 59].map(second => second * 1000),
  });
});
