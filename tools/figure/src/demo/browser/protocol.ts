import type { Vector3Tuple } from 'three';
import type { MaterialName } from '../data/prop-schema';
import type { SolidGeometry } from '../props/solid';

/** Binary data that Node and the page exchange over HTTP, at `/<name>`. */
export type BufferName =
  'triangles' | 'shortsDistances' | 'colors' | 'vertices' | 'floorShadow' | 'pixels';

export const FLOOR_SHADOW_SIZE = 128;

export type CameraView = {
  position: Vector3Tuple;
  /** The columns of the rotation matrix, as a 4 × 4 array. */
  rotation: number[];
  /** The bounding sphere of the scene. */
  center: Vector3Tuple;
  radius: number;
};

/** A square of the floor. */
export type FloorArea = { minimumX: number; minimumZ: number; sizeCm: number };

export type SerializedSolid = {
  shape: SolidGeometry['shape'];
  material: MaterialName;
  matrix: number[];
  halfSize: Vector3Tuple;
};

export type FrameRequest = {
  sizePixels: number;
  camera: CameraView;
  floor: FloorArea;
  /** The figure and its props are drawn this far along -z. */
  cameraTravelCm: number;
  solids: SerializedSolid[];
  /** Whether the `colors` buffer has changed since the previous frame. */
  hasNewColors: boolean;
};

export type PageApi = { renderFrame: (requestJson: string) => Promise<void> };
