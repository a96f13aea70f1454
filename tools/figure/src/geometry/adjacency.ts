/** The neighbours of vertex v are `neighbors[offsets[v]]` up to `neighbors[offsets[v + 1] - 1]`. */
export type Adjacency = { offsets: Uint32Array; neighbors: Uint32Array };

/** Connects the vertices that share an edge. `faces` holds `cornerCount` indices per face. */
export function buildAdjacency(
  faces: Uint32Array,
  cornerCount: number,
  vertexCount: number,
): Adjacency {
  const lists = Array.from({ length: vertexCount }, (): number[] => []);
  faces.forEach((start, corner) => {
    const end = faces[getNextCorner(corner, cornerCount)];
    if (lists[start].includes(end)) return;
    lists[start].push(end);
    lists[end].push(start);
  });

  const offsets = new Uint32Array(vertexCount + 1);
  lists.forEach((list, vertex) => {
    offsets[vertex + 1] = offsets[vertex] + list.length;
  });
  const neighbors = new Uint32Array(offsets[vertexCount]);
  lists.forEach((list, vertex) => neighbors.set(list, offsets[vertex]));
  return { offsets, neighbors };
}

/** The offset of the corner that follows `corner` in its face. */
export function getNextCorner(corner: number, cornerCount: number): number {
  return (corner + 1) % cornerCount === 0 ? corner + 1 - cornerCount : corner + 1;
}

/** Lists the vertices that can be reached from `seeds` through vertices that are passable. */
export function floodFill(
  { offsets, neighbors }: Adjacency,
  seeds: number[],
  isPassable: (vertex: number) => boolean,
): number[] {
  const isVisited = new Uint8Array(offsets.length - 1);
  const reached: number[] = [];
  const visit = (vertex: number): void => {
    if (isVisited[vertex]) return;
    isVisited[vertex] = 1;
    if (isPassable(vertex)) reached.push(vertex);
  };
  seeds.forEach(visit);
  // The iterator also yields the vertices that `visit` appends.
  for (const vertex of reached) {
    for (let edge = offsets[vertex]; edge < offsets[vertex + 1]; edge++) visit(neighbors[edge]);
  }
  return reached;
}
