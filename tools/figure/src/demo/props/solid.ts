import { Matrix4, Quaternion, Vector3 } from 'three';
import type { MaterialName, PartDefinition } from '../data/prop-schema';
import { Y_AXIS } from '../math';

export type SolidGeometry = {
  shape: 'capsule' | 'cylinder' | 'box';
  /** Local to world, rigid. Local y is the axis of a round solid, or the face normal of a box. */
  matrix: Matrix4;
  /** For a round solid x and z are the radius, and y excludes the caps of a capsule. */
  halfSize: Vector3;
};

export type Solid = SolidGeometry & {
  /** `prop.part`; the segments and the mirrored copies of a part share it. */
  name: string;
  material: MaterialName;
  contact: PartDefinition['contact'];
  /** Whether the body has to touch or hold the part in every frame. */
  isContactRequired: boolean;
};

export function createRoundSolid(
  shape: 'capsule' | 'cylinder',
  start: Vector3,
  end: Vector3,
  radius: number,
): SolidGeometry {
  const length = start.distanceTo(end);
  const axis = length > 0 ? end.clone().sub(start).normalize() : Y_AXIS;
  const matrix = new Matrix4()
    .makeRotationFromQuaternion(new Quaternion().setFromUnitVectors(Y_AXIS, axis))
    .setPosition(start.clone().lerp(end, 0.5));
  return { shape, matrix, halfSize: new Vector3(radius, length / 2, radius) };
}

/** `start` and `end` run along the centre of the contact face, whose outward normal is `normal`. */
export function createBoxSolid(
  [start, end]: Vector3[],
  normal: Vector3,
  size: { width: number; thickness: number },
): SolidGeometry {
  const z = end.clone().sub(start).normalize();
  const center = start
    .clone()
    .lerp(end, 0.5)
    .addScaledVector(normal, -size.thickness / 2);
  return {
    shape: 'box',
    matrix: new Matrix4().makeBasis(normal.clone().cross(z), normal, z).setPosition(center),
    halfSize: new Vector3(size.width, size.thickness, start.distanceTo(end)).multiplyScalar(0.5),
  };
}

function combineAxisDistances(first: number, second: number, third: number): number {
  const largest = Math.max(first, second, third);
  if (largest <= 0) return largest;
  return Math.sqrt(Math.max(first, 0) ** 2 + Math.max(second, 0) ** 2 + Math.max(third, 0) ** 2);
}

/**
 * The distance of a point in the solid's coordinates from its surface, negative inside. Depth in
 * a box ignores the back face, so that sinking through a pad does not read as shallow.
 */
export function getSignedDistance(
  { shape, halfSize }: SolidGeometry,
  { x, y, z }: Vector3,
): number {
  const axial = Math.abs(y) - halfSize.y;
  switch (shape) {
    case 'capsule':
      return Math.sqrt(x * x + Math.max(axial, 0) ** 2 + z * z) - halfSize.x;
    case 'cylinder':
      return combineAxisDistances(Math.sqrt(x * x + z * z) - halfSize.x, axial, -Infinity);
    case 'box':
      return combineAxisDistances(
        Math.abs(x) - halfSize.x,
        axial > 0 ? axial : y - halfSize.y,
        Math.abs(z) - halfSize.z,
      );
  }
}

const SAMPLE_SPACING_CM = 2.5;

function listSampleCoordinates(halfExtent: number): number[] {
  const stepCount = Math.ceil(halfExtent / SAMPLE_SPACING_CM);
  return Array.from(
    { length: 2 * stepCount + 1 },
    (_, step) => halfExtent * (step / stepCount - 1),
  );
}

/** Returns flat world xyz coordinates of a lattice that fills `solid`. */
export function sampleSolid(solid: SolidGeometry): number[] {
  const { shape, halfSize, matrix } = solid;
  const [xs, ys, zs] = [
    halfSize.x,
    halfSize.y + (shape === 'capsule' ? halfSize.x : 0),
    halfSize.z,
  ].map(listSampleCoordinates);
  const coordinates: number[] = [];
  const point = new Vector3();
  for (const x of xs) {
    for (const y of ys) {
      for (const z of zs) {
        if (getSignedDistance(solid, point.set(x, y, z)) > 0.3) continue;
        point.applyMatrix4(matrix);
        coordinates.push(point.x, point.y, point.z);
      }
    }
  }
  return coordinates;
}
