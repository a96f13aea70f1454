import { act, screen } from '@testing-library/react-native';
import { addKneeInjury } from '@dev/scenarios/kneeInjury';
import type { Scenario } from '@dev/scenarios/scenario';
import { createCircuitFixture } from '@test/fixtures/circuits';
import { changeAppState, pressAndroidBack } from '@test/support/deviceEvents';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  queryButton,
  readActiveWorkout,
  readHistory,
  readStores,
  renderApp,
  renderTab,
  restartApp,
  user,
} from '@test/support/renderApp';
import { countHardSets, listSets } from '@/domain/workout';

/** Launches the app with a saved circuit of 2 rounds, 20 s work and 10 s rest, and opens `name`. */
async function openCircuit(name: string | RegExp = /Quick circuit/, setUp?: Scenario) {
  const services = await renderApp((application, fakeServices) => {
    application.stores.hiitCircuits.updateValue(() => [createCircuitFixture()]);
    setUp?.(application, fakeServices);
  });
  await openTab('Train');
  await pressButton('HIIT circuits');
  await pressButton(name);
  return services;
}

async function startCircuit(setUp?: Scenario) {
  const services = await openCircuit(/Quick circuit/, setUp);
  await pressButton('Start');
  return services;
}

const listCircuits = services => readStores(services).hiitCircuits.getValue();
const listWorkouts = services => readHistory(services).listWorkoutsEndedSince(0);
const expectTimer = text => expect(screen.getByRole('timer')).toHaveTextContent(text);

