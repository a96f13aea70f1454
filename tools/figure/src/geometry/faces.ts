export type CompactedFaces = {
  faces: Uint32Array;
  /** The original index of each remaining vertex, ascending. */
  sourceVertices: Uint32Array;
};

/** Renumbers the vertices that `faces` reference, dropping all others. */
export function compactFaces(faces: Uint32Array): CompactedFaces {
  const sourceVertices = faces
    .toSorted()
    .filter((vertex, index, sorted) => vertex !== sorted[index - 1]);
  const newIndices = new Uint32Array(sourceVertices[sourceVertices.length - 1] + 1);
  sourceVertices.forEach((sourceVertex, vertex) => {
    newIndices[sourceVertex] = vertex;
  });
  return { faces: faces.map(vertex => newIndices[vertex]), sourceVertices };
}

const QUAD_TRIANGLE_CORNERS = [0, 1, 2, 0, 2, 3];

export function triangulateQuads(quads: Uint32Array): Uint32Array {
  return new Uint32Array((quads.length / 4) * 6).map(
    (_, corner) => quads[Math.floor(corner / 6) * 4 + QUAD_TRIANGLE_CORNERS[corner % 6]],
  );
}
