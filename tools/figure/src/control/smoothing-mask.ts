import { MathUtils } from 'three';
import { computeCentroid, readVector, selectIndices } from '../geometry/vectors';
import type { SmoothingStep } from '../source/figure-definition';
import type { MorphTargetReader } from '../source/morph-targets';

type MaskInput = {
  positions: Float64Array;
  /** Body vertices come first and keep their indices from the base mesh. */
  bodyVertexCount: number;
  readTarget: MorphTargetReader;
};

function findSphereCenter(
  sphere: NonNullable<SmoothingStep['sphere']>,
  { positions, bodyVertexCount, readTarget }: MaskInput,
) {
  const offsets = readTarget(sphere.centerTarget);
  const movedVertices = selectIndices(
    bodyVertexCount,
    vertex => positions[vertex * 3] >= 0 && readVector(offsets, vertex).lengthSq() > 0,
  );
  const center = computeCentroid(positions, movedVertices);
  return center.setX(sphere.centerX ?? center.x);
}

/** The strength of `step` at each vertex, from 0 to 1. It is symmetric across x = 0. */
export function computeSmoothingMask(
  { sphere, ramps }: SmoothingStep,
  input: MaskInput,
): Float64Array {
  const center = sphere && findSphereCenter(sphere, input);
  return Float64Array.from({ length: input.positions.length / 3 }, (_, vertex) => {
    const point = readVector(input.positions, vertex);
    point.x = Math.abs(point.x);
    if (center && point.distanceTo(center) > sphere.radiusCm) return 0;
    return ramps.reduce((mask, { coordinate, zeroAt, oneAt }) => {
      const value = coordinate === 'y' ? point.y : point.x;
      return mask * MathUtils.clamp(MathUtils.inverseLerp(zeroAt, oneAt, value), 0, 1);
    }, 1);
  });
}
