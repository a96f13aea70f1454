import { DoubleSide, Quaternion, Ray, Vector3 } from 'three';
import type { MeshBVH } from 'three-mesh-bvh';
import { readVector } from '../geometry/vectors';
import type { BuildParameters } from '../source/figure-definition';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const HEMISPHERE_AXIS = new Vector3(0, 0, 1);

/** Cosine-weighted directions about +z on a Fibonacci spiral. */
function createHemisphereDirections(count: number): Vector3[] {
  return Array.from({ length: count }, (_, index) => {
    const squaredRadius = (index + 0.5) / count;
    const radius = Math.sqrt(squaredRadius);
    const angle = index * GOLDEN_ANGLE;
    return new Vector3(
      radius * Math.cos(angle),
      radius * Math.sin(angle),
      Math.sqrt(1 - squaredRadius),
    );
  });
}

/** The brightness of each vertex, from 1 in the open down to 1 - `strength` when enclosed. */
export function bakeAmbientOcclusion(
  { positions, normals }: { positions: Float64Array; normals: Float64Array },
  occluder: MeshBVH,
  { rayCount, originOffsetCm, maximumDistanceCm, strength }: BuildParameters['ambientOcclusion'],
): Float32Array {
  const directions = createHemisphereDirections(rayCount);
  const ray = new Ray();
  return Float32Array.from({ length: positions.length / 3 }, (_, vertex) => {
    const normal = readVector(normals, vertex);
    const rotation = new Quaternion().setFromUnitVectors(HEMISPHERE_AXIS, normal);
    readVector(positions, vertex, ray.origin).addScaledVector(normal, originOffsetCm);
    let occlusionSum = 0;
    for (const direction of directions) {
      ray.direction.copy(direction).applyQuaternion(rotation);
      const hit = occluder.raycastFirst(ray, DoubleSide, 0, maximumDistanceCm);
      if (hit) occlusionSum += 1 - hit.distance / maximumDistanceCm;
    }
    return 1 - (strength * occlusionSum) / rayCount;
  });
}
