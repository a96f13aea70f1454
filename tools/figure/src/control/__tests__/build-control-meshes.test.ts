import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Box3, Vector3 } from 'three';
import { assertClose } from '../../geometry/__tests__/fixtures';
import { readVector } from '../../geometry/vectors';
import { buildControlMeshes } from '../build-control-meshes';
import { getBoneIndex } from '../skeleton';

const { bind, rest } = buildControlMeshes();

function getJoint({ bones }, name) {
  return new Vector3(...bones[getBoneIndex(bones, name)].head);
}

test('the rest mesh stands on y = 0 and is 180 cm tall', () => {
  const { min, max } = new Box3().setFromArray(rest.positions);
  assertClose([min.y, max.y], [0, 180], 0.2);
});

test('every vertex has an exact mirror image', () => {
  const asymmetricVertex = rest.mirrorVertices.findIndex((mirrorVertex, vertex) => {
    const { x, y, z } = readVector(rest.positions, vertex);
    return !readVector(rest.positions, mirrorVertex).equals(new Vector3(-x, y, z));
  });
  assert.equal(asymmetricVertex, -1);
});

test('the rest pose aims the right upper arm along the mirrored direction', () => {
  const direction = getJoint(rest, 'lowerarm01.R').sub(getJoint(rest, 'upperarm01.R'));
  assertClose(direction.divideScalar(-direction.y), [-0.42, -1, -0.03]);
});

test('both poses have the same scale', () => {
  const [bindLength, restLength] = [bind, rest].map(mesh =>
    getJoint(mesh, 'wrist.L').distanceTo(getJoint(mesh, 'lowerarm01.L')),
  );
  assertClose(bindLength, restLength);
});
