import sharp, { type Sharp } from 'sharp';
import type { PlaybackStep } from '../animation/timeline';
import type { Image } from './renderer';

const STILL_QUALITY = 78;
const LOOP_QUALITY = 68;

export function openImage({ pixels, size }: Image): Sharp {
  return sharp(pixels, { raw: { width: size, height: size, channels: 3 } });
}

export function encodeStill(image: Image): Promise<Buffer> {
  return openImage(image).webp({ quality: STILL_QUALITY, smartSubsample: true }).toBuffer();
}

export function encodeLoop(images: Image[], steps: PlaybackStep[]): Promise<Buffer> {
  const { size } = images[0];
  const pixels = Buffer.concat(steps.map(step => images[step.frameIndex].pixels));
  const raw = { width: size, height: size * steps.length, pageHeight: size, channels: 3 } as const;
  return sharp(pixels, { raw })
    .webp({ quality: LOOP_QUALITY, loop: 0, delay: steps.map(step => step.delayMs) })
    .toBuffer();
}
