import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { encodeBodyGlb } from './export/body-glb';
import { ASSETS_DIRECTORY } from './paths';
import { loadFigureSurface } from './surface/load-figure-surface';

const MAXIMUM_TRIANGLE_COUNT = 60_000;
const MAXIMUM_BYTE_LENGTH = 1_500_000;
const OUTPUT_PATH = join(ASSETS_DIRECTORY, 'body', 'body.glb');

const surface = await loadFigureSurface();
const glb = await encodeBodyGlb(surface);
const triangleCount = surface.triangles.length / 3;
const summary = `${triangleCount} triangles, ${surface.muscleIds.length} vertices, ${glb.length} bytes`;
if (triangleCount > MAXIMUM_TRIANGLE_COUNT || glb.length > MAXIMUM_BYTE_LENGTH) {
  throw new Error(
    `The model has ${summary}; the limits are ${MAXIMUM_TRIANGLE_COUNT} triangles and ${MAXIMUM_BYTE_LENGTH} bytes.`,
  );
}

mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, glb);
console.log(`Wrote ${OUTPUT_PATH}: ${summary}.`);
