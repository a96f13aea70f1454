import { Triangle } from 'three';
import { getNextCorner } from './adjacency';
import { solveConjugateGradient, type SolverOptions } from './conjugate-gradient';
import { addWeight, createSparseMatrix, type SparseRow } from './sparse-matrix';
import type { TriangleMesh } from './triangle-mesh';
import { readVector, selectIndices } from './vectors';

export type PoissonOptions = SolverOptions & {
  /** Lower bounds that keep the matrix positive definite and well conditioned at the boundary. */
  minimumBoundaryWeight: number;
  minimumBoundaryEdgeFraction: number;
};

export type PoissonSolution = {
  /** The vertices inside the region. `values` and `areas` have one entry for each. */
  vertices: number[];
  values: Float64Array;
  areas: Float64Array;
};

/** Cotangent edge weights and barycentric areas of the vertices that `rowIndices` maps to a row. */
function computeCotangentWeights(
  { positions, triangles }: TriangleMesh,
  rowIndices: Int32Array,
  rowCount: number,
) {
  const edgeWeights = Array.from({ length: rowCount }, (): SparseRow => new Map());
  const areas = new Float64Array(rowCount);
  for (let corner = 0; corner < triangles.length; corner++) {
    const rowIndex = rowIndices[triangles[corner]];
    if (rowIndex < 0) continue;
    const nextCorner = getNextCorner(corner, 3);
    const vertices = [corner, nextCorner, getNextCorner(nextCorner, 3)].map(
      index => triangles[index],
    );
    const [a, b, c] = vertices.map(vertex => readVector(positions, vertex));
    const area = new Triangle(a, b, c).getArea();
    areas[rowIndex] += area / 3;
    addWeight(
      edgeWeights[rowIndex],
      vertices[1],
      a.clone().sub(c).dot(b.clone().sub(c)) / (4 * area),
    );
    addWeight(
      edgeWeights[rowIndex],
      vertices[2],
      a.clone().sub(b).dot(c.clone().sub(b)) / (4 * area),
    );
  }
  return { edgeWeights, areas };
}

/**
 * Solves laplacian(u) = -1 where `signedDistances` is positive, with u = 0 on its zero contour.
 * An edge that crosses the contour is shortened to the crossing, so u does not follow the mesh grid.
 */
export function solvePoisson(
  mesh: TriangleMesh,
  signedDistances: Float32Array,
  options: PoissonOptions,
): PoissonSolution {
  const vertices = selectIndices(signedDistances.length, vertex => signedDistances[vertex] > 0);
  const rowIndices = new Int32Array(signedDistances.length).fill(-1);
  vertices.forEach((vertex, rowIndex) => {
    rowIndices[vertex] = rowIndex;
  });
  const { edgeWeights, areas } = computeCotangentWeights(mesh, rowIndices, vertices.length);

  const matrix = createSparseMatrix(vertices.length, rowIndex => {
    const row: SparseRow = new Map();
    const distance = signedDistances[vertices[rowIndex]];
    edgeWeights[rowIndex].forEach((weight, neighbor) => {
      if (rowIndices[neighbor] >= 0) {
        addWeight(row, rowIndices[neighbor], -weight);
        addWeight(row, rowIndex, weight);
      } else {
        const fraction = Math.max(
          distance / (distance - signedDistances[neighbor]),
          options.minimumBoundaryEdgeFraction,
        );
        addWeight(row, rowIndex, Math.max(weight, options.minimumBoundaryWeight) / fraction);
      }
    });
    return row;
  });
  return { vertices, values: solveConjugateGradient(matrix, areas, options), areas };
}
