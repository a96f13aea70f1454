import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Triangle } from 'three';
import { cutAlongContours, extendAttribute } from '../contour-cutting';
import { readVector } from '../vectors';
import { assertClose, createDiscField, createPlane } from './fixtures';

const options = { level: 0, edgeFractionRange: [0.01, 0.99] };

/** The area of each region, then of the remainder. A triangle with reversed winding counts negative. */
function measureCutAreas(plane, fields) {
  const { regions, remainder, edgePoints } = cutAlongContours(plane.triangles, fields, options);
  const positions = extendAttribute(plane.positions, 3, edgePoints);
  return [...regions, remainder].map(triangles => {
    let area = 0;
    for (let offset = 0; offset < triangles.length; offset += 3) {
      const triangle = new Triangle(
        ...triangles.slice(offset, offset + 3).map(vertex => readVector(positions, vertex)),
      );
      area += triangle.getArea() * triangle.getNormal(triangle.a.clone()).z;
    }
    return area;
  });
}

test('cuts a disc out of a plane without losing area', () => {
  const plane = createPlane();
  assertClose(measureCutAreas(plane, [createDiscField(plane, 5, 5, 3.1)]), [30.19, 69.81], 0.1);
});

test('leaves a strip between two contours that cross the same triangles', () => {
  const plane = createPlane();
  const xs = new Float32Array(plane.positions.filter((_, offset) => offset % 3 === 0));
  assertClose(
    measureCutAreas(plane, [xs.map(x => 5.05 - x), xs.map(x => x - 5.15)]),
    [50.5, 48.5, 1],
    1e-4,
  );
});

test('inserts one vertex on an edge that two triangles share', () => {
  const { edgePoints } = cutAlongContours(
    new Uint32Array([0, 1, 2, 0, 2, 3]),
    [new Float32Array([1, -1, -3, -1])],
    options,
  );
  assert.deepEqual(edgePoints, [
    { start: 0, end: 1, fraction: 0.5 },
    { start: 0, end: 2, fraction: 0.25 },
    { start: 0, end: 3, fraction: 0.5 },
  ]);
});
