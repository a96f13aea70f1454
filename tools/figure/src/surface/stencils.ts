import type { SubdivisionLevel } from '../geometry/catmull-clark';
import type { HalfMesh } from '../geometry/half-mesh';
import {
  addWeight,
  createSparseMatrix,
  multiplyRow,
  type SparseMatrix,
  type SparseRow,
} from '../geometry/sparse-matrix';
import type { PatchMesh } from './muscle-patches';

export type StencilSources = {
  levels: SubdivisionLevel[];
  /** The left half of the last level. */
  half: HalfMesh;
  /** The mirror vertices of the control mesh. */
  mirrorVertices: Int32Array;
};

/** Expresses the vertices of `patches`, then their mirror images, as weights over the control vertices. */
export function computeStencils(
  patches: PatchMesh,
  { levels, half, mirrorVertices }: StencilSources,
): SparseMatrix {
  const uncutVertexCount = half.sourceVertices.length;
  const addVertex = (row: SparseRow, vertex: number, weight: number): void => {
    if (vertex < uncutVertexCount) {
      addWeight(row, half.sourceVertices[vertex], weight);
      return;
    }
    const { start, end, fraction } = patches.edgePoints[vertex - uncutVertexCount];
    addVertex(row, start, weight * (1 - fraction));
    addVertex(row, end, weight * fraction);
  };

  const leftRows = Array.from(patches.sourceVertices, vertex => {
    const surfaceRow: SparseRow = new Map();
    addVertex(surfaceRow, vertex, 1);
    return levels.reduceRight((row, level) => multiplyRow(row, level.stencils), surfaceRow);
  });
  const rightRows = leftRows.map(
    row => new Map(Array.from(row, ([vertex, weight]) => [mirrorVertices[vertex], weight])),
  );
  const rows = [...leftRows, ...rightRows];
  return createSparseMatrix(rows.length, rowIndex => rows[rowIndex]);
}
