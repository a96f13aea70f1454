import { screen } from '@testing-library/react-native';
import { addKneeInjury } from '@dev/scenarios/kneeInjury';
import { createProgramScenario } from '@dev/scenarios/programRuns';
import type { Scenario } from '@dev/scenarios/scenario';
import {
  openTab,
  pickDate,
  pressButton,
  readActiveWorkout,
  readStores,
  renderApp,
  renderTab,
  restartApp,
  selectOption,
} from '@test/support/renderApp';

const DAY_MS = 86_400_000;
const onFirstDay = createProgramScenario('full-body');
const onSecondDay = createProgramScenario('full-body', { currentDay: 2 });

async function openProgram(name: RegExp, setUp?: Scenario) {
  const services = await renderTab('Train', setUp);
  await pressButton('Training programs');
  await pressButton(name);
  return services;
}

async function logOneSetAndFinish() {
  await pressButton('Log set');
  await pressButton('Finish');
  await pressButton('Finish workout');
  await pressButton('Done');
  await openTab('Train');
}

const listRuns = services => readStores(services).programRuns.getValue();

describe('the detail', () => {
  it('shows the targets of the selected week', async () => {
    await openProgram(/5×5 strength/);
    expect(screen.getAllByText('5 × 5')).toHaveLength(3);

    await selectOption('8');

    expect(screen.getAllByText('3 × 5')).toHaveLength(2);
  });

  it('shows the weekly sets of each muscle against its target', async () => {
    await openProgram(/Full body/);

    expect(
      screen.getByLabelText('Chest, 10 hard sets, In range, target 10 to 20'),
    ).toBeOnTheScreen();
  });
});

describe('starting', () => {
  it('shows day 1 on the Train tab', async () => {
    await openProgram(/Full body/);

    await pressButton('Start program');

    expect(screen.getByText('Today · Day 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start day' })).toBeOnTheScreen();
  });

  it('says when a program with a future start date starts', async () => {
    await openProgram(/Full body/);
    await pickDate('Start date', new Date(2027, 0, 18));

    await pressButton('Start program');

    expect(screen.getByText('Starts Mon 18 Jan')).toBeOnTheScreen();
  });

  it('keeps the active run when the abandon prompt is cancelled', async () => {
    const services = await openProgram(/Bro split/, onFirstDay);
    await pressButton('Start program');
    expect(screen.getByText('Abandon Full body?')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(listRuns(services)).toMatchObject([{ templateId: 'full-body', status: 'active' }]);
  });

  it('replaces the active run when the abandon prompt is confirmed', async () => {
    const services = await openProgram(/Bro split/, onFirstDay);
    await pressButton('Start program');

    await pressButton('Abandon and start');

    expect(listRuns(services)).toMatchObject([
      { templateId: 'full-body', status: 'abandoned' },
      { templateId: 'bro-split', status: 'active' },
    ]);
  });

  it('stays on the detail and reports a failed write', async () => {
    const services = await openProgram(/Full body/);
    services.keyValueStore.failWritesAfter(0);

    await pressButton('Start program');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start program' })).toBeOnTheScreen();
  });
});

describe('an active run', () => {
  it('shows the next day after a day is finished in the Runner', async () => {
    await renderTab('Train', createProgramScenario('bodyweight-only'));
    await pressButton('Start day');

    await logOneSetAndFinish();

    expect(screen.getByText('Today · Day 2')).toBeOnTheScreen();
  });

  it('skips nothing after missed dates', async () => {
    const services = await renderApp(onSecondDay);

    await restartApp(services, 10 * DAY_MS);
    await openTab('Train');

    expect(screen.getByText('Today · Day 2')).toBeOnTheScreen();
  });

  it('skips a day, with an undo', async () => {
    await renderTab('Train', onFirstDay);
    await pressButton('Program options');

    await pressButton(/Skip day/);
    expect(screen.getByText('Today · Day 2')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(screen.getByText('Today · Day 1')).toBeOnTheScreen();
  });

  it('repeats the previous day', async () => {
    const services = await renderTab('Train', onSecondDay);
    await pressButton('Program options');

    await pressButton(/Repeat Squat day/);

    expect(readActiveWorkout(services)).toMatchObject({
      name: 'Squat day',
      programPosition: { week: 1, day: 1 },
    });
  });

  it('is left after confirmation', async () => {
    const services = await renderTab('Train', onFirstDay);
    await pressButton('Program options');

    await pressButton('Leave program');
    await pressButton('Leave');

    expect(listRuns(services)).toMatchObject([{ status: 'abandoned' }]);
  });

  it('is shown as complete after the last day', async () => {
    await renderTab(
      'Train',
      createProgramScenario('bodyweight-only', { currentWeek: 6, currentDay: 3 }),
    );
    await pressButton('Start day');

    await logOneSetAndFinish();

    expect(screen.getByText('Program complete')).toBeOnTheScreen();
  });
});

describe('with a knee injury', () => {
  const getFirstExerciseId = services => readActiveWorkout(services).exercises[0].exerciseId;

  it('warns about the squat and keeps it in the workout', async () => {
    const services = await openProgram(/5×5 strength/, addKneeInjury);
    await pressButton('Start program');
    expect(screen.getByText('1 exercise may aggravate an injury')).toBeOnTheScreen();

    await pressButton('Start day');

    expect(getFirstExerciseId(services)).toBe('barbell-back-squat');
  });

  it('starts the day with the exercise that was swapped in', async () => {
    const services = await openProgram(/5×5 strength/, addKneeInjury);
    await pressButton(/^Swap .*squat/i);
    await pressButton(/Barbell hip thrust/);
    await pressButton('Start program');

    await pressButton('Start day');

    expect(getFirstExerciseId(services)).toBe('barbell-hip-thrust');
  });
});
