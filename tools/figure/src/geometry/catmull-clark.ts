import { getNextCorner } from './adjacency';
import {
  addWeight,
  createSparseMatrix,
  multiplyAttribute,
  type SparseMatrix,
  type SparseRow,
} from './sparse-matrix';

export type QuadMesh = { positions: Float64Array; quads: Uint32Array };

/** `stencils` maps the vertices of the previous level to the vertices of this one. */
export type SubdivisionLevel = QuadMesh & { stencils: SparseMatrix };

type Edge = { start: number; end: number; faces: number[] };
type Topology = {
  quads: Uint32Array;
  edges: Edge[];
  /** The index of the edge that leaves each face corner. */
  cornerEdges: Uint32Array;
  vertexEdges: number[][];
};

function buildTopology(quads: Uint32Array, vertexCount: number): Topology {
  const edges: Edge[] = [];
  const vertexEdges = Array.from({ length: vertexCount }, (): number[] => []);
  const cornerEdges = quads.map((start, corner) => {
    const end = quads[getNextCorner(corner, 4)];
    let edgeIndex = vertexEdges[start].find(index => edges[index].start === end);
    if (edgeIndex === undefined) {
      edgeIndex = edges.push({ start, end, faces: [] }) - 1;
      vertexEdges[start].push(edgeIndex);
      vertexEdges[end].push(edgeIndex);
    }
    edges[edgeIndex].faces.push(Math.floor(corner / 4));
    return edgeIndex;
  });
  return { quads, edges, cornerEdges, vertexEdges };
}

function addFacePoint(row: SparseRow, quads: Uint32Array, face: number, weight: number): SparseRow {
  for (let corner = face * 4; corner < face * 4 + 4; corner++)
    addWeight(row, quads[corner], weight / 4);
  return row;
}

function computeEdgeStencil({ quads, edges }: Topology, edgeIndex: number): SparseRow {
  const { start, end, faces } = edges[edgeIndex];
  const row: SparseRow = new Map();
  addWeight(row, start, 1 / 4);
  addWeight(row, end, 1 / 4);
  for (const face of faces) addFacePoint(row, quads, face, 1 / 4);
  return row;
}

function computeVertexStencil({ quads, edges, vertexEdges }: Topology, vertex: number): SparseRow {
  const valence = vertexEdges[vertex].length;
  const row: SparseRow = new Map([[vertex, (valence - 2) / valence]]);
  for (const edgeIndex of vertexEdges[vertex]) {
    const { start, end, faces } = edges[edgeIndex];
    addWeight(row, start === vertex ? end : start, 1 / valence ** 2);
    // Each face is reached through two edges.
    for (const face of faces) addFacePoint(row, quads, face, 0.5 / valence ** 2);
  }
  return row;
}

/** One Catmull-Clark step on a closed mesh. The result lists vertex, edge, then face points. */
export function subdivideMesh({ positions, quads }: QuadMesh): SubdivisionLevel {
  const firstEdgePoint = positions.length / 3;
  const topology = buildTopology(quads, firstEdgePoint);
  const firstFacePoint = firstEdgePoint + topology.edges.length;
  const openEdge = topology.edges.find(edge => edge.faces.length !== 2);
  if (openEdge) {
    throw new Error(
      `Edge ${openEdge.start}-${openEdge.end} has a face count of ${openEdge.faces.length}, expected 2.`,
    );
  }

  const stencils = createSparseMatrix(firstFacePoint + quads.length / 4, point => {
    if (point < firstEdgePoint) return computeVertexStencil(topology, point);
    if (point < firstFacePoint) return computeEdgeStencil(topology, point - firstEdgePoint);
    return addFacePoint(new Map(), quads, point - firstFacePoint, 1);
  });

  const subdividedQuads = new Uint32Array(quads.length * 4);
  topology.cornerEdges.forEach((edgeIndex, corner) => {
    const nextCorner = getNextCorner(corner, 4);
    const quad = [
      quads[nextCorner],
      firstEdgePoint + topology.cornerEdges[nextCorner],
      firstFacePoint + Math.floor(corner / 4),
      firstEdgePoint + edgeIndex,
    ];
    subdividedQuads.set(quad, corner * 4);
  });
  return { positions: multiplyAttribute(stencils, positions, 3), quads: subdividedQuads, stencils };
}
