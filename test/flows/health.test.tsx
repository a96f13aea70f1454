import { changeAppState } from '@test/support/deviceEvents';
import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  renderApp,
  renderTab,
  restartApp,
  user,
} from '@test/support/renderApp';
import { HOUR_MS } from '@/domain/calendar';

const getToggle = () => screen.getByRole('switch', { name: /Import health data/ });

async function enableImport(sourceOverrides = {}) {
  const services = await renderApp();
  const getValue = metric => (metric === 'bodyweight' ? 80 : undefined);
  Object.assign(services.healthSource, { getValue }, sourceOverrides);
  await openTab('Me');
  await user.press(getToggle());
  await advanceTime(0);
  return services;
}

it('is off by default', async () => {
  await renderTab('Me');

  expect(getToggle()).not.toBeChecked();
});

it('shows imported values as soon as access is granted', async () => {
  await enableImport();

  expect(screen.getByRole('button', { name: /^Bodyweight, 80 kg/ })).toBeOnTheScreen();
  expect(screen.getByText(/Last sync: Today/)).toBeOnTheScreen();
});

it('stays on after a partial grant and names the missing metrics', async () => {
  await enableImport({ grantedMetrics: ['bodyweight', 'restingHr'] });

  expect(getToggle()).toBeChecked();
  expect(screen.getByText('No access to: Sleep, Heart rate variability')).toBeOnTheScreen();
});

it('links a denial to the system settings', async () => {
  const services = await enableImport({ grantedMetrics: [] });

  await pressButton('Open settings');

  expect(services.healthSource.openedSettingsCount).toBe(1);
});

it('says that the import is unavailable on a phone without a health store', async () => {
  await enableImport({ availability: 'unavailable' });

  expect(getToggle()).not.toBeChecked();
  expect(screen.getByText(/Health import is unavailable on this phone/)).toBeOnTheScreen();
});

it('reverts the toggle when the store does not answer the request', async () => {
  await enableImport({ isUnresponsive: true });

  await advanceTime(10_000);

  expect(getToggle()).not.toBeChecked();
  expect(screen.getByText(/Health Connect didn’t respond/)).toBeOnTheScreen();
});

it('resets the toggle at the next launch after access is revoked', async () => {
  const services = await enableImport();
  services.healthSource.grantedMetrics = [];

  await restartApp(services);
  await openTab('Me');

  expect(getToggle()).not.toBeChecked();
  expect(screen.getByText('Health access denied; enable it in system settings')).toBeOnTheScreen();
});

it('stays usable while the store hangs, and retries on the next open', async () => {
  const services = await enableImport();
  Object.assign(services.healthSource, { isUnresponsive: true, getValue: () => 81 });
  await restartApp(services, HOUR_MS);
  await openTab('Me');
  await advanceTime(10_000);
  expect(screen.getByText(/Sinew will try again/)).toBeOnTheScreen();

  services.healthSource.isUnresponsive = false;
  changeAppState('background');
  changeAppState('active');
  await advanceTime(0);

  expect(await screen.findByRole('button', { name: /^Bodyweight, 81 kg/ })).toBeOnTheScreen();
});

it('hides an imported value behind a manual one until that is deleted', async () => {
  await enableImport();
  await pressButton('Add bodyweight');
  await enterText('Weight', '79');
  await pressButton('Save');
  await pressButton(/^Bodyweight, 79 kg/);

  await pressButton('Today, 79 kg, Replaces the imported 80 kg');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Today, 80 kg, Imported' })).toBeOnTheScreen();
});

it('opens the privacy page when the health store asks for it', async () => {
  const services = await renderApp();

  act(() => services.healthSource.requestRationale());

  expect(await screen.findByRole('heading', { name: 'Health import' })).toBeOnTheScreen();
});
