import { loadCached } from '../../cache';
import { buildControlMeshes } from '../../control/build-control-meshes';
import type { Figure } from '../animation/animate';
import { createRig } from '../pose/rig';
import { createSkinModel } from './skin-model';

const INPUT_PATHS = [
  'data/figure.json',
  'data/demos/settings.json',
  'src/control',
  'src/geometry',
  'src/source',
  'src/demo/pose',
  'src/demo/skin',
];

export async function loadFigure(): Promise<Figure> {
  const skin = await loadCached('skin-model', INPUT_PATHS, () =>
    createSkinModel(buildControlMeshes()),
  );
  return { rig: createRig(skin.bones), skin };
}
