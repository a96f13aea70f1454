import { changeAppState } from '@test/support/deviceEvents';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { readBodyModelFile } from '@test/support/readBodyModelFile';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '@test/support/renderApp';
import { createBodyRenderer } from '@/features/body-viewer/bodyRenderer';
// Loads three now, because a cold transform of it can exceed a test's timeout.
import '@/features/body-viewer/BodyViewer';

// Jest has no GL. The geometry, the camera and the picking are real.
jest.mock('expo-gl', () => ({ GLView: 'GLView' }));
jest.mock('@/features/body-viewer/bodyRenderer', () => ({ createBodyRenderer: jest.fn() }));

const VIEWPORT = { width: 390, height: 460 };
const FRAME_MS = 50;
/** After a drag of 60 points to the left. Before it, this point is on the obliques. */
const BICEPS_POINT = { x: 224, y: 133 };

let renderers = [];

beforeEach(() => {
  renderers = [];
  jest.mocked(createBodyRenderer).mockImplementation(() => {
    renderers.push({ renderFrame: jest.fn(), dispose: jest.fn() });
    return renderers.at(-1);
  });
});

async function open3dView(readBodyModel = readBodyModelFile) {
  await renderApp(undefined, { readBodyModel });
  await selectOption('3D');
  fireEvent(screen.getByTestId('body-viewer'), 'layout', { nativeEvent: { layout: VIEWPORT } });
  await advanceTime(FRAME_MS);
}

async function createContext() {
  fireEvent(screen.UNSAFE_getByType('GLView'), 'contextCreate', {});
  await advanceTime(FRAME_MS);
}

async function showModel() {
  await open3dView();
  await createContext();
}

async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(FRAME_MS);
}

function dragFigure(translationX, velocityX = 0) {
  return fireGesture('body-drag', [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: State.END, translationX, velocityX },
  ]);
}

function tapFigure(point) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map(state => ({ state, ...point }));
  return fireGesture('body-tap', events);
}

const getDrawnOrbit = () => renderers.at(-1).renderFrame.mock.lastCall[0];

describe('selection', () => {
  it('opens the Biceps sheet after rotating the model and tapping the biceps', async () => {
    await showModel();

    await dragFigure(-60);
    await tapFigure(BICEPS_POINT);

    expect(screen.getByRole('heading', { name: 'Biceps' })).toBeOnTheScreen();
    expect(screen.getByText('Best exercises')).toBeOnTheScreen();
  });

  it('opens nothing for a tap beside the figure', async () => {
    await showModel();

    await tapFigure({ x: 10, y: 400 });

    expect(screen.queryByText('Best exercises')).toBeNull();
  });

  it('opens a muscle from a screen reader action', async () => {
    await showModel();

    fireEvent(screen.getByRole('img', { name: '3D body' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'lats' },
    });

    expect(await screen.findByRole('heading', { name: 'Lats' })).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('keeps turning after a flick', async () => {
    await showModel();
    await dragFigure(-60, -1500);
    const releaseAzimuth = getDrawnOrbit().azimuth;

    await advanceTime(500);

    expect(getDrawnOrbit().azimuth).toBeGreaterThan(releaseAzimuth);
  });

  it('stops a pinch at three times the size', async () => {
    await showModel();

    await fireGesture('body-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 8 }, { scale: 8 }]);

    expect(getDrawnOrbit().zoom).toBe(3);
  });

  it('returns to the first view on reset', async () => {
    await showModel();
    await dragFigure(-60);
    await pressButton('Zoom in');

    await pressButton('Reset view');
    await advanceTime(1000);

    expect(getDrawnOrbit()).toEqual({ azimuth: 0.3, zoom: 1, pan: 0.7 });
  });
});

describe('rendering', () => {
  it('draws no frame while idle', async () => {
    await showModel();

    await advanceTime(125_000);

    expect(renderers[0].renderFrame).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['behind another tab', () => openTab('Me')],
    ['in the background', () => changeAppState('background')],
  ])('draws no frame of a moving camera %s', async (_title, hideMap) => {
    await showModel();
    await hideMap();

    await dragFigure(-60, -1500);

    expect(renderers[0].renderFrame).toHaveBeenCalledTimes(1);
  });

  it('draws again on a return from the background', async () => {
    await showModel();
    changeAppState('background');

    changeAppState('active');

    expect(renderers[0].renderFrame).toHaveBeenCalledTimes(2);
  });

  it('draws the same view in a recreated context', async () => {
    await showModel();
    await dragFigure(-60);
    const expectedOrbit = getDrawnOrbit();

    await createContext();

    expect(renderers[0].dispose).toHaveBeenCalledTimes(1);
    expect(renderers[1].renderFrame).toHaveBeenCalledWith(expectedOrbit, expect.anything());
  });

  it('frees the renderer on a return to 2D', async () => {
    await showModel();

    await selectOption('Back');

    expect(renderers[0].dispose).toHaveBeenCalledTimes(1);
  });

  it('shows a loading state until the model is read', async () => {
    await open3dView(() => new Promise(() => {}));

    expect(screen.getByRole('progressbar', { name: 'Loading the 3D body' })).toBeOnTheScreen();
  });
});

describe('failure', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  function expectReturnTo2d() {
    expect(screen.getByText(/The 3D body couldn’t be shown/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Front', checked: true })).toBeOnTheScreen();
  }

  it('returns to 2D when the model is damaged', async () => {
    await open3dView(() => Promise.resolve(new ArrayBuffer(64)));

    expectReturnTo2d();
  });

  it('returns to 2D when the renderer cannot start', async () => {
    jest.mocked(createBodyRenderer).mockImplementation(() => {
      throw new Error('WebGL 1 is not supported');
    });

    await showModel();

    expectReturnTo2d();
  });

  it('returns to 2D when no context arrives', async () => {
    await open3dView();

    await advanceTime(10_000);

    expectReturnTo2d();
  });
});
