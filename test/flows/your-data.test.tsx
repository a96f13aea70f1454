import { screen, waitFor } from '@testing-library/react-native';
import { createPickedFile } from '@dev/fakes/fakeFileSharing';
import { createWorkoutFixture } from '@test/fixtures/workouts';
import { readSample } from '@test/support/importCsv';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  readHistory,
  renderApp,
  renderTab,
  restartApp,
  selectOption,
} from '@test/support/renderApp';

const addWorkout = ({ stores }) =>
  stores.history
    .getValue()
    .saveWorkouts([createWorkoutFixture({ 'pull-up': [{}] }, { name: 'Back day' })]);

const countWorkouts = services => readHistory(services).countWorkouts();

async function chooseFile(services, rowName, text) {
  services.fileSharing.fileToPick = createPickedFile('file', text);
  await openTab('Me');
  await pressButton(rowName);
  await pressButton('Choose a file');
  await advanceTime(100);
}

async function previewCsv(text) {
  const services = await renderApp();
  await chooseFile(services, /^Import workouts/, text);
  return services;
}

async function runImport(buttonName) {
  await pressButton(buttonName);
  await advanceTime(100);
}

async function deleteAllData() {
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete');
  await screen.findByText('All data deleted');
}

describe('import', () => {
  it('is offered by the empty Log', async () => {
    await renderTab('Log');

    await pressButton(/^Import/);

    expect(screen.getByText('Bring your history along')).toBeOnTheScreen();
  });

  it('goes from a preview and a report to the Log', async () => {
    await previewCsv(readSample('hevy-kg.csv'));

    await runImport('Import 3 workouts');
    await pressButton('Open the Log');

    expect(await screen.findByText('Push, heavy')).toBeOnTheScreen();
  });

  it('waits for the unit when the file does not state it', async () => {
    await previewCsv(readSample('strong-comma.csv'));
    expect(await screen.findByRole('button', { name: 'Import 3 workouts' })).toBeDisabled();

    await selectOption('Pounds');

    expect(screen.getByRole('button', { name: 'Import 3 workouts' })).toBeEnabled();
  });

  it('applies a suggestion that the user confirms', async () => {
    const services = await previewCsv(
      'Date,Exercise,Weight (kgs),Reps\n2026-02-03,Slow Barbell Bench Press,100,5',
    );

    await pressButton('Match Slow Barbell Bench Press to Bench press');
    await runImport('Import 1 workout');
    await screen.findByText('Imported from FitNotes');

    expect(readHistory(services).listLoggedExerciseIds()).toEqual(['barbell-bench-press']);
  });

  it('is undone from its report', async () => {
    const services = await previewCsv(readSample('hevy-kg.csv'));
    await runImport('Import 3 workouts');

    await pressButton('Undo');
    await pressButton('Undo import');

    await waitFor(() => expect(countWorkouts(services)).toBe(0));
  });

  it('reports a full disk and stays on the preview', async () => {
    const services = await previewCsv(readSample('hevy-kg.csv'));
    await screen.findByText('From Hevy');
    services.keyValueStore.failWritesAfter(0);

    await runImport('Import 3 workouts');

    expect(await screen.findByText(/nothing was added/)).toBeOnTheScreen();
  });

  it('names the cause of a refused file', async () => {
    await previewCsv('Date,Exercise,Weight,Time');

    expect(await screen.findByText('The file has no “Reps” column.')).toBeOnTheScreen();
  });
});

it('shows the date of the last export', async () => {
  await renderTab('Me');

  await pressButton(/^Export as JSON/);

  expect(await screen.findByText('Last export: Today')).toBeOnTheScreen();
});

it('deletes nothing until DELETE is typed', async () => {
  await renderTab('Me', addWorkout);
  await pressButton('Delete all data');

  await enterText('Type DELETE to confirm', 'delete');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('empties the Log when all data is deleted', async () => {
  await renderTab('Me', addWorkout);

  await deleteAllData();
  await openTab('Log');

  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
});

it('restores an export after all data was deleted', async () => {
  const services = await renderTab('Me', addWorkout);
  await pressButton(/^Export as JSON/);
  const [{ text }] = services.fileSharing.sharedFiles;
  await deleteAllData();

  await chooseFile(services, 'Restore a backup', text);
  await pressButton('Restore');

  expect(await screen.findByText('Back day')).toBeOnTheScreen();
});

it('repairs a store that was emptied while the app was closed, and says so', async () => {
  const services = await renderApp(addWorkout);
  await advanceTime(1000);
  services.keyValueStore.clear();

  await restartApp(services);

  expect(screen.getByText('Your data was repaired')).toBeOnTheScreen();
  expect(countWorkouts(services)).toBe(1);
});
