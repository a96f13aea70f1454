import { Box3, Triangle, type BufferAttribute, type BufferGeometry } from 'three';

/**
 * A run of consecutive triangles and their bounds. Whole meshes make poor bounds for picking: the
 * skin spans the figure, and each muscle covers both of its sides.
 */
export type TriangleCluster = {
  positions: BufferGeometry['attributes'][string];
  indices: BufferAttribute;
  /** The range in `indices`. `end` is exclusive. */
  start: number;
  end: number;
  bounds: Box3;
};

const INDICES_PER_CLUSTER = 3 * 48;

/** `visit` receives the same Triangle each time, and must not keep it. */
export function forEachTriangle(
  { positions, indices, start, end }: TriangleCluster,
  visit: (triangle: Triangle) => void,
): void {
  const triangle = new Triangle();
  for (let index = start; index < end; index += 3) {
    triangle.setFromAttributeAndIndices(
      positions,
      indices.getX(index),
      indices.getX(index + 1),
      indices.getX(index + 2),
    );
    visit(triangle);
  }
}

export function splitIntoClusters(geometry: BufferGeometry): TriangleCluster[] {
  const positions = geometry.getAttribute('position');
  const indices = geometry.getIndex();
  if (!indices) {
    throw new TypeError('geometry must be indexed');
  }
  const clusters: TriangleCluster[] = [];
  for (let start = 0; start < indices.count; start += INDICES_PER_CLUSTER) {
    const end = Math.min(start + INDICES_PER_CLUSTER, indices.count);
    const cluster = { positions, indices, start, end, bounds: new Box3() };
    forEachTriangle(cluster, ({ a, b, c }) =>
      cluster.bounds.expandByPoint(a).expandByPoint(b).expandByPoint(c),
    );
    clusters.push(cluster);
  }
  return clusters;
}
