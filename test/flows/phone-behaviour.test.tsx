import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform, ScrollView, StyleSheet, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { startUpperWorkout } from '@dev/scenarios/activeWorkouts';
import { addDamagedRecord } from '@dev/scenarios/storageFaults';
import { changeAppState, pressAndroidBack } from '@test/support/deviceEvents';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  readActiveWorkout,
  renderApp,
  renderTab,
  user,
} from '@test/support/renderApp';
import { walkScreens } from '@test/support/screenWalk';
import { createWorkoutFixture, NOW } from '@test/fixtures/workouts';
import { HOUR_MS } from '@/domain/calendar';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

/** Larger than any spacing in the app, so that only a view that uses an inset reaches it. */
const INSETS = { top: 500, bottom: 400 };
/** iOS presents these routes as sheets, which start below the status bar. */
const IOS_SHEET_ROUTES = ['WorkoutConflict', 'SampleEditor', 'InjuryEditor'];

Object.assign(initialWindowMetrics.insets, INSETS);

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
  jest.mocked(KeyboardController.isVisible).mockReturnValue(false);
});

const listModals = () => screen.UNSAFE_queryAllByType('Modal');

/** Skips covered screens and decorative views, which are hidden from screen readers. */
function listShownElements(element) {
  if (typeof element === 'string' || element.props['aria-hidden']) return [];
  const descendants = element.children.flatMap(listShownElements);
  return typeof element.type === 'string' ? [element, ...descendants] : descendants;
}

const getName = element =>
  element.props['aria-label'] ??
  element.props.accessibilityLabel ??
  within(element).queryAllByText(/\S/)[0]?.props.children;

const isPressable = ({ props }) => props.onClick !== undefined;

function hasInset(elements, styleNames: string[], inset: number) {
  return elements.some(({ props }) => {
    const style = StyleSheet.flatten([props.style, props.contentContainerStyle]);
    return styleNames.some(name => style[name] >= inset);
  });
}

const SCREEN_CHECKS = {
  'has a control': elements => elements.some(isPressable),
  'gives each pressable a role': elements =>
    elements.filter(isPressable).every(({ props }) => props.role ?? props.accessibilityRole),
  'gives each pressable a name': elements => elements.filter(isPressable).every(getName),
  'gives each input a label': elements =>
    elements.filter(({ type }) => type === 'TextInput').every(getName),
  'keeps strings inside Text, as a phone requires': elements =>
    elements
      .filter(({ type }) => type !== 'Text')
      .every(({ children }) => children.every(child => typeof child !== 'string')),
  'limits text to 130%': elements =>
    elements
      .filter(({ type }) => type === 'Text' || type === 'TextInput')
      .every(({ props }) => props.maxFontSizeMultiplier === 1.3),
  'clears the status bar': (elements, screenName) =>
    (Platform.OS === 'ios' && IOS_SHEET_ROUTES.includes(screenName)) ||
    hasInset(elements, ['paddingTop', 'height'], INSETS.top),
  'clears the home bar': elements => hasInset(elements, ['paddingBottom'], INSETS.bottom),
};

describe('every screen', () => {
  const results = [];

  // One walk serves every check, because it renders the whole app.
  beforeAll(async () => {
    jest.useFakeTimers({ now: NOW });
    await walkScreens(screenName => {
      const elements = listShownElements(screen.root);
      for (const [title, check] of Object.entries(SCREEN_CHECKS)) {
        results.push({ title, screenName, hasPassed: check(elements, screenName) });
      }
    });
    screen.unmount();
  });

  it.each(Object.keys(SCREEN_CHECKS))('%s', title => {
    const failures = results.filter(result => result.title === title && !result.hasPassed);
    expect(failures.map(({ screenName }) => screenName)).toEqual([]);
  });
});

async function openTargetDialog() {
  const services = await renderTab('Me');
  await pressButton(/^Weekly volume targets/);
  await pressButton(/^All muscles/);
  return services;
}

const pressScrim = () => user.press(screen.getByTestId('scrim', { includeHiddenElements: true }));

describe('a dialog with the keyboard open', () => {
  beforeEach(() => jest.mocked(KeyboardController.isVisible).mockReturnValue(true));

  it('hides the keyboard and keeps the typed text on a tap outside', async () => {
    await openTargetDialog();
    await enterText('Minimum sets', '14');

    await pressScrim();

    expect(KeyboardController.dismiss).toHaveBeenCalled();
    expect(screen.getByLabelText('Minimum sets')).toHaveDisplayValue('14');
  });

  it('scrolls to the focused field when its body shrinks', async () => {
    await openTargetDialog();
    const input = { measureLayout: (_content, onSuccess) => onSuccess(0, 400, 300, 52) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);

    fireEvent(screen.getByTestId('card-scroll-view'), 'layout', {
      nativeEvent: { layout: { height: 300 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 168, animated: false });
  });
});

describe('overlays', () => {
  it('shows a failed save above the dialog that caused it', async () => {
    const services = await openTargetDialog();
    await enterText('Minimum sets', '14');
    services.keyValueStore.failWritesAfter(0);

    await pressButton('Save');

    const topLayer = screen.UNSAFE_getByType(Platform.OS === 'ios' ? FullWindowOverlay : 'Modal');
    expect(within(topLayer).getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  it('presents one modal when a launch finds both damage and a workout', async () => {
    await renderApp((application, services) => {
      startUpperWorkout(application, services);
      addDamagedRecord(application, services);
    });
    await advanceTime(1000);

    expect(screen.getByText('Some data couldn’t be read')).toBeOnTheScreen();
    expect(listModals()).toHaveLength(1);
  });

  it('fades a page in under reduced motion', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    await renderApp();
    await pressButton('Search exercises');

    await pressButton('Create exercise');

    expect(listModals()[0].props.animationType).toBe('fade');
  });
});

describe('Android’s back button', () => {
  const pressBackInModal = () => fireEvent(listModals().at(-1), 'requestClose');

  it('closes a dialog and stays on its screen', async () => {
    await openTargetDialog();

    pressBackInModal();

    expect(listModals()).toEqual([]);
    expect(screen.getByRole('heading', { name: 'Volume targets' })).toBeOnTheScreen();
  });

  it('asks before it drops the text of a modal page', async () => {
    await renderApp();
    await pressButton('Search exercises');
    await pressButton('Create exercise');
    await enterText('Name', 'Sled push');

    pressBackInModal();

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  it('minimises the Runner and keeps the workout', async () => {
    const services = await renderApp(startUpperWorkout);
    await pressButton('Resume');

    pressAndroidBack();

    expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
    expect(readActiveWorkout(services)).not.toBeNull();
  });
});

describe('a date change while the app stays open', () => {
  async function openLogWithTodaysWorkout() {
    await renderApp(({ stores }) =>
      stores.history
        .getValue()
        .saveWorkouts([createWorkoutFixture({ 'barbell-bench-press': [{}] })]),
    );
    await openTab('Log');
    expect(screen.getByText(/^Today/)).toBeOnTheScreen();
  }

  it('shows within a minute of midnight', async () => {
    await openLogWithTodaysWorkout();

    jest.setSystemTime(NOW + 6 * HOUR_MS);
    await advanceTime(60_000);

    expect(screen.getByText(/^Yesterday/)).toBeOnTheScreen();
  });

  it('shows at once on a return from the background', async () => {
    await openLogWithTodaysWorkout();
    changeAppState('background');

    jest.setSystemTime(NOW + 12 * HOUR_MS);
    changeAppState('active');

    expect(screen.getByText(/^Yesterday/)).toBeOnTheScreen();
  });
});
