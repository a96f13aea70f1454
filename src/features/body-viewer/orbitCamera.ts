import { MathUtils, PerspectiveCamera } from 'three';
import type { Orbit } from './orbit';

export type Viewport = { width: number; height: number };
/** In points from the viewport's top left corner. */
export type ViewportPoint = { x: number; y: number };

const FIELD_OF_VIEW_DEGREES = 22;
/** In metres. The view at zoom 1 holds the figure and its shadow. */
const VIEW_HEIGHT = 1.94;
const VIEW_CENTER_Y = 0.86;
const DISTANCE = VIEW_HEIGHT / 2 / Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEGREES / 2));
/** A narrow depth range keeps a 16-bit depth buffer precise. */
const DEPTH_RADIUS = 1;

export function createOrbitCamera(
  { azimuth, zoom, pan }: Orbit,
  { width, height }: Viewport,
): PerspectiveCamera {
  const camera = new PerspectiveCamera(
    FIELD_OF_VIEW_DEGREES,
    width / height,
    DISTANCE - DEPTH_RADIUS,
    DISTANCE + DEPTH_RADIUS,
  );
  const centerY = VIEW_CENTER_Y + (pan * (VIEW_HEIGHT - VIEW_HEIGHT / zoom)) / 2;
  camera.position.set(DISTANCE * Math.sin(azimuth), centerY, DISTANCE * Math.cos(azimuth));
  camera.lookAt(0, centerY, 0);
  camera.zoom = zoom;
  camera.updateProjectionMatrix();
  camera.updateMatrixWorld();
  return camera;
}
