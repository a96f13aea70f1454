import { MeshoptEncoder } from 'meshoptimizer';
import sharp from 'sharp';
import type { MuscleScores } from '../../../../../src/domain/exercise';
import type { FigureSurface } from '../../surface/figure-surface';
import type { Animation, Frame } from '../animation/animate';
import { deformSurface } from '../skin/deform';
import type { SkinModel } from '../skin/skin-model';
import { computeBodyColors, computeShortsDistances } from './body-colors';
import { openBrowserSession } from './browser-session';
import { computeFloorShadow } from './floor-shadow';
import { computeFraming, type FrameSamples, sampleFrame } from './framing';

/** A square RGB image, the top row first. */
export type Image = { pixels: Buffer; size: number };

/** Renders a frame with a fixed camera. `supersampling` multiplies the rendered size. */
export type View = (frame: Frame, size: number, supersampling: number) => Promise<Image>;

export type Renderer = {
  setHighlights: (scores: MuscleScores) => void;
  /** Frames `frames` from `[azimuth, elevation]`. */
  createView: (animation: Animation, frames: Frame[], angles: readonly number[]) => View;
  close: () => Promise<void>;
};

/** Sorts the triangles for the vertex cache, and keeps the vertex numbering. */
async function optimizeTriangleOrder(triangles: Uint32Array): Promise<Uint32Array> {
  await MeshoptEncoder.ready;
  const reordered = triangles.slice();
  const [newIndices] = MeshoptEncoder.reorderMesh(reordered, true, false);
  const originalIndices = new Uint32Array(newIndices.length);
  newIndices.forEach((newIndex, originalIndex) => {
    originalIndices[newIndex] = originalIndex;
  });
  return reordered.map(index => originalIndices[index]);
}

export async function createRenderer(skin: SkinModel, surface: FigureSurface): Promise<Renderer> {
  const session = await openBrowserSession();
  session.setBuffer('triangles', await optimizeTriangleOrder(surface.triangles));
  session.setBuffer('shortsDistances', computeShortsDistances(surface));
  let hasNewColors = true;

  const samples = new WeakMap<Frame, FrameSamples>();
  const getSamples = (frame: Frame): FrameSamples => {
    const points = samples.get(frame) ?? sampleFrame(frame);
    samples.set(frame, points);
    return points;
  };

  const createView: Renderer['createView'] = ({ demo }, frames, angles) => {
    const { camera, floor } = computeFraming(frames.map(getSamples), angles);
    return async (frame, size, supersampling) => {
      const { cameraTravelCm } = frame;
      const lines = { spacingCm: demo.travelCm / 2, offsetCm: cameraTravelCm };
      session.setBuffer('vertices', deformSurface(skin, surface, frame.vertices));
      session.setBuffer(
        'floorShadow',
        computeFloorShadow(getSamples(frame).shadowCasters, floor, lines),
      );
      const solids = frame.solids.map(({ shape, material, matrix, halfSize }) => ({
        shape,
        material,
        matrix: matrix.toArray(),
        halfSize: halfSize.toArray(),
      }));
      const sizePixels = size * supersampling;
      const request = { sizePixels, camera, floor, cameraTravelCm, solids, hasNewColors };
      const rgba = await session.renderFrame(request);
      hasNewColors = false;
      const raw = { width: sizePixels, height: sizePixels, channels: 4 } as const;
      const pixels = await sharp(rgba, { raw }).removeAlpha().flip().resize(size).raw().toBuffer();
      return { pixels, size };
    };
  };

  return {
    setHighlights: scores => {
      session.setBuffer('colors', computeBodyColors(surface, scores));
      hasNewColors = true;
    },
    createView,
    close: session.close,
  };
}
