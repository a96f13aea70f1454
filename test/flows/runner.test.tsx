import { createEarlierWorkout } from '@test/fixtures/history';
import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { repeatSet } from '@test/fixtures/workouts';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  readActiveWorkout,
  readHistory,
  readStores,
  renderApp,
  selectOption,
  user,
} from '@test/support/renderApp';
import {
  chooseMenuAction,
  enterWeight,
  getTick,
  openRunner,
  readSetValues,
  tickSet,
} from '@test/support/runner';
import * as exerciseHeading from '@/components/workout-editor/ExerciseHeading';
import * as setTick from '@/components/workout-editor/SetTick';
import { HOUR_MS } from '@/domain/calendar';
import * as setStepper from '@/features/runner/dock/SetStepper';

const BENCH = 'barbell-bench-press';
const [SET_1, SET_2, SET_3] = [1, 2, 3].map(number => `Bench press set ${number}`);

/** Three sets of 95 kg × 6 last time, which the Runner proposes as 95 kg × 7. */
function openBench(otherExerciseIds: string[] = []) {
  const history = [createEarlierWorkout(3, { [BENCH]: repeatSet(3, { weightKg: 95, reps: 6 }) })];
  return openRunner([BENCH, ...otherExerciseIds], { history });
}

const getFinishButton = () => screen.getByRole('button', { name: 'Finish' });
const listExerciseIds = services =>
  readActiveWorkout(services).exercises.map(item => item.exerciseId);

async function chooseUnit(unit: string) {
  await chooseMenuAction('Bench press', 'Rest, unit and pinned note');
  await selectOption(unit);
  await pressButton('Done');
}

describe('logging', () => {
  it('logs the first set of a fresh install in 5 taps plus typing its weight', async () => {
    const services = await renderApp();

    await pressButton(/^Build/);
    await pressButton('Generate');
    await pressButton('Start');
    await user.type(screen.getAllByLabelText(/ set 1 .*weight$/)[0], '40');
    await pressButton('Log set');

    expect(readActiveWorkout(services).exercises[0].sets[0]).toMatchObject({
      done: true,
      weightKg: 40,
    });
  });

  it('logs no first-time set until it has a weight', async () => {
    await openRunner([BENCH]);

    await tickSet(SET_1);

    expect(screen.getByLabelText(`${SET_1} weight`)).toHaveDisplayValue('');
    expect(getTick(SET_1)).not.toBeChecked();
  });

  it('logs a first-time set with a typed weight of 0', async () => {
    await openRunner([BENCH]);

    await enterWeight(SET_1, '0');
    await tickSet(SET_1);

    expect(getTick(SET_1)).toBeChecked();
  });

  it('logs each prefilled set with one tap, and then opens the next exercise', async () => {
    const services = await openBench(['pull-up']);

    for (let count = 0; count < 3; count += 1) await pressButton('Log set');

    expect(readSetValues(services, 'done')).toEqual([true, true, true, false, false, false]);
    expect(getTick('Pull-up set 1')).toBeOnTheScreen();
  });

  it('steps the weight and reps of the current set from the dock', async () => {
    const services = await openBench();

    await pressButton('Increase weight');
    await pressButton('Decrease reps');

    expect(readSetValues(services, 'weightKg')).toEqual([97.5, 97.5, 97.5]);
    expect(readSetValues(services, 'reps')).toEqual([6, 7, 7]);
  });

  it('stores the type and effort chosen in the menu of a set', async () => {
    const services = await openBench();

    await pressButton(`${SET_3} options`);
    await selectOption('Failure');
    await selectOption('9.5');

    expect(readActiveWorkout(services).exercises[0].sets[2]).toMatchObject({
      technique: 'failure',
      rpe: 9.5,
    });
  });

  it('announces a record once, on the set that makes it', async () => {
    await openBench();
    await enterWeight(SET_1, '100');

    await tickSet(SET_1);
    await tickSet(SET_2);

    expect(screen.getAllByText('New best: 123.3 kg estimated 1RM')).toHaveLength(1);
  });
});

