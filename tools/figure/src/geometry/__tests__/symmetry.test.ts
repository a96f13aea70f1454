import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appendMirroredHalf } from '../half-mesh';
import { findMirrorVertices, mirrorLeftToRight } from '../symmetry';
import { computeVertexNormals } from '../triangle-mesh';
import { readVector } from '../vectors';
import { assertClose } from './fixtures';

const reference = new Float64Array([1, 2, 3, -1, 2, 3, 0, 5, 5, -4, 4, 4]);

test('pairs mirror vertices, pairs a midline vertex with itself and marks the rest', () => {
  assert.deepEqual([...findMirrorVertices(reference)], [1, 0, 2, -1]);
});

test('overwrites the right side and snaps the midline', () => {
  const positions = new Float64Array([2, 3, 4, -9, 9, 9, 0.1, 6, 6, -4, 4, 4]);
  mirrorLeftToRight(positions, reference, findMirrorVertices(reference));
  assert.deepEqual([...positions], [2, 3, 4, -2, 3, 4, 0, 6, 6, -4, 4, 4]);
});

test('a mirrored triangle faces the mirrored direction', () => {
  const facingLeft = {
    positions: new Float64Array([1, 0, 0, 1, 1, 0, 1, 0, 1]),
    triangles: new Uint32Array([0, 1, 2]),
  };
  assertClose(readVector(computeVertexNormals(appendMirroredHalf(facingLeft)), 3), [-1, 0, 0]);
});
