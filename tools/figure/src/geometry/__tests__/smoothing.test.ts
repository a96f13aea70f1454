import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildAdjacency } from '../adjacency';
import { smoothAttribute } from '../smoothing';

function smoothSpike(getFactor) {
  const values = new Float64Array([8, 0, 0, 0]);
  smoothAttribute(values, buildAdjacency(new Uint32Array([0, 1, 2, 3]), 4, 4), {
    passCount: 1,
    getFactor,
  });
  return [...values];
}

test('moves each value towards the mean of its neighbours', () => {
  assert.deepEqual(
    smoothSpike(() => 0.5),
    [4, 2, 0, 2],
  );
});

test('keeps the value of a vertex whose factor is 0', () => {
  assert.deepEqual(
    smoothSpike(vertex => (vertex === 0 ? 0 : 0.5)),
    [8, 2, 0, 2],
  );
});
