import { Box3, Euler, MathUtils, Matrix4, Sphere, Vector3 } from 'three';
import { readVector } from '../../geometry/vectors';
import type { Frame } from '../animation/animate';
import type { CameraView, FloorArea } from '../browser/protocol';
import { sampleSolid } from '../props/solid';
import { RENDER_SETTINGS } from '../settings';

export type Framing = { camera: CameraView; floor: FloorArea };

const FLOOR_CONTACT_HEIGHT_CM = 2;
const FLOOR_MARGIN_CM = 32;

/** Flat xyz points that cover a frame as the camera sees it. A mat casts no shadow. */
export type FrameSamples = { shadowCasters: Float64Array; mats: Float64Array };

function joinPoints(pointLists: ArrayLike<number>[], cameraTravelCm: number): Float64Array {
  const points = new Float64Array(pointLists.reduce((sum, list) => sum + list.length, 0));
  let length = 0;
  for (const list of pointLists) {
    points.set(list, length);
    length += list.length;
  }
  for (let offset = 2; offset < length; offset += 3) points[offset] -= cameraTravelCm;
  return points;
}

export function sampleFrame({ vertices, solids, cameraTravelCm }: Frame): FrameSamples {
  const mats = solids.filter(solid => solid.material === 'mat');
  const others = solids.filter(solid => solid.material !== 'mat');
  return {
    shadowCasters: joinPoints([vertices, ...others.map(sampleSolid)], cameraTravelCm),
    mats: joinPoints(mats.map(sampleSolid), cameraTravelCm),
  };
}

/**
 * Finds the nearest camera that keeps every point within the fill fraction. Each side of the
 * frustum is a plane of known slope, so it only has to be pushed out to the farthest point.
 */
export function computeFraming(
  samples: FrameSamples[],
  [azimuth, elevation]: readonly number[],
): Framing {
  const { verticalFieldOfView, frameFillFraction, contactShadow } = RENDER_SETTINGS;
  const euler = new Euler(MathUtils.degToRad(-elevation), MathUtils.degToRad(azimuth), 0, 'YXZ');
  const rotation = new Matrix4().makeRotationFromEuler(euler);
  const inverse = rotation.clone().invert();
  const slope = Math.tan(MathUtils.degToRad(verticalFieldOfView / 2)) * frameFillFraction;
  const verticalShare = Math.sin(MathUtils.degToRad(elevation));

  const bounds = new Box3();
  const point = new Vector3();
  let [right, left, top, bottom] = [-Infinity, -Infinity, -Infinity, -Infinity];
  for (const points of samples.flatMap(({ shadowCasters, mats }) => [shadowCasters, mats])) {
    for (let index = 0; index < points.length / 3; index++) {
      bounds.expandByPoint(readVector(points, index, point));
      const margin = point.y < FLOOR_CONTACT_HEIGHT_CM ? contactShadow.framingMarginCm : 0;
      const { x, y, z } = point.applyMatrix4(inverse);
      right = Math.max(right, slope * z + x + margin);
      left = Math.max(left, slope * z - x + margin);
      top = Math.max(top, slope * z + y);
      bottom = Math.max(bottom, slope * z - y + margin * verticalShare);
    }
  }
  const distance = Math.max(right + left, top + bottom) / (2 * slope);
  const position = new Vector3((right - left) / 2, (top - bottom) / 2, distance);
  const { center, radius } = bounds.getBoundingSphere(new Sphere());
  const size = bounds.getSize(new Vector3());
  const sizeCm = Math.max(size.x, size.z) + 2 * FLOOR_MARGIN_CM;
  return {
    camera: {
      position: position.applyMatrix4(rotation).toArray(),
      rotation: rotation.toArray(),
      center: center.toArray(),
      radius,
    },
    floor: { minimumX: center.x - sizeCm / 2, minimumZ: center.z - sizeCm / 2, sizeCm },
  };
}
