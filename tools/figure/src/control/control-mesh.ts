import { INFLUENCES_PER_VERTEX } from '../source/base-mesh';
import type { Bone } from './skeleton';

/**
 * The symmetric quad mesh that is subdivided into the figure: the body, then the eyes.
 * Centimetres; +x is the left side of the figure, +y is up and +z is forward.
 */
export type ControlMesh = {
  positions: Float64Array;
  /** 4 vertex indices per face, counter-clockwise from outside. */
  quads: Uint32Array;
  /** The vertex at the mirror position of each vertex; a midline vertex is its own. */
  mirrorVertices: Int32Array;
  bones: Bone[];
  /** `INFLUENCES_PER_VERTEX` indices into `bones` per vertex. */
  skinIndices: Uint16Array;
  /** `INFLUENCES_PER_VERTEX` weights per vertex, which sum to 1. */
  skinWeights: Float64Array;
};

export function sumSkinWeights(
  mesh: ControlMesh,
  vertex: number,
  boneIndices: Set<number>,
): number {
  let sum = 0;
  for (let influence = 0; influence < INFLUENCES_PER_VERTEX; influence++) {
    const offset = vertex * INFLUENCES_PER_VERTEX + influence;
    if (boneIndices.has(mesh.skinIndices[offset])) sum += mesh.skinWeights[offset];
  }
  return sum;
}
