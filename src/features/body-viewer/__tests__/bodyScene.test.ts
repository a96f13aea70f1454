import { readBodyModelFile } from '@test/support/readBodyModelFile';
import { mapMuscles } from '@/domain/muscle';
import { parseBodyModel } from '@/features/body-viewer/bodyModel';
import { createBodyScene } from '@/features/body-viewer/bodyScene';
import { darkColors, lightColors } from '@/ui/theme/tokens';

const muscleColors = mapMuscles(muscleId => (muscleId === 'chest' ? 'readinessLow' : 'accent'));

async function createScene({ colors = lightColors, pressedMuscleId = undefined } = {}) {
  const model = await parseBodyModel(await readBodyModelFile());
  const bodyScene = createBodyScene(model);
  bodyScene.updateScene({ colors, muscleColors, pressedMuscleId }, 0);
  const meshes = bodyScene.scene.children.filter(child => child.isMesh);
  const chest = model.parts.find(part => part.muscleId === 'chest');
  return { bodyScene, meshes, chestMesh: meshes.find(mesh => mesh.geometry === chest.geometry) };
}

it.each([
  [lightColors, 'b91f4b'],
  [darkColors, 'de3f74'],
])('tints a muscle with the colour of the 2D map (%#)', async (colors, expectedColor) => {
  const { chestMesh } = await createScene({ colors });

  expect(chestMesh.material.color.getHexString()).toBe(expectedColor);
});

it('highlights only the pressed muscle', async () => {
  const { meshes, chestMesh } = await createScene({ pressedMuscleId: 'chest' });

  expect(meshes.filter(mesh => mesh.material.emissiveIntensity > 0)).toEqual([chestMesh]);
});

it('frees the geometry and material of the 19 parts and the shadow', async () => {
  const { bodyScene, meshes } = await createScene();
  const onDispose = jest.fn();
  for (const { geometry, material } of meshes) {
    geometry.addEventListener('dispose', onDispose);
    material.addEventListener('dispose', onDispose);
  }

  bodyScene.dispose();

  expect(onDispose).toHaveBeenCalledTimes(40);
});
