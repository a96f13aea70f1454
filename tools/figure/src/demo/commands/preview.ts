import type { Animation, Frame } from '../animation/animate';
import { isCyclic } from '../animation/timeline';
import { getFrameLabel } from '../checks/check-animation';
import { measureImage } from '../checks/check-image';
import type { FrameMeasurement } from '../checks/measurement';
import { type Cell, CELL_SIZE } from '../render/contact-sheet';
import type { Image, Renderer } from '../render/renderer';

const PREVIEW_SUPERSAMPLING = 1.5;

export type RenderResult = { cells: Cell[]; measurements: FrameMeasurement[] };

export function measureFrameImage(
  animation: Animation,
  frame: Frame,
  image: Image,
): FrameMeasurement[] {
  const frameLabel = getFrameLabel(animation, frame);
  return measureImage(image).map(measurement => ({ ...measurement, frameLabel }));
}

/** Lists the keyframes and, unless they already show the path, one frame between two of them. */
export function listReviewFrames({ demo, frames, keyframes }: Animation): Frame[] {
  if (keyframes.length === 3 || keyframes.length >= 6) return keyframes;
  const position = isCyclic(demo) && keyframes.length > 2 ? keyframes.length - 0.5 : 0.5;
  const inBetween = frames.reduce((nearest, frame) =>
    Math.abs(frame.position - position) < Math.abs(nearest.position - position) ? frame : nearest,
  );
  return [...keyframes, inBetween].sort((first, second) => first.position - second.position);
}

export function getCellLabel(frame: Frame): string {
  return `k${Number(frame.position.toFixed(1))}`;
}

/** Renders the review frames from the demo camera, then from each of `extraViews`. */
export async function renderPreview(
  renderer: Renderer,
  animation: Animation,
  extraViews: number[][],
): Promise<RenderResult> {
  const result: RenderResult = { cells: [], measurements: [] };
  const allFrames = [...animation.frames, ...animation.keyframes];
  for (const angles of [animation.demo.camera, ...extraViews]) {
    const view = renderer.createView(animation, allFrames, angles);
    const isDemoCamera = angles === animation.demo.camera;
    for (const frame of listReviewFrames(animation)) {
      const image = await view(frame, CELL_SIZE, PREVIEW_SUPERSAMPLING);
      const viewLabel = isDemoCamera ? '' : ` from ${angles.join(', ')}`;
      result.cells.push({ label: getCellLabel(frame) + viewLabel, image });
      if (isDemoCamera) result.measurements.push(...measureFrameImage(animation, frame, image));
    }
  }
  return result;
}
