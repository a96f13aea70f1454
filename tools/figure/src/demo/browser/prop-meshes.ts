import {
  type BufferGeometry,
  CapsuleGeometry,
  CylinderGeometry,
  type Group,
  Mesh,
  type Vector3Tuple,
} from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import { RENDER_SETTINGS } from '../settings';
import { createPropMaterial } from './materials';
import type { SerializedSolid } from './protocol';

const MATERIALS = new Map(
  Object.entries(RENDER_SETTINGS.propColors).map(([name, color]) => [
    name,
    createPropMaterial(color),
  ]),
);
const BOX_CORNER_RADIUS_CM = 1.5;

function createGeometry(shape: SerializedSolid['shape'], [x, y, z]: Vector3Tuple): BufferGeometry {
  const isLarge = x > 4;
  switch (shape) {
    case 'capsule':
      return new CapsuleGeometry(x, 2 * y, isLarge ? 10 : 3, isLarge ? 32 : 12);
    case 'cylinder':
      return new CylinderGeometry(x, x, 2 * y, isLarge ? 40 : 14);
    case 'box':
      return new RoundedBoxGeometry(2 * x, 2 * y, 2 * z, 1, BOX_CORNER_RADIUS_CM);
  }
}

/** Makes the children of `group` match `solids`, reusing each mesh whose size is unchanged. */
export function updatePropMeshes(group: Group, solids: SerializedSolid[]): void {
  const unusedMeshes = [...group.children] as Mesh[];
  group.clear();
  for (const { shape, material, matrix, halfSize } of solids) {
    const name = `${shape} ${material} ${halfSize.map(value => value.toFixed(2)).join(' ')}`;
    const index = unusedMeshes.findIndex(mesh => mesh.name === name);
    const mesh =
      index < 0
        ? new Mesh(createGeometry(shape, halfSize), MATERIALS.get(material))
        : unusedMeshes.splice(index, 1)[0];
    mesh.name = name;
    mesh.matrixAutoUpdate = false;
    mesh.matrix.fromArray(matrix);
    group.add(mesh);
  }
  for (const mesh of unusedMeshes) mesh.geometry.dispose();
}
