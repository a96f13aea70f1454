import { createHistoryScenario } from '@test/fixtures/history';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addKneeInjury } from '@dev/scenarios/kneeInjury';
import { addShortSleep } from '@dev/scenarios/healthSamples';
import { createWorkoutFixture, repeatSet } from '@test/fixtures/workouts';
import {
  advanceTime,
  pressButton,
  readActiveWorkout,
  renderApp,
  restartApp,
  selectOption,
  user,
} from '@test/support/renderApp';
import { startProgram } from '@/application/programRuns';

const HINT = /^Tap a muscle/;

function renderWithProgram(startDate) {
  return renderApp(application =>
    startProgram(application, { templateId: 'upper-lower', startDate, exerciseSwaps: {} }),
  );
}

async function dragSheet(translationY) {
  act(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationY, velocityY: 0 },
    ]),
  );
  await advanceTime(500);
}

describe('Map', () => {
  it('shows the hint until it is dismissed, and not after a restart', async () => {
    const services = await renderApp();
    expect(screen.getByText(HINT)).toBeOnTheScreen();

    await pressButton('Got it');
    await restartApp(services);

    expect(screen.queryByText(HINT)).toBeNull();
  });

  it('marks only the muscles near an injury', async () => {
    await renderApp(addKneeInjury);

    const callouts = screen.getAllByRole('button', { name: /Caution: Knee$/ });

    expect(callouts.map(callout => callout.props.accessibilityLabel)).toEqual([
      'Quads, readiness 100, Ready, Caution: Knee',
      'Calves, readiness 100, Ready, Caution: Knee',
    ]);
  });

  it('explains the readiness that short sleep takes', async () => {
    await renderApp(addShortSleep);

    expect(screen.getByRole('button', { name: 'Abs, readiness 90, Ready' })).toBeOnTheScreen();
    expect(screen.getByText('Short sleep lowers readiness by 10')).toBeOnTheScreen();
  });

  it('leaves set counts out of the legend when targets differ', async () => {
    await renderApp(({ stores }) =>
      stores.volumeTargets.updateValue(() => [{ muscleId: 'neck', minSets: 0, maxSets: 4 }]),
    );

    await selectOption('Volume');

    expect(screen.getByText('In range')).toBeOnTheScreen();
    expect(screen.queryByText('10–20')).toBeNull();
  });

  it('opens the builder with the most recovered focus', async () => {
    const workout = createWorkoutFixture({ 'barbell-back-squat': repeatSet(5) });
    await renderApp(createHistoryScenario(workout));
    expect(screen.getByText('Upper body today')).toBeOnTheScreen();

    await pressButton('Build');

    expect(await screen.findByRole('radio', { name: /^Upper/, checked: true })).toBeOnTheScreen();
  });

  it('starts today’s day of the active program', async () => {
    const services = await renderWithProgram('2027-01-13');

    await pressButton('Start');

    expect(readActiveWorkout(services)).toMatchObject({
      source: 'program',
      programPosition: { week: 1, day: 1 },
    });
  });

  it('proposes a focus until the program’s start date', async () => {
    await renderWithProgram('2027-01-18');

    expect(screen.getByText('Full body today')).toBeOnTheScreen();
  });
});

describe('Muscle sheet', () => {
  it('shows the caution of a nearby injury', async () => {
    await renderApp(addKneeInjury);

    await pressButton(/^Quads,/);

    expect(screen.getByText('Caution: left knee')).toBeOnTheScreen();
  });

  it('opens an exercise', async () => {
    await renderApp();
    await pressButton(/^Chest,/);

    await user.press(screen.getAllByTestId('ranked-exercise')[0]);

    expect(await screen.findByRole('button', { name: 'View history' })).toBeOnTheScreen();
  });

  it.each([
    ['closes after a long drag', 200, 0],
    ['stays open after a short drag', 40, 1],
  ])('%s', async (_title, distance, expectedSheetCount) => {
    await renderApp();
    await pressButton(/^Chest,/);

    await dragSheet(distance);

    expect(screen.queryAllByText('Best exercises')).toHaveLength(expectedSheetCount);
  });
});