describe('number fields', () => {
  it('reads 82,5 as 82.5 and carries it to the later rows', async () => {
    const services = await openBench();

    await enterWeight(SET_2, '82,5');

    expect(readSetValues(services, 'weightKg')).toEqual([95, 82.5, 82.5]);
  });

  it('keeps 95 in every row when 9000 is typed over it', async () => {
    const services = await openBench();

    await enterWeight(SET_1, '9000');

    expect(readSetValues(services, 'weightKg')).toEqual([95, 95, 95]);
  });

  it('names the range of an invalid weight, and disables its tick and Finish', async () => {
    await openBench();

    await enterWeight(SET_1, '9000');

    expect(screen.getByText('Enter a weight from 0 to 1000 kg')).toBeOnTheScreen();
    expect(getTick(SET_1)).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Log set' })).toBeDisabled();
    expect(getFinishButton()).toBeDisabled();
  });

  it('keeps a cleared weight invalid, and its stored value, after the field is left', async () => {
    const services = await openBench();

    await user.clear(screen.getByLabelText(`${SET_1} weight`));

    expect(getTick(SET_1)).toBeDisabled();
    expect(readSetValues(services, 'weightKg')).toEqual([95, 95, 95]);
  });

  it('keeps invalid text, and Finish disabled, while its card is collapsed', async () => {
    await openBench(['pull-up']);
    await enterText(`${SET_1} reps`, '8x');

    await pressButton('Open Pull-up');
    expect(getFinishButton()).toBeDisabled();
    await pressButton('Open Bench press');

    expect(screen.getByLabelText(`${SET_1} reps`)).toHaveDisplayValue('8x');
    expect(screen.getByText('Enter a whole number from 0 to 100')).toBeOnTheScreen();
  });

  it.each([
    ['corrected', () => enterWeight(SET_1, '90')],
    ['stepped', () => pressButton('Increase weight')],
    ['removed with its set', () => chooseMenuAction(SET_1, 'Remove set')],
  ])('enables Finish when the invalid weight is %s', async (_name, repairField) => {
    await openBench();
    await enterWeight(SET_1, '9000');

    await repairField();

    expect(getFinishButton()).toBeEnabled();
  });

  it('keeps 180 lb through edits and unit switches', async () => {
    await openBench();
    await chooseUnit('lb');
    await enterWeight(SET_1, '180');

    await chooseUnit('kg');
    await enterText(`${SET_1} reps`, '4');
    await enterWeight(SET_1, '81.6');
    await tickSet(SET_1);
    await chooseUnit('lb');

    expect(screen.getByLabelText(`${SET_1} weight`)).toHaveDisplayValue('180');
    expect(screen.getByLabelText(`${SET_3} weight`)).toHaveDisplayValue('180');
  });
});

