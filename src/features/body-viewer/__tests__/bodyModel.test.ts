import { bodyBack } from 'react-native-body-highlighter/dist/assets/bodyBack';
import { bodyFront } from 'react-native-body-highlighter/dist/assets/bodyFront';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { readBodyModelFile } from '@test/support/readBodyModelFile';
import { MUSCLES } from '@/content/muscles';
import { MUSCLE_IDS } from '@/domain/muscle';

const NON_MUSCLE_REGIONS = ['head', 'hair', 'hands', 'knees', 'ankles', 'feet'];

async function loadMeshes() {
  const { scene } = await new GLTFLoader().parseAsync(await readBodyModelFile(), '');
  return scene.children;
}

it('has one mesh for each muscle id, and one for the skin', async () => {
  const meshNames = (await loadMeshes()).map(mesh => mesh.name);

  expect(meshNames.sort()).toEqual(['body', ...MUSCLE_IDS].sort());
});

it('has no node transform, which the viewer would ignore', async () => {
  const matrices = (await loadMeshes()).map(mesh => mesh.matrix.elements.join(''));

  expect(new Set(matrices)).toEqual(new Set(['1000010000100001']));
});

it.each([
  ['front', bodyFront],
  ['back', bodyBack],
])('maps each muscle region of the 2D %s to one muscle', (side, regions) => {
  const expectedRegions = regions
    .map(region => region.slug)
    .filter(slug => !NON_MUSCLE_REGIONS.includes(slug));

  const muscleRegions = Object.values(MUSCLES)
    .filter(muscle => muscle.views.includes(side))
    .map(muscle => muscle.regionPath);

  expect(muscleRegions.sort()).toEqual(expectedRegions.sort());
});