describe('the editor', () => {
  it('saves an edited template as a circuit of one’s own', async () => {
    const services = await openCircuit(/Tabata/);
    await enterText('Name', 'Long Tabata');
    await enterText('Rounds', '16');

    await pressButton('Save a copy');

    expect(await screen.findByRole('button', { name: /Long Tabata/ })).toBeOnTheScreen();
    expect(listCircuits(services)[1]).toMatchObject({ workSec: 20, restSec: 10, rounds: 16 });
  });

  it('saves reordered exercises in the same circuit', async () => {
    const services = await openCircuit();
    await pressButton('Options for Burpee');
    await pressButton('Move down');

    await pressButton('Save');

    expect(listCircuits(services)).toEqual([
      createCircuitFixture({ exerciseIds: ['push-up', 'burpee'] }),
    ]);
  });

  it('deletes a circuit after confirmation', async () => {
    const services = await openCircuit();

    await pressButton('Delete circuit');
    await pressButton('Delete');

    expect(listCircuits(services)).toEqual([]);
  });

  it('shows the range and disables Save and Start for an invalid number', async () => {
    await openCircuit();

    await enterText('Work', '4');

    expect(screen.getByText('Enter a whole number from 5 to 300')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('enables Start once a new circuit has an exercise', async () => {
    await openCircuit('New circuit');
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();

    await pressButton('Add exercise');
    await user.press(screen.getAllByRole('checkbox')[0]);
    await pressButton('Add 1 exercise');

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('warns when there are fewer rounds than exercises', async () => {
    await openCircuit();

    await enterText('Rounds', '1');

    expect(screen.getByText('Fewer rounds than exercises')).toBeOnTheScreen();
  });

  it('warns about an injury and offers a swap', async () => {
    await openCircuit(/Quick circuit/, addKneeInjury);
    expect(screen.getByText(/^Burpee .* knee/)).toBeOnTheScreen();

    await pressButton('Swap');

    expect(screen.getByText('Swap exercise')).toBeOnTheScreen();
  });

  it('asks before edits are lost', async () => {
    await openCircuit();
    await enterText('Rounds', '4');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('asks before a workout that starts from one of its exercises drops edits', async () => {
    await openCircuit();
    await enterText('Rounds', '4');
    await pressButton(/^Burpee/);

    await pressButton('Add to current workout');

    expect(queryButton('Keep editing')).toBeOnTheScreen();
  });

  it('runs edits without saving them', async () => {
    const services = await openCircuit();
    await enterText('Lead-in', '5');

    await pressButton('Start');

    expectTimer('Get ready5seconds');
    expect(listCircuits(services)).toEqual([createCircuitFixture()]);
  });
});

describe('the clock', () => {
  it('shows the round, the current exercise and the next one', async () => {
    await startCircuit();

    expect(screen.getByRole('heading', { name: 'Round 1 of 2' })).toBeOnTheScreen();
    expect(screen.getByText('Burpee')).toBeOnTheScreen();
    expect(screen.getByText('Push-up')).toBeOnTheScreen();
  });

  it('catches up when its timers fire late', async () => {
    await startCircuit();

    act(() => jest.setSystemTime(Date.now() + 24_000));
    await advanceTime(1_000);

    expectTimer('Rest5seconds');
  });

  it('freezes while paused', async () => {
    await startCircuit();
    await advanceTime(5_000);

    await pressButton('Pause');
    await advanceTime(30_000);

    expectTimer('Work15Paused');
  });

  it('pauses in the background and waits for Resume', async () => {
    await startCircuit();

    changeAppState('background');
    await advanceTime(30_000);
    changeAppState('active');
    await advanceTime(5_000);
    expectTimer('Work20Paused');

    await pressButton('Resume');
    await advanceTime(2_000);
    expectTimer('Work18seconds');
  });

  it('advances one phase on Skip', async () => {
    await startCircuit();

    await pressButton('Skip');

    expectTimer('Rest10seconds');
  });

  it('keeps the screen awake until it ends', async () => {
    const { keepAwake } = await startCircuit();
    expect([...keepAwake.activeTags]).toEqual(['hiit-clock']);

    await advanceTime(60_000);

    expect([...keepAwake.activeTags]).toEqual([]);
  });

  it('pauses and asks before Android’s back button ends it', async () => {
    await startCircuit();

    pressAndroidBack();

    expect(screen.getByText('End this circuit?')).toBeOnTheScreen();
    expectTimer('Work20Paused');
  });
});

describe('logging', () => {
  it('logs one timed set for each work phase, and no hard set', async () => {
    const services = await startCircuit();

    await advanceTime(60_000);

    const [workout] = listWorkouts(services);
    const sets = [{ reps: 0, durationSec: 20, done: true }];
    expect(workout).toMatchObject({
      source: 'hiit',
      name: 'Quick circuit',
      exercises: [
        { exerciseId: 'burpee', sets },
        { exerciseId: 'push-up', sets },
      ],
    });
    expect(countHardSets(listSets(workout))).toBe(0);
  });

  it('leads from the summary to the Log entry', async () => {
    await startCircuit();
    await advanceTime(60_000);

    await pressButton('Done');

    expect(screen.getByRole('tab', { name: 'Log', selected: true })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Quick circuit/ })).toBeOnTheScreen();
  });

  it('logs only the completed rounds when ended early', async () => {
    const services = await startCircuit();
    await advanceTime(35_000);

    await pressButton('End');
    await pressButton('End circuit');

    expect(listWorkouts(services).flatMap(listSets)).toHaveLength(1);
  });

  it('ends the workout at the pause when it is ended much later', async () => {
    const services = await startCircuit();
    await advanceTime(25_000);
    await pressButton('Pause');
    act(() => jest.setSystemTime(Date.now() + 3_600_000));

    await pressButton('End');
    await pressButton('End circuit');

    const [{ startedAt, endedAt }] = listWorkouts(services);
    expect(Math.floor((endedAt - startedAt) / 1000)).toBe(25);
  });

  it('returns to the editor and logs nothing when no round was completed', async () => {
    const services = await startCircuit();

    await pressButton('End');
    await pressButton('End circuit');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(listWorkouts(services)).toEqual([]);
  });

  it('offers a retry after a failed write', async () => {
    const services = await startCircuit();
    services.keyValueStore.failWritesAfter(0);
    await advanceTime(60_000);
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();

    services.keyValueStore.allowWrites();
    await pressButton('Try again');

    expect(listWorkouts(services).flatMap(listSets)).toHaveLength(2);
  });

  it('keeps the completed rounds when the app is killed in the background', async () => {
    const services = await startCircuit();
    await advanceTime(25_000);

    changeAppState('background');
    await restartApp(services);

    expect(listWorkouts(services).flatMap(listSets)).toHaveLength(1);
  });

  it('logs one workout for a circuit that was resumed after the background', async () => {
    const services = await startCircuit();
    await advanceTime(25_000);
    changeAppState('background');
    changeAppState('active');

    await pressButton('Resume');
    await advanceTime(35_000);

    expect(listWorkouts(services).map(workout => listSets(workout).length)).toEqual([2]);
  });

  it('leaves a workout in progress open and logs the circuit separately', async () => {
    const services = await renderTab('Train');
    await pressButton('Start an empty workout');
    await pressButton('Minimise workout');
    await pressButton('HIIT circuits');
    await pressButton(/Tabata/);
    expect(screen.getByText('Your workout stays open')).toBeOnTheScreen();

    await pressButton('Start');
    await advanceTime(240_000);

    expect(listWorkouts(services).map(workout => workout.name)).toEqual(['Tabata']);
    expect(readActiveWorkout(services).source).toBe('free');
  });
});