describe('with the keyboard open', () => {
  const setKeyboardVisible = (isVisible: boolean) =>
    jest.mocked(useKeyboardState).mockImplementation(select => select({ isVisible, height: 0 }));

  beforeEach(() => setKeyboardVisible(true));
  afterEach(() => setKeyboardVisible(false));

  it('moves to the next field with Next', async () => {
    await openBench();

    await pressButton('Next');

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
  });

  it('closes the keyboard with Done', async () => {
    await openBench();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Done');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

describe('the rest timer', () => {
  it('keeps the screen awake for 2:00, and then plays a haptic', async () => {
    const { keepAwake, haptics } = await openBench();
    await tickSet(SET_1);

    await advanceTime(119_000);
    expect([...keepAwake.activeTags]).toEqual(['rest-timer']);
    await advanceTime(1000);

    expect([...keepAwake.activeTags]).toEqual([]);
    expect(haptics.playedEffects.at(-1)).toBe('phaseChange');
    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('remembers the rest and pinned note of an exercise', async () => {
    const services = await openBench();

    await chooseMenuAction('Bench press', 'Rest, unit and pinned note');
    await pressButton('Longer rest');
    await enterText('Pinned note', 'Hole 7');
    await user.press(screen.getByRole('switch', { name: /Never suggest/ }));
    await pressButton('Done');
    await tickSet(SET_1);

    expect(screen.getByRole('timer', { name: 'Rest 2:15' })).toBeOnTheScreen();
    expect(readStores(services).exercisePreferences.getValue()).toMatchObject([
      { restSec: 135, pinnedNote: 'Hole 7', isExcludedFromBuilder: true },
    ]);
  });
});

describe('rendering', () => {
  async function openWithRenderSpies() {
    const spies = {
      row: jest.spyOn(setTick, 'SetTick'),
      card: jest.spyOn(exerciseHeading, 'ExerciseHeading'),
      dock: jest.spyOn(setStepper, 'SetStepper'),
    };
    await openBench(['pull-up']);
    await tickSet(SET_1);
    await pressButton('Add set to Bench press');
    jest.clearAllMocks();
    return spies;
  }

  it('renders only the ticked row, the next row and the dock for a tick', async () => {
    const { row, card, dock } = await openWithRenderSpies();

    await tickSet(SET_2);

    expect(row.mock.calls.map(([{ label }]) => label)).toEqual([`${SET_2} done`, `${SET_3} done`]);
    expect(dock.mock.calls.map(([{ field }]) => field)).toEqual(['weightKg', 'reps']);
    expect(card).not.toHaveBeenCalled();
  });

  it('renders no row, card or stepper while the timer counts down', async () => {
    const spies = await openWithRenderSpies();

    await advanceTime(10_000);

    expect(screen.getByRole('timer', { name: 'Rest 1:50' })).toBeOnTheScreen();
    expect(Object.values(spies).map(spy => spy.mock.calls.length)).toEqual([0, 0, 0]);
  });
});

describe('editing the workout', () => {
  it('restores a removed set with Undo', async () => {
    const services = await openBench();
    await enterText(`${SET_2} reps`, '3');

    await chooseMenuAction(SET_2, 'Remove set');
    expect(readSetValues(services, 'reps')).toEqual([7, 7]);
    await pressButton('Undo');

    expect(readSetValues(services, 'reps')).toEqual([7, 3, 7]);
  });

  it('restores a removed exercise to its position with Undo', async () => {
    const services = await openBench(['pull-up']);

    await chooseMenuAction('Bench press', 'Remove exercise');
    expect(listExerciseIds(services)).toEqual(['pull-up']);
    await pressButton('Undo');

    expect(listExerciseIds(services)).toEqual([BENCH, 'pull-up']);
  });

  it('moves an exercise down', async () => {
    const services = await openBench(['pull-up']);

    await chooseMenuAction('Bench press', 'Move down');

    expect(listExerciseIds(services)).toEqual(['pull-up', BENCH]);
  });

  it('renames the workout', async () => {
    const services = await openBench();

    await chooseMenuAction('Workout', 'Rename workout');
    await enterText('Name', 'Push day');
    await pressButton('Save');

    expect(readActiveWorkout(services).name).toBe('Push day');
  });

  it('shows a failed write, and stores the set on retry', async () => {
    const services = await openBench();
    services.keyValueStore.failWritesAfter(0);
    await tickSet(SET_1);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();

    services.keyValueStore.allowWrites();
    await pressButton('Try again');

    expect(screen.queryByText('Not saved')).toBeNull();
    expect(readSetValues(services, 'done')).toEqual([true, false, false]);
  });
});

describe('ending the workout', () => {
  it('offers to discard a workout with no done set', async () => {
    const services = await openBench();

    await pressButton('Finish');
    expect(screen.getByText('No sets are ticked')).toBeOnTheScreen();
    await pressButton('Discard');

    expect(readActiveWorkout(services)).toBeNull();
  });

  it('says how many unticked sets Finish leaves out', async () => {
    await openBench();
    await tickSet(SET_1);

    await pressButton('Finish');

    expect(screen.getByText('Finishing leaves out 2 unticked sets.')).toBeOnTheScreen();
  });

  it('keeps the workout on screen when Finish cannot be stored', async () => {
    const services = await openBench();
    await tickSet(SET_1);
    services.keyValueStore.failWritesAfter(0);

    await pressButton('Finish');
    await pressButton('Finish workout');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getTick(SET_1)).toBeChecked();
  });

  it('offers to end at the last set when the app stayed open for hours', async () => {
    await openBench();
    await tickSet(SET_1);
    jest.setSystemTime(Date.now() + 5 * HOUR_MS);

    await pressButton('Finish');

    expect(screen.getByRole('button', { name: 'End at last set' })).toBeOnTheScreen();
  });

  it('docks above the tab bar when minimised, and reopens from there', async () => {
    await openBench();

    await pressButton('Minimise workout');
    expect(screen.getByText('Bench press · Set 1 of 3')).toBeOnTheScreen();
    await pressButton('Open workout in progress');

    expect(getTick(SET_1)).toBeOnTheScreen();
  });

  it('finishes the workout in progress before it starts a second one', async () => {
    const services = await openBench();
    const { id } = readActiveWorkout(services);
    await tickSet(SET_1);
    await pressButton('Minimise workout');
    await openTab('Train');

    await pressButton('Start an empty workout');
    await pressButton('Finish it and start new');

    expect(screen.getByText('What are you training?')).toBeOnTheScreen();
    expect(readHistory(services).findWorkout(id).name).toBe('Upper B');
  });
});
