import { screen } from '@testing-library/react-native';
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
