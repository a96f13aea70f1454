import { test } from 'node:test';
import { assertClose, createPlane } from '../../geometry/__tests__/fixtures';
import { buildBvh } from '../../geometry/triangle-mesh';
import { bakeAmbientOcclusion } from '../ambient-occlusion';

function bakePoint(position, normal) {
  const point = { positions: new Float64Array(position), normals: new Float64Array(normal) };
  return bakeAmbientOcclusion(point, buildBvh(createPlane()), {
    rayCount: 400,
    originOffsetCm: 0,
    maximumDistanceCm: 2,
    strength: 0.8,
  });
}

test('a vertex that faces open space is fully bright', () => {
  assertClose(bakePoint([5, 5, 1], [0, 0, 1]), 1);
});

test('a wall at half the maximum distance occludes a quarter', () => {
  assertClose(bakePoint([5, 5, 1], [0, 0, -1]), 0.8, 0.005);
});
