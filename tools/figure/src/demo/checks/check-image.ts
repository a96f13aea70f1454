import { Color } from 'three';
import type { Image } from '../render/renderer';
import { RENDER_SETTINGS } from '../settings';
import type { Measurement } from './measurement';

/** Under any light, only the primary colours have less green than this share of their red. */
const PRIMARY_GREEN_RATIO = 0.52;
const PRIMARY_MINIMUM_RED = 60;

function measurePrimaryPercent({ pixels, size }: Image): number {
  let count = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const red = pixels[offset];
    if (red > PRIMARY_MINIMUM_RED && pixels[offset + 1] < red * PRIMARY_GREEN_RATIO) count++;
  }
  return (100 * count) / (size * size);
}

function measureBorderDifference({ pixels, size }: Image): number {
  const hex = new Color(RENDER_SETTINGS.backgroundColor).getHexString();
  const background = Buffer.from(hex, 'hex');
  let largest = 0;
  for (let step = 0; step < size; step++) {
    for (const pixel of [step, (size - 1) * size + step, step * size, step * size + size - 1]) {
      background.forEach((expected, channel) => {
        largest = Math.max(largest, Math.abs(pixels[pixel * 3 + channel] - expected));
      });
    }
  }
  return largest;
}

export function measureImage(image: Image): Measurement[] {
  return [
    { check: 'primaryMusclePixelPercent', subject: 'image', value: measurePrimaryPercent(image) },
    { check: 'borderColorDifference', subject: 'image', value: measureBorderDifference(image) },
  ];
}
