import { screen } from '@testing-library/react-native';
import {
  createExerciseFixture,
  createWorkoutFixture,
  NOW,
  repeatSet,
} from '@test/fixtures/workouts';
import {
  listExerciseRows,
  openExercise,
  openLibrary,
  searchExercises,
} from '@test/support/library';
import {
  enterText,
  pressButton,
  queryButton,
  readHistory,
  readStores,
  renderApp,
  user,
} from '@test/support/renderApp';
import { computeTrainingState, readTrainingSources } from '@/application/trainingState';
import { startWorkout } from '@/application/workoutLifecycle';

const listCustomExercises = services => readStores(services).customExercises.getValue();

/** Adds "Zeta press" with no muscles, as an import does. */
function addImportedExercise({ isLogged = false, isArchived = false } = {}) {
  return ({ stores }) => {
    stores.customExercises.updateValue(() => [
      createExerciseFixture({ id: 'zeta', name: 'Zeta press', isArchived }),
    ]);
    if (isLogged)
      stores.history.getValue().saveWorkouts([createWorkoutFixture({ zeta: repeatSet(3) })]);
  };
}

async function checkRequiredOptions() {
  await user.press(screen.getByLabelText('Chest'));
  await user.press(screen.getByRole('checkbox', { name: 'Machine' }));
}

async function openNewExerciseForm(setUp?) {
  const services = await renderApp(setUp);
  await openLibrary();
  await pressButton('Create exercise');
  return services;
}

describe('creating', () => {
  it('stores an exercise named after a search with no match', async () => {
    const services = await renderApp();
    await openLibrary();
    await searchExercises('Zeta press');
    await pressButton('Create your own');
    await checkRequiredOptions();
    await user.press(screen.getByRole('checkbox', { name: 'Triceps, secondary' }));
    await user.press(screen.getByRole('checkbox', { name: 'Elbow injury' }));

    await pressButton('Save');

    expect(listExerciseRows()[0]).toHaveTextContent('Zeta pressChest · Machine');
    expect(listCustomExercises(services)).toMatchObject([
      { name: 'Zeta press', muscleScores: { chest: 80, triceps: 40 }, injuryTags: ['elbow'] },
    ]);
  });

  it('selects the new exercise in a picker', async () => {
    await renderApp(application =>
      startWorkout(application, { name: 'Push', source: 'free', exercises: [] }),
    );
    await pressButton('Resume');
    await pressButton('Add exercise');
    await pressButton('Create exercise');
    await enterText('Name', 'Zeta');
    await checkRequiredOptions();

    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: /^Zeta/, checked: true })).toBeOnTheScreen();
  });

  it('names the missing field while Save is disabled', async () => {
    await openNewExerciseForm();

    await enterText('Name', 'Zeta');

    expect(screen.getByText('Choose a primary muscle to save')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it.each([
    ['back SQUATS', '“Back squat” is already in the Library'],
    ['zeta press', '“Zeta press” is archived. Restore it from the Library.'],
  ])('refuses the duplicate name "%s"', async (name, expectedMessage) => {
    await openNewExerciseForm(addImportedExercise({ isArchived: true }));
    await checkRequiredOptions();

    await user.paste(screen.getByLabelText('Name'), name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before it drops typed input', async () => {
    await openNewExerciseForm();
    await enterText('Name', 'Zeta');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zeta');
  });

  it('keeps the form open when the write fails', async () => {
    const services = await openNewExerciseForm();
    await enterText('Name', 'Zeta');
    await checkRequiredOptions();
    services.keyValueStore.failWritesAfter(0);

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zeta');
  });
});

describe('an imported exercise', () => {
  it('counts on the Map once it has muscles', async () => {
    const services = await renderApp(addImportedExercise({ isLogged: true }));
    await openExercise('Zeta press');
    await pressButton('Add muscles');
    await checkRequiredOptions();

    await pressButton('Save');

    const { weeklyVolume } = computeTrainingState(readTrainingSources(readStores(services), NOW));
    expect(weeklyVolume.chest).toBe(3);
  });

  it('merges into a bundled exercise after a confirmation', async () => {
    const services = await renderApp(addImportedExercise({ isLogged: true }));
    await openExercise('Zeta press');
    await pressButton('Merge into…');
    await searchExercises('bench press');
    await pressButton(/^Bench press/);
    expect(listCustomExercises(services)).toHaveLength(1);

    await pressButton('Merge');

    expect(screen.getByRole('heading', { name: 'Bench press' })).toBeOnTheScreen();
    expect(readHistory(services).listLoggedExerciseIds()).toEqual(['barbell-bench-press']);
  });
});

describe('removing', () => {
  it('hides an archived exercise from the Library', async () => {
    await renderApp(addImportedExercise({ isLogged: true }));
    await openLibrary();
    await searchExercises('zeta');
    await pressButton('Options for Zeta press');

    await pressButton(/^Archive/);

    expect(screen.getByText('No exercises found')).toBeOnTheScreen();
  });

  it('restores an archived exercise', async () => {
    const services = await renderApp(addImportedExercise({ isArchived: true }));
    await openLibrary();
    await pressButton('Archived exercises');

    await pressButton('Zeta press');

    expect(listCustomExercises(services)).toMatchObject([{ isArchived: false }]);
  });

  it('deletes an unused exercise after a confirmation', async () => {
    const services = await renderApp(addImportedExercise());
    await openExercise('Zeta press');
    await pressButton('Options for Zeta press');
    await pressButton(/^Delete/);

    await pressButton('Delete');

    expect(listCustomExercises(services)).toEqual([]);
  });

  it('does not offer to delete a logged exercise', async () => {
    await renderApp(addImportedExercise({ isLogged: true }));
    await openExercise('Zeta press');

    await pressButton('Options for Zeta press');

    expect(queryButton(/^Delete/)).toBeNull();
  });
});
