import { fireEvent, screen } from '@testing-library/react-native';
import { createInjuryFixture, getExercise } from '@test/fixtures/workouts';
import {
  enterText,
  pressButton,
  readActiveWorkout,
  renderApp,
  renderTab,
  restartApp,
} from '@test/support/renderApp';
import {
  addPlanExercise,
  chooseFocus,
  chooseMuscle,
  keepOnlyEquipment,
  listPlanNames,
  openBuilder,
} from '@test/support/sessionBuilder';

/** Opens the session that the Train tab proposes. */
async function openSession(setUp?) {
  const services = await renderTab('Train', setUp);
  await pressButton('View session');
  return services;
}

function listStartedNames(services) {
  const workout = readActiveWorkout(services);
  return workout.exercises.map(({ exerciseId }) => getExercise(exerciseId).name);
}

describe('inputs', () => {
  it('disables Generate without equipment', async () => {
    await renderApp();
    await openBuilder();

    await keepOnlyEquipment();

    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  });

  it('remembers the last inputs after a restart', async () => {
    const services = await renderApp();
    await openBuilder();
    await pressButton('5 minutes more');
    await chooseFocus('Pull');
    await keepOnlyEquipment('Cable');
    await pressButton('Generate');

    await restartApp(services);
    await openBuilder();

    expect(screen.getByRole('button', { name: 'Time, 50 minutes' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Pull/ })).toBeChecked();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('names the injury that left no match', async () => {
    await renderApp(({ stores }) =>
      stores.injuries.updateValue(() => [createInjuryFixture({ area: 'neck' })]),
    );
    await openBuilder();
    await chooseMuscle('Neck');

    await pressButton('Generate');

    expect(screen.getByText(/^No exercises fit this equipment/)).toBeOnTheScreen();
    expect(screen.getByText(/^The ones that fit may hurt your neck/)).toBeOnTheScreen();
  });

  it('says why a session is shorter than the time', async () => {
    await renderApp();
    await openBuilder();
    await chooseMuscle('Biceps');

    await pressButton('Generate');

    expect(screen.getByText(/^Each muscle gets at most 2 exercises/)).toBeOnTheScreen();
  });
});

describe('result', () => {
  it('starts from the Map in three taps', async () => {
    const services = await renderApp();

    await pressButton('Build');
    await pressButton('Generate');
    await pressButton('Start');

    expect(readActiveWorkout(services)).toMatchObject({
      name: 'Full body session',
      source: 'builder',
    });
  });

  it('starts in the order that the user set', async () => {
    const services = await openSession();
    const [first, second, ...otherNames] = listPlanNames();

    await pressButton(`Move ${first}`);
    await pressButton('Move down');
    await pressButton('Start');

    expect(listStartedNames(services)).toEqual([second, first, ...otherNames]);
  });

  it('moves a row with a screen reader action', async () => {
    await openSession();
    const [first, second, ...otherNames] = listPlanNames();

    fireEvent(screen.getByLabelText(`Move ${second}`), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });

    expect(listPlanNames()).toEqual([second, first, ...otherNames]);
  });

  it('restores a removed exercise at its index', async () => {
    await openSession();
    const expectedNames = listPlanNames();
    await pressButton(`Remove ${expectedNames[1]}`);
    expect(listPlanNames()).not.toContain(expectedNames[1]);

    await pressButton('Undo');

    expect(listPlanNames()).toEqual(expectedNames);
  });

  it('generates other exercises on request', async () => {
    await openSession();
    const previousNames = listPlanNames();

    await pressButton('Generate again');

    expect(listPlanNames().sort()).not.toEqual(previousNames.sort());
  });

  it('lets the user add an exercise that an injury excluded', async () => {
    await openSession(({ stores }) => stores.injuries.updateValue(() => [createInjuryFixture()]));

    await addPlanExercise('Back squat');

    expect(screen.getByText('Back squat may aggravate your knee')).toBeOnTheScreen();
  });

  it('says when an edit exceeds the time', async () => {
    await openSession();

    await pressButton(new RegExp(`^Edit ${listPlanNames()[0]},`));
    await enterText('Sets', '10');
    await pressButton('Done');

    expect(await screen.findByText(/min over your time$/)).toBeOnTheScreen();
  });
});
