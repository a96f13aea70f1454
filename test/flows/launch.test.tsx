import { screen } from '@testing-library/react-native';
import { addDemoHistory } from '@dev/scenarios/demoHistory';
import { addDamagedRecord, markAsNewerFormat } from '@dev/scenarios/storageFaults';
import { pressButton, renderApp, restartApp } from '@test/support/renderApp';

it('opens on the Map tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

it('refuses data from a newer version', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await renderApp(markAsNewerFormat);

  expect(screen.getByText('Update Sinew to continue')).toBeOnTheScreen();
});

it('reports a damaged record until the user acknowledges it', async () => {
  const services = await renderApp(addDamagedRecord);
  expect(screen.getByText('Some data couldn’t be read')).toBeOnTheScreen();

  await pressButton('OK');
  await restartApp(services);

  expect(screen.queryByText('Some data couldn’t be read')).toBeNull();
});

it('evaluates no 3D, chart or CSV library, and only the default date locale', async () => {
  await renderApp(addDemoHistory);

  const libraryNames = Object.keys(require.cache).flatMap(
    file =>
      /node_modules\/(three|victory|papaparse|date-fns\/locale\/[a-z][\w-]*)/.exec(file)?.[1] ?? [],
  );
  expect([...new Set(libraryNames)]).toEqual(['date-fns/locale/en-US']);
});
