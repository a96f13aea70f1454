import { Matrix3, Quaternion, Vector3 } from 'three';
import { type SparseMatrix } from '../../geometry/sparse-matrix';
import { readVector } from '../../geometry/vectors';
import type { FigureSurface } from '../../surface/figure-surface';
import { RIG_SETTINGS } from '../settings';
import type { BoneTransforms } from './bone-transforms';
import { addTransformedOffsets, computeGradients, GRADIENT_SIZE } from './gradients';
import { type SkinModel, smoothPositions } from './skin-model';

/** Blends in the hemisphere of the vertex's dominant bone, and normalises. */
function blendDualQuaternions(
  { rowOffsets, columnIndices, weights }: SparseMatrix,
  vertex: number,
  values: Float64Array,
  blend: Float64Array,
): void {
  const dominant = columnIndices[rowOffsets[vertex]] * 8;
  for (let index = 0; index < 8; index++)
    blend[index] = weights[rowOffsets[vertex]] * values[dominant + index];
  for (let entry = rowOffsets[vertex] + 1; entry < rowOffsets[vertex + 1]; entry++) {
    const offset = columnIndices[entry] * 8;
    const dot =
      values[offset] * blend[0] +
      values[offset + 1] * blend[1] +
      values[offset + 2] * blend[2] +
      values[offset + 3] * blend[3];
    const weight = dot < 0 ? -weights[entry] : weights[entry];
    for (let index = 0; index < 8; index++) blend[index] += weight * values[offset + index];
  }
  const scale = 1 / Math.sqrt(blend[0] ** 2 + blend[1] ** 2 + blend[2] ** 2 + blend[3] ** 2);
  for (let index = 0; index < 8; index++) blend[index] *= scale;
}

/** `Vector3.toArray` is several times slower here, because its callers pass many array types. */
function writeVector(values: Float64Array, index: number, { x, y, z }: Vector3): void {
  values[index * 3] = x;
  values[index * 3 + 1] = y;
  values[index * 3 + 2] = z;
}

function addLinearBlend(
  { rowOffsets, columnIndices, weights }: SparseMatrix,
  vertex: number,
  matrices: Float64Array,
  { x, y, z }: Vector3,
  sum: Vector3,
): void {
  for (let entry = rowOffsets[vertex]; entry < rowOffsets[vertex + 1]; entry++) {
    const offset = columnIndices[entry] * 16;
    const weight = weights[entry];
    sum.x +=
      weight *
      (matrices[offset] * x +
        matrices[offset + 4] * y +
        matrices[offset + 8] * z +
        matrices[offset + 12]);
    sum.y +=
      weight *
      (matrices[offset + 1] * x +
        matrices[offset + 5] * y +
        matrices[offset + 9] * z +
        matrices[offset + 13]);
    sum.z +=
      weight *
      (matrices[offset + 2] * x +
        matrices[offset + 6] * y +
        matrices[offset + 10] * z +
        matrices[offset + 14]);
  }
}

function skinVertices(model: SkinModel, transforms: BoneTransforms): Float64Array {
  const positions = new Float64Array(model.bindPositions.length);
  const blend = new Float64Array(8);
  const [point, linear] = [new Vector3(), new Vector3()];
  const [real, dual] = [new Quaternion(), new Quaternion()];
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    readVector(model.bindPositions, vertex, point);
    addLinearBlend(model.weights, vertex, transforms.matrices, point, linear.set(0, 0, 0));
    blendDualQuaternions(model.weights, vertex, transforms.dualQuaternions, blend);
    point.applyQuaternion(real.fromArray(blend));
    const halfTranslation = dual.fromArray(blend, 4).multiply(real.conjugate());
    point.x += 2 * halfTranslation.x;
    point.y += 2 * halfTranslation.y;
    point.z += 2 * halfTranslation.z;
    writeVector(positions, vertex, linear.lerp(point, RIG_SETTINGS.skinning.dualQuaternionShare));
  }
  return positions;
}

/** Skins the control mesh, then applies delta mush. Returns xyz per vertex. */
export function deformControlMesh(model: SkinModel, transforms: BoneTransforms): Float64Array {
  const positions = smoothPositions(model, skinVertices(model, transforms));
  const gradients = computeGradients(model.smoothedBasis, positions, model);
  addTransformedOffsets(positions, gradients, model.details);
  return positions;
}

/** `multiplyAttribute` unrolled for an `itemSize` that is a multiple of 3; it runs for every frame. */
function applyStencils(
  { rowOffsets, columnIndices, weights }: SparseMatrix,
  values: Float64Array,
  itemSize: number,
): Float64Array {
  const product = new Float64Array((rowOffsets.length - 1) * itemSize);
  for (let row = 0; row < rowOffsets.length - 1; row++) {
    const end = rowOffsets[row + 1];
    for (let component = 0; component < itemSize; component += 3) {
      let x = 0;
      let y = 0;
      let z = 0;
      for (let entry = rowOffsets[row]; entry < end; entry++) {
        const offset = columnIndices[entry] * itemSize + component;
        const weight = weights[entry];
        x += weight * values[offset];
        y += weight * values[offset + 1];
        z += weight * values[offset + 2];
      }
      product[row * itemSize + component] = x;
      product[row * itemSize + component + 1] = y;
      product[row * itemSize + component + 2] = z;
    }
  }
  return product;
}

/** Carries the posed control mesh to `surface`. Returns all positions, then all normals. */
export function deformSurface(
  model: SkinModel,
  surface: FigureSurface,
  controlPositions: Float64Array,
): Float32Array {
  const controlGradients = computeGradients(model.restBasis, controlPositions, model);
  const gradients = applyStencils(surface.stencils, controlGradients, GRADIENT_SIZE);
  const positions = applyStencils(surface.stencils, controlPositions, 3);
  addTransformedOffsets(positions, gradients, surface.residuals);

  const normals = new Float64Array(positions.length);
  const [matrix, normal] = [new Matrix3(), new Vector3()];
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    matrix
      .fromArray(gradients, vertex * GRADIENT_SIZE)
      .invert()
      .transpose();
    writeVector(
      normals,
      vertex,
      readVector(surface.normals, vertex, normal).applyNormalMatrix(matrix),
    );
  }
  const vertexData = new Float32Array(positions.length * 2);
  vertexData.set(positions);
  vertexData.set(normals, positions.length);
  return vertexData;
}
