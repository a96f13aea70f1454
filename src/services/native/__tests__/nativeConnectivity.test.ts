import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNativeConnectivity } from '../nativeConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it('turns the reachability probe off before anything subscribes', () => {
  createNativeConnectivity();

  expect(jest.mocked(configure).mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

it('reports a connection without waiting for reachability', () => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);

  jest.mocked(addEventListener).mock.calls[0][0]({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(true);
});
