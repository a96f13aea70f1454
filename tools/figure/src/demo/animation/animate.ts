import { MathUtils } from 'three';
import type { Demo } from '../data/resolve-demo';
import { getOrigin } from '../pose/anchors';
import type { Pose } from '../pose/pose';
import type { Rig } from '../pose/rig';
import { type SolvedPose, solveKeyframe, solvePose } from '../pose/solve-pose';
import { buildSolids } from '../props/build-solids';
import type { Solid } from '../props/solid';
import { CHECK_RANGES } from '../settings';
import { computeBoneTransforms } from '../skin/bone-transforms';
import { deformControlMesh } from '../skin/deform';
import type { SkinModel } from '../skin/skin-model';
import {
  getKeyframePosition,
  isCyclic,
  listFrameCounts,
  listFrameProgress,
  listSegments,
} from './timeline';

export type Figure = { rig: Rig; skin: SkinModel };

export type Frame = SolvedPose & {
  /** 1.5 is midway from keyframe 1 to keyframe 2. */
  position: number;
  /** xyz per control vertex. */
  vertices: Float64Array;
  solids: Solid[];
  /** How far the camera has followed a travelling figure along +z. */
  cameraTravelCm: number;
};

export type Animation = {
  demo: Demo;
  /** The unique frames of the loop. */
  frames: Frame[];
  keyframes: Frame[];
};

export type BoneRotation = { boneName: string; degrees: number };

/** Returns the largest world rotation between two poses, ignoring fingers and toes. */
export function findLargestRotation(rig: Rig, first: Pose, second: Pose): BoneRotation {
  let largest = { boneName: 'root', degrees: 0 };
  rig.bones.forEach(({ name }, index) => {
    const degrees = MathUtils.radToDeg(first.rotations[index].angleTo(second.rotations[index]));
    if (degrees > largest.degrees + 1e-3 && !/^(finger|toe)/.test(name)) {
      largest = { boneName: name, degrees };
    }
  });
  return largest;
}

/** Lists each item with its predecessor; in a cyclic demo the last item precedes the first. */
export function listConsecutivePairs<Item>(demo: Demo, items: Item[]): [Item, Item][] {
  const sequence = isCyclic(demo) ? [...items, items[0]] : items;
  return sequence.slice(1).map((item, index) => [sequence[index], item]);
}

type TimedPose = SolvedPose & { position: number };

/** Uses the fewest frames that satisfy the rotation check, or the most if no count does. */
function solveLoop(rig: Rig, demo: Demo, solveAt: (position: number) => TimedPose): TimedPose[] {
  const segments = listSegments(demo);
  const range =
    demo.checkExceptions?.boneRotationPerFrame?.range ?? CHECK_RANGES.boneRotationPerFrame;
  let poses: TimedPose[] = [];
  for (const frameCount of listFrameCounts(demo)) {
    poses = listFrameProgress(demo, frameCount).map(progress =>
      solveAt(getKeyframePosition(segments, progress)),
    );
    const isSmooth = listConsecutivePairs(demo, poses).every(
      ([first, second]) =>
        findLargestRotation(rig, first.pose, second.pose).degrees <= (range[1] ?? Infinity),
    );
    if (isSmooth) break;
  }
  return poses;
}

export function animateDemo({ rig, skin }: Figure, demo: Demo): Animation {
  const segments = listSegments(demo);
  const restPose = solveKeyframe(rig, demo.keyframes[demo.weightStack?.restKeyframe ?? 0]);
  const solveAt = (position: number): TimedPose => ({
    ...solvePose(rig, segments, position),
    position,
  });
  const createFrame = (solved: TimedPose): Frame => ({
    ...solved,
    vertices: deformControlMesh(skin, computeBoneTransforms(rig, solved.pose)),
    solids: buildSolids(demo, solved, restPose.anchors),
    cameraTravelCm: demo.travelCm === 0 ? 0 : getOrigin(solved.anchors.pelvis).z,
  });
  const frames = solveLoop(rig, demo, solveAt).map(createFrame);
  const keyframes = demo.keyframes.map(
    (_, index) =>
      frames.find(frame => Math.abs(frame.position - index) < 1e-6) ?? createFrame(solveAt(index)),
  );
  return { demo, frames, keyframes };
}
