import { act } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

/** Replaces `addEventListener` of `emitter`, and returns its current listeners by event type. */
function trackListeners(emitter) {
  const subscriptions = new Set<{ type: string; listener }>();
  beforeEach(() => {
    jest.spyOn(emitter, 'addEventListener').mockImplementation((type: string, listener) => {
      const subscription = { type, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    });
  });
  return (eventType: string) =>
    [...subscriptions].filter(({ type }) => type === eventType).map(({ listener }) => listener);
}

const listAppStateListeners = trackListeners(AppState);
const listBackListeners = trackListeners(BackHandler);

export function changeAppState(status: AppStateStatus) {
  act(() => listAppStateListeners('change').forEach(listener => listener(status)));
}

/** As on Android, the newest listener is called first, until one handles the press. */
export function pressAndroidBack() {
  act(
    () =>
      void listBackListeners('hardwareBackPress')
        .reverse()
        .some(listener => listener()),
  );
}
