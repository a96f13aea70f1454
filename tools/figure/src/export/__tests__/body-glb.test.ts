import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Box3 } from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { MUSCLE_IDS } from '../../../../../src/domain/muscle';
import { assertClose } from '../../geometry/__tests__/fixtures';
import { ASSETS_DIRECTORY } from '../../paths';

const glb = new Uint8Array(readFileSync(join(ASSETS_DIRECTORY, 'body', 'body.glb')));
const { scene } = await new GLTFLoader().parseAsync(glb.buffer, '');

test('loads without a decoder as one mesh per muscle id and one for the body', () => {
  assert.deepEqual(
    scene.children.filter(node => node.isMesh).map(mesh => mesh.name),
    [...MUSCLE_IDS, 'body'],
  );
});

test('stands on y = 0 and is 1.8 m tall', () => {
  const { min, max } = new Box3().setFromObject(scene);
  assertClose([min.y, max.y], [0, 1.8], 0.005);
});

test('every mesh has normals and vertex colours', () => {
  const attributeNames = scene.children.map(mesh =>
    Object.keys(mesh.geometry.attributes).sort().join(),
  );
  assert.deepEqual([...new Set(attributeNames)], ['color,normal,position']);
});
