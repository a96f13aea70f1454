import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {
  getResetAzimuth,
  INITIAL_ORBIT,
  PAN_RANGE,
  toAzimuthChange,
  toPanChange,
  ZOOM_RANGE,
  type Orbit,
} from './orbit';

/** A touch that moves this many points is a drag, and never a tap. */
export const DRAG_START_DISTANCE = 8;
const ZOOM_STEP = 1.5;
const SPIN_DECELERATION = 0.996;
/** withDecay stops below 1 unit per second, which is fast in radians, so it gets points instead. */
const RADIANS_PER_POINT = toAzimuthChange(-1);

type OrbitControls = {
  orbit: DerivedValue<Orbit>;
  /** Drag and pinch. */
  orbitGesture: ComposedGesture;
  zoomIn: () => void;
  zoomOut: () => void;
  resetOrbit: () => void;
};

/** Reanimated skips the inertia and the transitions when the system reduces motion. */
export function useOrbitControls(viewportHeight: number): OrbitControls {
  const azimuth = useSharedValue(INITIAL_ORBIT.azimuth);
  const zoom = useSharedValue(INITIAL_ORBIT.zoom);
  const pan = useSharedValue(INITIAL_ORBIT.pan);
  const orbit = useDerivedValue(() => ({
    azimuth: azimuth.get(),
    zoom: zoom.get(),
    pan: pan.get(),
  }));

  const dragGesture = Gesture.Pan()
    .withTestId('body-drag')
    .minDistance(DRAG_START_DISTANCE)
    .averageTouches(true)
    .onBegin(() => cancelAnimation(azimuth))
    .onChange(({ changeX, changeY }) => {
      const panChange = toPanChange(changeY, zoom.get(), viewportHeight);
      azimuth.set(azimuth.get() + toAzimuthChange(changeX));
      pan.set(clamp(pan.get() + panChange, PAN_RANGE.min, PAN_RANGE.max));
    })
    .onEnd(({ velocityX }) => {
      azimuth.set(
        withDecay({
          velocity: -velocityX,
          velocityFactor: RADIANS_PER_POINT,
          deceleration: SPIN_DECELERATION,
        }),
      );
    });
  const pinchGesture = Gesture.Pinch()
    .withTestId('body-pinch')
    .onChange(({ scaleChange }) => {
      zoom.set(clamp(zoom.get() * scaleChange, ZOOM_RANGE.min, ZOOM_RANGE.max));
    });

  function scaleZoom(factor: number): void {
    zoom.set(withTiming(clamp(zoom.get() * factor, ZOOM_RANGE.min, ZOOM_RANGE.max)));
  }

  function resetOrbit(): void {
    azimuth.set(withTiming(getResetAzimuth(azimuth.get())));
    zoom.set(withTiming(INITIAL_ORBIT.zoom));
    pan.set(withTiming(INITIAL_ORBIT.pan));
  }

  return {
    orbit,
    orbitGesture: Gesture.Simultaneous(dragGesture, pinchGesture),
    zoomIn: () => scaleZoom(ZOOM_STEP),
    zoomOut: () => scaleZoom(1 / ZOOM_STEP),
    resetOrbit,
  };
}
