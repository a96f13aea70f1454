import type { Vector3 } from 'three';
import { mirrorVector, toVector } from '../math';
import { getOrigin } from './anchors';
import { createSideView } from './pose';
import type { Rig } from './rig';
import { getLimbSide, type LimbName, type SolvedPose } from './solve-pose';
import { applyInverseTransform, getSpaceTransform } from './torso';

/** `reached` is in the coordinates of the limb's `target`; `errorCm` is its distance from it. */
export type Reach = { reached: Vector3; errorCm: number };

export function measureReach(rig: Rig, solved: SolvedPose, name: LimbName): Reach {
  const side = getLimbSide(name);
  const limb = solved.keyframe[name];
  const point = getOrigin(solved.anchors[`${side}${name.endsWith('Arm') ? 'Hand' : 'Foot'}`]);
  const space = getSpaceTransform(rig, createSideView(rig, solved.pose, side), limb.space);
  const reached = applyInverseTransform(space, side === 'left' ? point : mirrorVector(point));
  return { reached, errorCm: reached.distanceTo(toVector(limb.target)) };
}
