// Each library's own Jest mock. The app's services are faked through createApp instead.
jest.mock('react-native-safe-area-context', () => {
  return jest.requireActual('react-native-safe-area-context/jest/mock').default;
});
jest.mock('react-native-keyboard-controller', () => {
  return jest.requireActual('react-native-keyboard-controller/jest');
});

// FlashList renders no rows until it has measured its viewport. The package's jestSetup.js sets
// the same mocks, but also replaces FlashList with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 72 }),
  };
});

// The preset's Modal never calls onDismiss. iOS calls it when a visible modal has been hidden.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = jest.requireActual('react');
  function Modal(props) {
    const { Platform } = jest.requireActual('react-native');
    const wasVisible = useRef(false);
    useEffect(() => {
      const isDismissed = wasVisible.current && !props.visible;
      wasVisible.current = props.visible;
      if (isDismissed && Platform.OS === 'ios') props.onDismiss?.();
    });
    return props.visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

// A host element that keeps its props, so that a test can fire `valueChange` on it.
jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: 'DateTimePicker' }));

// Only Metro implements require.context. This lists the same directory, with the same keys.
jest.mock('@/components/exercise/pictureContext', () => {
  const { readdirSync } = jest.requireActual('node:fs');
  const paths = readdirSync(`${__dirname}/../../assets`, { recursive: true });
  const keys = () => paths.map(path => `./${path}`);
  return { pictureContext: Object.assign(key => ({ uri: key }), { keys }) };
});
