import assert from 'node:assert/strict';
import { extractLeftHalf } from '../half-mesh';

export function assertClose(actual, expected, tolerance = 1e-6) {
  const [actualValues, expectedValues] = [actual, expected].map(value =>
    typeof value === 'number' ? [value] : Array.from(value),
  );
  const message = `${actualValues} differs from ${expectedValues} by more than ${tolerance}`;
  assert.equal(actualValues.length, expectedValues.length, message);
  expectedValues.forEach((value, index) =>
    assert.ok(Math.abs(actualValues[index] - value) <= tolerance, message),
  );
}

/** The cube from (-1, -1, -1) to (1, 1, 1). Vertex 7 is (1, 1, 1). */
export function createCube() {
  const corners = [-1, 1].flatMap(z => [-1, 1].flatMap(y => [-1, 1].flatMap(x => [x, y, z])));
  const quads = [
    [0, 2, 3, 1],
    [4, 5, 7, 6],
    [0, 1, 5, 4],
    [2, 6, 7, 3],
    [0, 4, 6, 2],
    [1, 3, 7, 5],
  ];
  return { positions: new Float64Array(corners), quads: new Uint32Array(quads.flat()) };
}

/** The square from (0, 0) to (10, 10) in the z = 0 plane, facing +z, with a vertex every 0.25. */
export function createPlane() {
  const rowLength = 41;
  const positions = [];
  const quads = [];
  for (let row = 0; row < rowLength; row++) {
    for (let column = 0; column < rowLength; column++) {
      positions.push(column / 4, row / 4, 0);
      const vertex = row * rowLength + column;
      if (row > 0 && column > 0)
        quads.push(vertex - rowLength - 1, vertex - rowLength, vertex, vertex - 1);
    }
  }
  return extractLeftHalf({ positions: new Float64Array(positions), quads: new Uint32Array(quads) });
}

export function getPlaneVertex(x, y) {
  return y * 4 * 41 + x * 4;
}

/** The signed distance to a circle at each vertex of `plane`, positive inside. */
export function createDiscField({ positions }, centerX, centerY, radius) {
  return Float32Array.from(
    { length: positions.length / 3 },
    (_, vertex) =>
      radius - Math.hypot(positions[vertex * 3] - centerX, positions[vertex * 3 + 1] - centerY),
  );
}
