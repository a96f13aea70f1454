import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { WebGLRenderer } from 'three';
import type { BodyModel } from './bodyModel';
import { createBodyScene, type BodyAppearance } from './bodyScene';
import { polyfillFinalizationRegistry } from './finalizationRegistry';
import type { Orbit } from './orbit';
import { createOrbitCamera } from './orbitCamera';

export type BodyRenderer = {
  renderFrame: (orbit: Orbit, appearance: BodyAppearance) => void;
  /** Frees every GL resource. expo-gl ignores the calls if it has destroyed the context. */
  dispose: () => void;
};

/** expo-gl has no canvas, so three gets the members that it uses on one. */
function createCanvasStub(gl: ExpoWebGLRenderingContext): HTMLCanvasElement {
  const canvas = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    style: {},
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
  };
  return canvas as unknown as HTMLCanvasElement;
}

export function createBodyRenderer(gl: ExpoWebGLRenderingContext, model: BodyModel): BodyRenderer {
  polyfillFinalizationRegistry();
  const canvas = createCanvasStub(gl);
  const renderer = new WebGLRenderer({ context: gl, canvas });
  // By default three logs the error and shows an empty view.
  renderer.debug.onShaderError = (_context, program) => {
    throw new Error(`shader program failed to link: ${gl.getProgramInfoLog(program)}`);
  };
  const bodyScene = createBodyScene(model);

  return {
    renderFrame: (orbit, appearance) => {
      bodyScene.updateScene(appearance, orbit.azimuth);
      renderer.render(bodyScene.scene, createOrbitCamera(orbit, canvas));
      gl.endFrameEXP();
    },
    dispose: () => {
      bodyScene.dispose();
      renderer.dispose();
    },
  };
}
