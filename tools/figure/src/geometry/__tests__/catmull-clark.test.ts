import assert from 'node:assert/strict';
import { test } from 'node:test';
import { subdivideMesh } from '../catmull-clark';
import { triangulateQuads } from '../faces';
import { multiplyAttribute, multiplyRow, createSparseMatrix } from '../sparse-matrix';
import { computeVertexNormals } from '../triangle-mesh';
import { readVector } from '../vectors';
import { assertClose, createCube } from './fixtures';

test('splits a cube into 26 vertices and 24 quads', () => {
  const { positions, quads } = subdivideMesh(createCube());
  assert.deepEqual([positions.length / 3, quads.length / 4], [26, 24]);
});

test('moves a cube corner to 5/9 of its position', () => {
  assertClose(readVector(subdivideMesh(createCube()).positions, 7), [5 / 9, 5 / 9, 5 / 9]);
});

test('puts an edge point at the mean of its ends and face points', () => {
  assertClose(readVector(subdivideMesh(createCube()).positions, 8), [-0.75, 0, -0.75]);
});

test('keeps faces pointing outwards', () => {
  const { positions, quads } = subdivideMesh(createCube());
  const normals = computeVertexNormals({ positions, triangles: triangulateQuads(quads) });
  assertClose(readVector(normals, 7), [0.577, 0.577, 0.577], 0.001);
});

test('chained stencils give a level 2 vertex from the control vertices', () => {
  const cube = createCube();
  const first = subdivideMesh(cube);
  const second = subdivideMesh(first);
  const row = multiplyRow(multiplyRow(new Map([[40, 1]]), second.stencils), first.stencils);
  assertClose(
    multiplyAttribute(
      createSparseMatrix(1, () => row),
      cube.positions,
      3,
    ),
    readVector(second.positions, 40),
  );
});

test('rejects an open mesh', () => {
  const { positions, quads } = createCube();
  assert.throws(() => subdivideMesh({ positions, quads: quads.slice(4) }), /face count of 1/);
});
