import { test } from 'node:test';
import { Vector3 } from 'three';
import { assertClose, createPlane, getPlaneVertex } from '../../geometry/__tests__/fixtures';
import { loadFigureDefinition } from '../../source/figure-definition';
import { computeSignedDistances } from '../signed-distance';

const square = [
  [3, 3],
  [7, 3],
  [7, 7],
  [3, 7],
];

function sampleDistances(corners, queries) {
  const polyline = corners.map(([x, y]) => new Vector3(x, y, 0));
  const distances = computeSignedDistances(
    createPlane(),
    polyline,
    loadFigureDefinition().build.signedDistance,
  );
  return queries.map(([x, y]) => distances[getPlaneVertex(x, y)]);
}

test('is positive inside and negative outside', () => {
  assertClose(
    sampleDistances(square, [
      [5, 5],
      [6.75, 5],
      [7.25, 5],
      [9, 5],
    ]),
    [2, 0.25, -0.25, -2],
  );
});

test('does not depend on the winding of the outline', () => {
  assertClose(
    sampleDistances(square.toReversed(), [
      [6.75, 5],
      [7.25, 5],
    ]),
    [0.25, -0.25],
  );
});

test('is negative on both sides beyond the tip of a sharp corner', () => {
  assertClose(
    sampleDistances(
      [
        [2, 3],
        [8, 5],
        [2, 7],
      ],
      [
        [8.25, 5.25],
        [8.25, 4.75],
      ],
    ),
    [-0.3536, -0.3536],
    0.001,
  );
});
