import { Linking } from 'react-native';
import { nativeHealthSource } from '../nativeHealthSource';

jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  Linking: { getInitialURL: jest.fn(), addEventListener: jest.fn() },
}));
jest.mock('../healthConnect/healthConnectStore', () => ({ healthConnectStore: {} }));

it('is unavailable on iOS', async () => {
  expect(await nativeHealthSource.connect()).toBe('unavailable');
});

it.each([
  ['sinew://privacy', 1],
  ['sinew://other', 0],
  [null, 0],
])('reports a launch by %s as %i rationale requests', async (url, expectedCount) => {
  const listener = jest.fn();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

  nativeHealthSource.subscribeToRationaleRequests(listener);
  await Linking.getInitialURL();

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
