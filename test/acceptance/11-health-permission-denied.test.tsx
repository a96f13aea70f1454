import { screen } from '@testing-library/react-native';
import { openTab, renderApp, user } from '@test/support/renderApp';

it('reverts the toggle and shows the message when permission is denied', async () => {
  const services = await renderApp();
  services.healthSource.grantedMetrics = [];
  await openTab('Me');

  await user.press(screen.getByRole('switch', { name: /Import health data/ }));

  expect(
    await screen.findByText('Health access denied; enable it in system settings'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Import health data/ })).not.toBeChecked();
});
