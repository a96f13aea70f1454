import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ASSETS_DIRECTORY } from '../../paths';
import type { Animation, Frame } from '../animation/animate';
import { listPlaybackSteps } from '../animation/timeline';
import { SIDES } from '../data/anchor-names';
import { DOWN, getAngleDegrees, getRelativeRotation, rotateVector } from '../math';
import { measureJointAngles } from '../pose/joint-angles';
import { createSideView } from '../pose/pose';
import type { Rig } from '../pose/rig';
import { encodeLoop, encodeStill } from '../render/encode';
import type { Image, Renderer } from '../render/renderer';
import { getCellLabel, listReviewFrames, measureFrameImage, type RenderResult } from './preview';

const LOOP_SIZE = 480;
const STILL_SIZE = 720;
const THUMBNAIL_SIZE = 160;
const LOOP_SUPERSAMPLING = 1.5;
const STILL_SUPERSAMPLING = 2;
const THUMBNAIL_SUPERSAMPLING = 3;

export type RenderedAssets = RenderResult & { files: Record<string, Buffer> };

/** How far a pose is from standing at ease, in summed degrees. */
function measureDistinctiveness(rig: Rig, frame: Frame): number {
  const sideSums = SIDES.map(side => {
    const view = createSideView(rig, frame.pose, side);
    const { elbowFlexion, hipFlexion, kneeFlexion } = measureJointAngles(rig, view);
    const upperArm = view.getRotation('upperarm01').multiply(rig.upperArm.frame);
    const direction = rotateVector(
      getRelativeRotation(view.getRotation('spine01'), upperArm),
      DOWN,
    );
    return getAngleDegrees(direction, DOWN) + elbowFlexion / 2 + Math.abs(hipFlexion) + kneeFlexion;
  });
  return sideSums[0] + sideSums[1] + 2 * Math.hypot(...frame.keyframe.spine);
}

function selectThumbnailFrame(rig: Rig, { demo, keyframes }: Animation): Frame {
  if (demo.thumbnailKeyframe !== undefined) return keyframes[demo.thumbnailKeyframe];
  const [start, end] = demo.stillKeyframes.map(index => keyframes[index]);
  if (demo.loop === 'hold') return end;
  return measureDistinctiveness(rig, start) > measureDistinctiveness(rig, end) ? start : end;
}

export async function renderAssets(
  renderer: Renderer,
  rig: Rig,
  animation: Animation,
): Promise<RenderedAssets> {
  const { demo, frames, keyframes } = animation;
  const view = renderer.createView(animation, [...frames, ...keyframes], demo.camera);
  const reviewFrames = listReviewFrames(animation);
  const images = new Map<Frame, Image>();
  for (const frame of new Set([...frames, ...reviewFrames])) {
    images.set(frame, await view(frame, LOOP_SIZE, LOOP_SUPERSAMPLING));
  }
  const getImage = (frame: Frame): Image => images.get(frame) as Image;

  const thumbnailFrame = selectThumbnailFrame(rig, animation);
  const thumbnailView = renderer.createView(animation, [thumbnailFrame], demo.camera);
  const thumbnail = await thumbnailView(thumbnailFrame, THUMBNAIL_SIZE, THUMBNAIL_SUPERSAMPLING);
  const start = await view(keyframes[demo.stillKeyframes[0]], STILL_SIZE, STILL_SUPERSAMPLING);
  const end = await view(keyframes[demo.stillKeyframes[1]], STILL_SIZE, STILL_SUPERSAMPLING);
  return {
    files: {
      'start.webp': await encodeStill(start),
      'end.webp': await encodeStill(end),
      'thumbnail.webp': await encodeStill(thumbnail),
      'loop.webp': await encodeLoop(frames.map(getImage), listPlaybackSteps(demo, frames.length)),
    },
    cells: reviewFrames.map(frame => ({
      label: getCellLabel(frame) + (frame === thumbnailFrame ? ' (thumbnail)' : ''),
      image: getImage(frame),
    })),
    measurements: [...images].flatMap(([frame, image]) =>
      measureFrameImage(animation, frame, image),
    ),
  };
}

export async function writeAssets(
  exerciseId: string,
  files: Record<string, Buffer>,
): Promise<void> {
  const directory = path.join(ASSETS_DIRECTORY, 'exercises', exerciseId);
  await mkdir(directory, { recursive: true });
  for (const [name, data] of Object.entries(files))
    await writeFile(path.join(directory, name), data);
}
