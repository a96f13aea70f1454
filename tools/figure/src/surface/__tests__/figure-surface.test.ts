import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Triangle, Vector3 } from 'three';
import { getNextCorner } from '../../geometry/adjacency';
import { multiplyAttribute } from '../../geometry/sparse-matrix';
import { readVector, selectIndices } from '../../geometry/vectors';
import { loadFigureSurface } from '../load-figure-surface';

const { positions, normals, triangles, muscleIds, stencils, residuals, restControlMesh } =
  await loadFigureSurface();

test('the surface has no cracks between patches or at the midline', () => {
  const keys = muscleIds.map((_, vertex) => readVector(positions, vertex).toArray().join());
  const edges = Array.from(triangles, (vertex, corner) => [
    keys[vertex],
    keys[triangles[getNextCorner(corner, 3)]],
  ]);
  const edgeKeys = new Set(edges.map(([start, end]) => `${start} ${end}`));
  assert.equal(edges.filter(([start, end]) => !edgeKeys.has(`${end} ${start}`)).length, 0);
});

test('the vertices of a triangle share one muscle id', () => {
  const mixedCorner = triangles.findIndex(
    (vertex, corner) => muscleIds[vertex] !== muscleIds[triangles[getNextCorner(corner, 3)]],
  );
  assert.equal(mixedCorner, -1);
});

test('triangles that face against their normals cover less than 1 cm² of muscle', () => {
  const area = selectIndices(
    triangles.length / 3,
    face => muscleIds[triangles[face * 3]] !== null,
  ).reduce((sum, face) => {
    const vertices = [...triangles.subarray(face * 3, face * 3 + 3)];
    const triangle = new Triangle().setFromPointsAndIndices(
      vertices.map(vertex => readVector(positions, vertex)),
      0,
      1,
      2,
    );
    const normal = vertices.reduce(
      (total, vertex) => total.add(readVector(normals, vertex)),
      new Vector3(),
    );
    return triangle.isFrontFacing(normal.negate()) ? sum : sum + triangle.getArea();
  }, 0);
  assert.ok(area < 1, `area is ${area}`);
});

test('every stencil sums to 1', () => {
  const ones = new Float64Array(restControlMesh.positions.length / 3).fill(1);
  assert.equal(
    multiplyAttribute(stencils, ones, 1).findIndex(sum => Math.abs(sum - 1) > 1e-9),
    -1,
  );
});

test('no vertex is further from its stencil than the highest bulge, 1.6 cm', () => {
  assert.equal(
    muscleIds.findIndex((_, vertex) => readVector(residuals, vertex).length() > 1.6),
    -1,
  );
});
