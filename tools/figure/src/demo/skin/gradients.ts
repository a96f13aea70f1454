import { Matrix3 } from 'three';
import type { Adjacency } from '../../geometry/adjacency';
import { readVector } from '../../geometry/vectors';

export type Topology = { quads: Uint32Array; adjacency: Adjacency };

/** The least-squares coefficients of a reference shape: xyz per directed edge and per vertex. */
export type GradientBasis = { edgeCoefficients: Float64Array; normals: Float64Array };

export const GRADIENT_SIZE = 9;

/** Unit vertex normals, from the cross product of each quad's diagonals. */
function computeQuadNormals(positions: Float64Array, quads: Uint32Array): Float64Array {
  const normals = new Float64Array(positions.length);
  for (let offset = 0; offset < quads.length; offset += 4) {
    const a = quads[offset] * 3;
    const b = quads[offset + 1] * 3;
    const c = quads[offset + 2] * 3;
    const d = quads[offset + 3] * 3;
    for (let axis = 0; axis < 3; axis++) {
      const u = axis === 2 ? 0 : axis + 1;
      const v = axis === 0 ? 2 : axis - 1;
      const component =
        (positions[c + u] - positions[a + u]) * (positions[d + v] - positions[b + v]) -
        (positions[c + v] - positions[a + v]) * (positions[d + u] - positions[b + u]);
      normals[a + axis] += component;
      normals[b + axis] += component;
      normals[c + axis] += component;
      normals[d + axis] += component;
    }
  }
  for (let x = 0; x < normals.length; x += 3) {
    const length = Math.sqrt(normals[x] ** 2 + normals[x + 1] ** 2 + normals[x + 2] ** 2) || 1;
    for (let axis = 0; axis < 3; axis++) normals[x + axis] /= length;
  }
  return normals;
}

/** Adds `value` × the xyz row vector at `source` to the matrix row that starts at `offset`. */
function addToRow(
  matrices: Float64Array,
  offset: number,
  value: number,
  vectors: Float64Array,
  source: number,
): void {
  matrices[offset] += value * vectors[source];
  matrices[offset + 3] += value * vectors[source + 1];
  matrices[offset + 6] += value * vectors[source + 2];
}

export function createGradientBasis(positions: Float64Array, topology: Topology): GradientBasis {
  const { offsets, neighbors } = topology.adjacency;
  const normals = computeQuadNormals(positions, topology.quads);
  const edgeCoefficients = new Float64Array(neighbors.length * 3);
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const normal = readVector(normals, vertex);
    const center = readVector(positions, vertex);
    const edges = Array.from(neighbors.subarray(offsets[vertex], offsets[vertex + 1]), neighbor =>
      readVector(positions, neighbor).sub(center).projectOnPlane(normal),
    );
    const moments = new Float64Array(GRADIENT_SIZE);
    for (const vector of [...edges, normal]) {
      const components = Float64Array.from(vector);
      components.forEach((value, row) => addToRow(moments, row, value, components, 0));
    }
    const inverse = new Matrix3().fromArray(moments).invert();
    edges.forEach((edge, index) => {
      edge.applyMatrix3(inverse).toArray(edgeCoefficients, (offsets[vertex] + index) * 3);
    });
  }
  return { edgeCoefficients, normals };
}

/**
 * Fits, per vertex, the column-major 3 × 3 matrix that maps the tangential edges and the normal of
 * the reference shape to those of `positions`.
 */
export function computeGradients(
  basis: GradientBasis,
  positions: Float64Array,
  topology: Topology,
): Float64Array {
  const { offsets, neighbors } = topology.adjacency;
  const normals = computeQuadNormals(positions, topology.quads);
  const { edgeCoefficients } = basis;
  const gradients = new Float64Array(positions.length * 3);
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const center = vertex * 3;
    const offset = vertex * GRADIENT_SIZE;
    for (let row = 0; row < 3; row++) {
      addToRow(gradients, offset + row, normals[center + row], basis.normals, center);
    }
    for (let edge = offsets[vertex]; edge < offsets[vertex + 1]; edge++) {
      const neighbor = neighbors[edge] * 3;
      const x = positions[neighbor] - positions[center];
      const y = positions[neighbor + 1] - positions[center + 1];
      const z = positions[neighbor + 2] - positions[center + 2];
      const height = x * normals[center] + y * normals[center + 1] + z * normals[center + 2];
      addToRow(gradients, offset, x - height * normals[center], edgeCoefficients, edge * 3);
      addToRow(gradients, offset + 1, y - height * normals[center + 1], edgeCoefficients, edge * 3);
      addToRow(gradients, offset + 2, z - height * normals[center + 2], edgeCoefficients, edge * 3);
    }
  }
  return gradients;
}

/** Adds gradient × offset to each element of `positions`, in place. */
export function addTransformedOffsets(
  positions: Float64Array,
  gradients: Float64Array,
  offsets: ArrayLike<number>,
): void {
  for (let index = 0; index < positions.length; index += 3) {
    for (let row = 0; row < 3; row++) {
      const start = index * 3 + row;
      positions[index + row] +=
        gradients[start] * offsets[index] +
        gradients[start + 3] * offsets[index + 1] +
        gradients[start + 6] * offsets[index + 2];
    }
  }
}
