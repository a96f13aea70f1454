import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { BodyModel } from './bodyModel';
import { createBodyRenderer, type BodyRenderer } from './bodyRenderer';
import type { BodyAppearance } from './bodyScene';
import type { Orbit } from './orbit';
import type { Viewport } from './orbitCamera';
import { useIsScreenVisible } from './useIsScreenVisible';

const CONTEXT_TIMEOUT_MS = 10_000;

type BodyCanvasProps = {
  model: BodyModel;
  orbit: DerivedValue<Orbit>;
  appearance: BodyAppearance;
  /** expo-gl fixes a context's drawing buffer size, so a new viewport needs a new `key`. */
  viewport: Viewport;
};

/** Draws one frame for each change while visible. A GL failure goes to the error boundary. */
export function BodyCanvas({ model, orbit, appearance, viewport }: BodyCanvasProps): ReactElement {
  const isVisible = useIsScreenVisible();
  // Android replaces the context each time that the view gets a new surface.
  const [gl, setGl] = useState<ExpoWebGLRenderingContext>();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [currentOrbit, setCurrentOrbit] = useState<Orbit>();
  const rendererRef = useRef<BodyRenderer>(undefined);

  useAnimatedReaction(
    () => orbit.get(),
    value => scheduleOnRN(setCurrentOrbit, value),
  );

  useEffect(() => {
    const renderer = gl && createBodyRenderer(gl, model);
    rendererRef.current = renderer;
    return renderer?.dispose;
  }, [gl, model]);

  useEffect(() => {
    if (isVisible && currentOrbit) {
      rendererRef.current?.renderFrame(currentOrbit, appearance);
    }
  }, [gl, model, isVisible, currentOrbit, appearance]);

  // GLView has no callback for a context that fails to start.
  useEffect(() => {
    if (gl || !isVisible) {
      return undefined;
    }
    const timeout = setTimeout(() => setHasTimedOut(true), CONTEXT_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [gl, isVisible]);

  if (hasTimedOut) {
    throw new Error(`GLView created no context within ${CONTEXT_TIMEOUT_MS} ms`);
  }
  return <GLView onContextCreate={setGl} style={viewport} />;
}
