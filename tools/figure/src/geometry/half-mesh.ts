import { buildAdjacency, type Adjacency } from './adjacency';
import type { QuadMesh } from './catmull-clark';
import { compactFaces, triangulateQuads } from './faces';
import { computeVertexNormals, type TriangleMesh } from './triangle-mesh';
import { gatherItems, readVector, selectIndices } from './vectors';

/** Absorbs the rounding error of subdivision in the x of midline vertices. */
const MIDLINE_TOLERANCE = 1e-9;

/** The x >= 0 half of a symmetric mesh. Midline vertices have exactly x = 0. */
export type HalfMesh = TriangleMesh & {
  normals: Float64Array;
  adjacency: Adjacency;
  /** The index of each vertex in the whole mesh. */
  sourceVertices: Uint32Array;
};

export function isOnMidline({ positions }: TriangleMesh, vertex: number): boolean {
  return positions[vertex * 3] === 0;
}

/** The normals that the half has once it is joined to its mirror image. */
export function computeHalfNormals(mesh: TriangleMesh): Float64Array {
  const normals = computeVertexNormals(mesh);
  for (const vertex of selectIndices(normals.length / 3, vertex => isOnMidline(mesh, vertex))) {
    readVector(normals, vertex)
      .setX(0)
      .normalize()
      .toArray(normals, vertex * 3);
  }
  return normals;
}

export function extractLeftHalf({ positions, quads }: QuadMesh): HalfMesh {
  const leftFaces = selectIndices(
    quads.length / 4,
    face =>
      quads
        .subarray(face * 4, face * 4 + 4)
        .reduce((sum, vertex) => sum + positions[vertex * 3], 0) > 0,
  );
  const { faces, sourceVertices } = compactFaces(new Uint32Array(gatherItems(quads, leftFaces, 4)));
  const mesh = {
    positions: gatherItems(positions, sourceVertices, 3).map((value, offset) =>
      offset % 3 === 0 && Math.abs(value) < MIDLINE_TOLERANCE ? 0 : value,
    ),
    triangles: triangulateQuads(faces),
  };
  return {
    ...mesh,
    normals: computeHalfNormals(mesh),
    adjacency: buildAdjacency(faces, 4, sourceVertices.length),
    sourceVertices,
  };
}

/** Appends the mirror image of each xyz vector. */
export function appendMirroredVectors(vectors: Float64Array): Float64Array {
  return Float64Array.from([
    ...vectors,
    ...vectors.map((value, offset) => (offset % 3 === 0 ? -value : value)),
  ]);
}

/** Appends the mirror image of `mesh`, with reversed winding so that it also faces outwards. */
export function appendMirroredHalf({ positions, triangles }: TriangleMesh): TriangleMesh {
  const mirroredTriangles = triangles.toReversed().map(vertex => vertex + positions.length / 3);
  return {
    positions: appendMirroredVectors(positions),
    triangles: Uint32Array.from([...triangles, ...mirroredTriangles]),
  };
}
