import { MathUtils, Ray, Vector3, type Vector3Tuple } from 'three';
import type { RayDefinition } from '../source/figure-definition';

/** Interpolates `axisPoints`, ascending in y, at height `y`; extrapolates beyond their ends. */
function interpolateAxis(axisPoints: Vector3Tuple[], y: number): Vector3 {
  const startIndex = MathUtils.clamp(
    axisPoints.findLastIndex(point => point[1] <= y),
    0,
    axisPoints.length - 2,
  );
  const start = new Vector3(...axisPoints[startIndex]);
  const end = new Vector3(...axisPoints[startIndex + 1]);
  return start.lerp(end, MathUtils.inverseLerp(start.y, end.y, y));
}

/** The ray whose first surface intersection is the outline point with coordinates `first` and `second`. */
export function createOutlineRay(definition: RayDefinition, first: number, second: number): Ray {
  if ('axisPoints' in definition) {
    const angle = MathUtils.degToRad(first);
    const tilt = definition.tiltRadians;
    const direction = new Vector3(
      Math.sin(angle) * Math.cos(tilt),
      Math.sin(angle) * Math.sin(tilt),
      Math.cos(angle),
    );
    return new Ray(interpolateAxis(definition.axisPoints, second), direction);
  }
  const { x, y, z } = definition.origin;
  const origin = new Vector3(x, y, z);
  origin[definition.coordinates[0]] = first;
  origin[definition.coordinates[1]] = second;
  return new Ray(origin, new Vector3(...definition.direction));
}
