import { createHistoryScenario } from '@test/fixtures/history';
import { openRoutine, readRoutines, renderWithRoutine } from '@test/support/routines';
import { openRunner, pickExercise } from '@test/support/runner';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createExerciseFixture, createWorkoutFixture } from '@test/fixtures/workouts';

import {
  enterText,
  openTab,
  pressButton,
  queryButton,
  readActiveWorkout,
  renderApp,
  renderTab,
} from '@test/support/renderApp';
import { addPlanExercise } from '@test/support/sessionBuilder';

describe('a double tap', () => {
  async function pressTwice(name: string | RegExp) {
    const button = screen.getByRole('button', { name });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
  }

  it('adds a picked exercise once', async () => {
    const services = await openRunner([]);
    await pressButton('Add exercise');
    await pickExercise('checkbox', 'Bench press');

    await pressTwice('Add 1 exercise');

    expect(readActiveWorkout(services).exercises).toHaveLength(1);
  });

  it('starts one workout and asks nothing', async () => {
    await renderWithRoutine();

    await pressTwice('Start Monday');

    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });

  it('opens one exercise from a finished workout', async () => {
    const workout = createWorkoutFixture({ 'barbell-row': [{}] }, { name: 'Rows' });
    await renderApp(createHistoryScenario(workout));
    await openTab('Log');
    await pressButton(/Rows/);

    await pressTwice(/^Barbell row/);
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Rows' })).toBeOnTheScreen();
  });
});

describe('an undo', () => {
  it('is withdrawn by a later save, which it would overwrite', async () => {
    await renderTab('Me');
    await pressButton(/^Weekly volume targets/);
    await pressButton(/^All muscles/);
    await enterText('Minimum sets', '6');
    await pressButton('Save');

    await pressButton(/^Chest/);
    await pressButton('Save');

    expect(queryButton('Undo')).toBeNull();
  });

  it('is withdrawn when its draft closes', async () => {
    await openRoutine();
    await pressButton('Remove Barbell row');

    await pressButton('Save and start');

    expect(queryButton('Undo')).toBeNull();
  });
});

describe('an exercise that is open above a draft', () => {
  const addCustomExercise = ({ stores }) =>
    stores.customExercises.updateValue(() => [
      createExerciseFixture({ id: 'zeta', name: 'Zeta press' }),
    ]);

  it('cannot be deleted or merged', async () => {
    await openRoutine(addCustomExercise);
    await addPlanExercise('Zeta press');
    await pressButton('About Zeta press');

    await pressButton('Options for Zeta press');

    expect(queryButton(/^Edit exercise/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^(Delete|Merge)/ })).toHaveLength(0);
  });

  async function startWorkoutAboveDraft() {
    const services = await openRoutine();
    await enterText('Name', 'Tuesday');
    await pressButton('About Barbell row');
    await pressButton('Add to current workout');
    return services;
  }

  it('returns to the draft before it starts a workout', async () => {
    const services = await startWorkoutAboveDraft();

    await pressButton('Keep editing');
    await pressButton('Save');

    expect(readRoutines(services)).toMatchObject([{ name: 'Tuesday' }]);
  });

  it('keeps the workout when the draft is discarded', async () => {
    const services = await startWorkoutAboveDraft();

    await pressButton('Discard');

    expect(screen.getByRole('tab', { name: 'Train' })).toBeOnTheScreen();
    expect(readActiveWorkout(services).exercises).toHaveLength(1);
  });
});
