import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Vector3 } from 'three';
import { assertClose, createPlane } from '../../geometry/__tests__/fixtures';
import { buildBvh } from '../../geometry/triangle-mesh';
import { loadFigureDefinition } from '../../source/figure-definition';
import { createOutlineRay } from '../outline-rays';
import { sampleOutline, traceOutline } from '../outline-tracing';

test('an axial ray at 90 degrees leaves the extrapolated axis laterally', () => {
  const { origin, direction } = createOutlineRay(
    {
      tiltRadians: 0,
      axisPoints: [
        [0, 0, 0],
        [1, 10, 2],
      ],
    },
    90,
    20,
  );
  assertClose([...origin, ...direction], [2, 20, 4, 1, 0, 0]);
});

test('samples straight lines between consecutive corners', () => {
  const points = [
    [0, 0],
    [4, 0],
    [0, 3],
  ].map(([x, y]) => ({ position: new Vector3(x, y, 0), isCorner: true }));
  const samples = sampleOutline(points, 2.6).flatMap(({ position }) => [position.x, position.y]);
  assertClose(samples, [0, 0, 2, 0, 4, 0, 2, 1.5, 0, 3, 0, 1.5]);
});

test('names the outline whose ray misses the surface', () => {
  const outline = {
    name: 'deltoid',
    points: [
      ['front', 1.1, 1],
      ['front', 5.1, 1],
      ['front', 50, 5],
    ],
  };
  assert.throws(
    () => traceOutline(outline, buildBvh(createPlane()), loadFigureDefinition()),
    /Ray \[front, 50, 5\] of outline "deltoid" misses/,
  );
});
