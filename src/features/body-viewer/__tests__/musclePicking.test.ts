import { Box3, Vector3 } from 'three';
import { readBodyModelFile } from '@test/support/readBodyModelFile';
import { MUSCLE_IDS } from '@/domain/muscle';
import { parseBodyModel } from '@/features/body-viewer/bodyModel';
import { pickMuscle } from '@/features/body-viewer/musclePicking';
import { createOrbitCamera } from '@/features/body-viewer/orbitCamera';

const VIEWPORT = { width: 390, height: 460 };
const FRONT = { azimuth: 0, zoom: 1, pan: 0 };
const BACK = { ...FRONT, azimuth: Math.PI };

let model;

beforeAll(async () => {
  model = await parseBodyModel(await readBodyModelFile());
});

/** Picks where the model position (x, y, z), in metres, appears. */
function pickAt(orbit, x, y, z, pickedModel = model) {
  const position = new Vector3(x, y, z).project(createOrbitCamera(orbit, VIEWPORT));
  return pickMuscle(pickedModel, orbit, VIEWPORT, {
    x: ((position.x + 1) / 2) * VIEWPORT.width,
    y: ((1 - position.y) / 2) * VIEWPORT.height,
  });
}

it('can pick each of the 18 muscles from the front or the back', () => {
  const pickedIds = new Set();
  for (const orbit of [FRONT, BACK]) {
    for (let y = 0; y < VIEWPORT.height; y += 12) {
      for (let x = 100; x < VIEWPORT.width / 2; x += 8) {
        pickedIds.add(pickMuscle(model, orbit, VIEWPORT, { x, y }));
      }
    }
  }

  expect(MUSCLE_IDS.filter(muscleId => pickedIds.has(muscleId))).toHaveLength(18);
});

it('picks the muscle that faces the camera', () => {
  expect([pickAt(FRONT, 0.05, 1.38, 0), pickAt(BACK, 0.05, 1.38, 0)]).toEqual(['chest', 'traps']);
});

it('picks the nearest muscle on the line between two', () => {
  const musclesOnly = { parts: model.parts.filter(part => part.muscleId !== null) };
  expect(pickAt(FRONT, 0, 1.38, 0.1, musclesOnly)).toBeUndefined();

  expect(pickAt(FRONT, 0, 1.38, 0.1)).toBe('chest');
});

it('picks nothing on the head', () => {
  expect(pickAt(FRONT, 0, 1.72, 0.1)).toBeUndefined();
});

it('picks nothing between the legs', () => {
  expect(pickAt(FRONT, 0, 0.3, 0)).toBeUndefined();
});

it('picks the calves when zoomed in on the legs', () => {
  const orbit = { ...BACK, zoom: 3, pan: -1 };

  expect(pickMuscle(model, orbit, VIEWPORT, { x: 300, y: 110 })).toBe('calves');
});

it('keeps the whole figure in view from every angle', () => {
  const bounds = new Box3();
  for (let azimuth = 0; azimuth < 2 * Math.PI; azimuth += Math.PI / 4) {
    const camera = createOrbitCamera({ ...FRONT, azimuth }, VIEWPORT);
    const positions = model.parts[0].geometry.getAttribute('position');
    for (let index = 0; index < positions.count; index += 1) {
      bounds.expandByPoint(new Vector3().fromBufferAttribute(positions, index).project(camera));
    }
  }

  expect(Math.max(...[...bounds.min, ...bounds.max].map(Math.abs))).toBeLessThan(1);
});
