import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertClose,
  createDiscField,
  createPlane,
  getPlaneVertex,
} from '../../geometry/__tests__/fixtures';
import { loadFigureDefinition } from '../../source/figure-definition';
import { clipOutlines, computeSmoothMinimum } from '../clipping';

const plane = createPlane();
const parameters = loadFigureDefinition().build.clipping;

function getSigns(field, xs) {
  return xs.map(x => Math.sign(field[getPlaneVertex(x, 5)]));
}

test('the smooth minimum of distant values is their minimum', () => {
  assertClose(computeSmoothMinimum(1, 4, 2), 1);
});

test('the smooth minimum of equal values is lower by a quarter of the radius', () => {
  assertClose(computeSmoothMinimum(1, 1, 2), 0.5);
});

test('gives an overlap to the earlier outline', () => {
  const fields = clipOutlines(
    plane,
    [createDiscField(plane, 4, 5, 2.5), createDiscField(plane, 7, 5, 2.5)],
    parameters,
  );
  assert.deepEqual(
    fields.map(field => getSigns(field, [5.5, 8])),
    [
      [1, -1],
      [-1, 1],
    ],
  );
});

test('keeps the midline outside', () => {
  const [field] = clipOutlines(plane, [createDiscField(plane, 1, 5, 3)], parameters);
  assert.deepEqual(getSigns(field, [0, 0.5]), [-1, 1]);
});

test('drops an island that is not connected to the main region', () => {
  const island = createDiscField(plane, 8.5, 5, 1);
  const union = createDiscField(plane, 3, 5, 2).map((distance, vertex) =>
    Math.max(distance, island[vertex]),
  );
  assert.deepEqual(getSigns(clipOutlines(plane, [union], parameters)[0], [3, 8.5]), [1, -1]);
});
