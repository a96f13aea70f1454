// Each library's own Jest mock. The app's services are faked through createApp instead.
jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default;
});
jest.mock('react-native-keyboard-controller', () => {
  return jest.requireActual('react-native-keyboard-controller/jest');
});
