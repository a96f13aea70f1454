import { MathUtils } from 'three';
import { FLOOR_SHADOW_SIZE as SIZE, type FloorArea } from '../browser/protocol';
import { RENDER_SETTINGS } from '../settings';

/** Lines across the floor that show travel: `spacingCm` apart, moved along -z by `offsetCm`. */
export type FloorLines = { spacingCm: number; offsetCm: number };

const LINE_OPACITY = 0.16;
const LINE_HALF_LENGTH_CM = 28;
const LINE_HALF_WIDTH_CM = 1.6;
/** The sampled points are up to this far apart, so each covers the cells within it. */
const POINT_RADIUS_CM = 1.3;

function computeHeightMap(points: Float64Array, floor: FloorArea): Float32Array {
  const heights = new Float32Array(SIZE * SIZE).fill(Infinity);
  const scale = SIZE / floor.sizeCm;
  const radius = POINT_RADIUS_CM * scale;
  for (let offset = 0; offset < points.length; offset += 3) {
    const x = (points[offset] - floor.minimumX) * scale - 0.5;
    const z = (points[offset + 2] - floor.minimumZ) * scale - 0.5;
    for (let row = Math.ceil(z - radius); row <= z + radius; row++) {
      for (let column = Math.ceil(x - radius); column <= x + radius; column++) {
        const cell = row * SIZE + column;
        heights[cell] = Math.min(heights[cell], Math.max(points[offset + 1], 0));
      }
    }
  }
  return heights;
}

/** Blurs the rows and transposes, so that two calls make a Gaussian blur. */
function blurAndTranspose(values: Float32Array, sigma: number): Float32Array {
  const radius = Math.ceil(3 * sigma);
  const kernel = Float32Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-((index - radius) ** 2) / (2 * sigma * sigma)),
  );
  const total = kernel.reduce((sum, weight) => sum + weight);
  const blurred = new Float32Array(values.length);
  for (let row = 0; row < SIZE; row++) {
    for (let column = 0; column < SIZE; column++) {
      const value = values[row * SIZE + column] / total;
      if (value === 0) continue;
      const last = Math.min(column + radius, SIZE - 1);
      for (let tap = Math.max(column - radius, 0); tap <= last; tap++) {
        blurred[tap * SIZE + row] += value * kernel[tap - column + radius];
      }
    }
  }
  return blurred;
}

function getLineOpacity(cell: number, floor: FloorArea, lines: FloorLines): number {
  const [u, v] = [(cell % SIZE) + 0.5, Math.floor(cell / SIZE) + 0.5].map(value => value / SIZE);
  const x = floor.minimumX + u * floor.sizeCm;
  const phase = (floor.minimumZ + v * floor.sizeCm + lines.offsetCm) / lines.spacingCm;
  const distance = Math.abs((phase - Math.round(phase)) * lines.spacingCm);
  return (
    LINE_OPACITY *
    Math.max(0, 1 - distance / LINE_HALF_WIDTH_CM) *
    (1 - MathUtils.smoothstep(Math.abs(x), LINE_HALF_LENGTH_CM - 6, LINE_HALF_LENGTH_CM)) *
    MathUtils.smoothstep(Math.min(v, 1 - v), 0, 0.25)
  );
}

/** Returns the opacity of the contact shadow over `floor`, one byte per cell, rows along +z. */
export function computeFloorShadow(
  points: Float64Array,
  floor: FloorArea,
  lines: FloorLines,
): Uint8Array {
  const heights = computeHeightMap(points, floor);
  const opacities = new Float32Array(heights.length);
  for (const { heightFalloffCm, blurSigmaCm, opacity } of RENDER_SETTINGS.contactShadow.layers) {
    const sigma = (blurSigmaCm * SIZE) / floor.sizeCm;
    const layer = heights.map(height => opacity * Math.exp(-height / heightFalloffCm));
    blurAndTranspose(blurAndTranspose(layer, sigma), sigma).forEach((value, cell) => {
      opacities[cell] += value;
    });
  }
  return new Uint8Array(opacities.length).map((_, cell) => {
    const lineOpacity = lines.spacingCm === 0 ? 0 : getLineOpacity(cell, floor, lines);
    return Math.round(255 * (opacities[cell] + lineOpacity));
  });
}
