import { Vector3 } from 'three';
import { readVector } from './vectors';

const KEY_RESOLUTION = 1e4;

function getPositionKey(position: Vector3): string {
  return position.clone().multiplyScalar(KEY_RESOLUTION).round().toArray().join();
}

/** For each vertex, the vertex at its mirror position across x = 0, or -1 if there is none. */
export function findMirrorVertices(positions: Float64Array): Int32Array {
  const points = Array.from({ length: positions.length / 3 }, (_, vertex) =>
    readVector(positions, vertex),
  );
  const vertexByKey = new Map(points.map((point, vertex) => [getPositionKey(point), vertex]));
  return Int32Array.from(
    points,
    ({ x, y, z }) => vertexByKey.get(getPositionKey(new Vector3(-x, y, z))) ?? -1,
  );
}

/**
 * Overwrites the right side (x < 0) with the mirrored left side and snaps the midline to x = 0.
 * `referencePositions` decides the side of each vertex.
 */
export function mirrorLeftToRight(
  positions: Float64Array,
  referencePositions: Float64Array,
  mirrorVertices: Int32Array,
): void {
  mirrorVertices.forEach((mirrorVertex, vertex) => {
    if (mirrorVertex === vertex) {
      positions[vertex * 3] = 0;
    } else if (mirrorVertex >= 0 && referencePositions[vertex * 3] < 0) {
      const { x, y, z } = readVector(positions, mirrorVertex);
      positions.set([-x, y, z], vertex * 3);
    }
  });
}
