import { createHistoryScenario } from '@test/fixtures/history';
import { openRoutine, readRoutines, renderWithRoutine, ROUTINE } from '@test/support/routines';
import { screen } from '@testing-library/react-native';
import { createInjuryFixture, createWorkoutFixture, getExercise } from '@test/fixtures/workouts';
import {
  enterText,
  openTab,
  pressButton,
  readActiveWorkout,
  renderApp,
  renderTab,
  user,
} from '@test/support/renderApp';
import { addPlanExercise, listPlanNames } from '@test/support/sessionBuilder';

it('logs the first set in three taps from launch', async () => {
  const workout = createWorkoutFixture({ 'barbell-back-squat': [{ weightKg: 80, reps: 6 }] });
  const services = await renderWithRoutine(createHistoryScenario(workout));

  await pressButton('Start Monday');
  await user.press(await screen.findByRole('checkbox', { name: 'Back squat set 1 done' }));

  const { exercises } = readActiveWorkout(services);
  expect(exercises[0].sets[0]).toMatchObject({ weightKg: 80, done: true });
});

it('creates a routine', async () => {
  await renderTab('Train');
  await pressButton('New routine');

  await enterText('Name', 'Chest day');
  await addPlanExercise('Bench press');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Start Chest day' })).toBeOnTheScreen();
});

it('saves a generated session as a routine', async () => {
  const services = await renderTab('Train');
  await pressButton('View session');
  const expectedNames = listPlanNames();

  await pressButton('Save routine');
  await pressButton('Save');

  const [{ exercises }] = readRoutines(services);
  expect(exercises.map(({ exerciseId }) => getExercise(exerciseId).name)).toEqual(expectedNames);
});

it('saves a finished workout as a routine', async () => {
  const workout = createWorkoutFixture({ 'barbell-row': [{}, {}] }, { name: 'Rows' });
  const services = await renderApp(createHistoryScenario(workout));
  await openTab('Log');
  await pressButton(/Rows/);

  await pressButton('Workout options');
  await pressButton('Save as routine');
  await pressButton('Save');

  expect(readRoutines(services)).toMatchObject([
    { name: 'Rows', exercises: [{ exerciseId: 'barbell-row', setCount: 2 }] },
  ]);
});

it('stores edited sets and reps', async () => {
  const services = await openRoutine();

  await pressButton(/^Edit Barbell row/);
  await enterText('Sets', '5');
  await enterText('Min reps', '10');
  await enterText('Max reps', '12');
  await pressButton('Done');
  await pressButton('Save');

  expect(readRoutines(services)[0].exercises[1]).toMatchObject({
    setCount: 5,
    repRange: { min: 10, max: 12 },
  });
});

it('rejects a minimum of reps above the maximum', async () => {
  await openRoutine();
  await pressButton(/^Edit Barbell row/);

  await enterText('Min reps', '10');

  expect(await screen.findByText('Enter a whole number from 10 to 100')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

it('starts a superset that was made in the editor', async () => {
  const services = await openRoutine();

  await pressButton(/^Edit Back squat/);
  await user.press(screen.getByRole('switch', { name: /^Superset with next/ }));
  await pressButton('Done');
  await pressButton('Save and start');

  const [first, second] = readActiveWorkout(services).exercises;
  expect(first.supersetId).not.toBeNull();
  expect(second.supersetId).toBe(first.supersetId);
  expect(await screen.findByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

it('swaps an exercise from its injury caution', async () => {
  await openRoutine(({ stores }) => stores.injuries.updateValue(() => [createInjuryFixture()]));

  await pressButton('Swap');
  await enterText('Search exercises', 'glute bridge');
  await pressButton(/^Glute bridge/);

  expect(listPlanNames()).toEqual(['Glute bridge', 'Barbell row']);
});

it('duplicates a routine', async () => {
  const services = await openRoutine();

  await pressButton('Routine options');
  await pressButton('Duplicate');

  expect(readRoutines(services)).toMatchObject([
    ROUTINE,
    { name: 'Monday copy', exercises: ROUTINE.exercises },
  ]);
});

it('restores a deleted routine', async () => {
  const services = await openRoutine();
  await pressButton('Routine options');
  await pressButton('Delete');
  expect(readRoutines(services)).toEqual([]);

  await pressButton('Undo');

  expect(readRoutines(services)).toEqual([ROUTINE]);
});

it('requires a name', async () => {
  await openRoutine();
  await user.clear(screen.getByLabelText('Name'));

  await pressButton('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

it('asks before it drops unsaved changes', async () => {
  await openRoutine();
  await enterText('Name', 'Tuesday');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the editor open when the write fails', async () => {
  const services = await openRoutine();
  await enterText('Name', 'Tuesday');
  services.keyValueStore.failWritesAfter(0);

  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tuesday');
});
