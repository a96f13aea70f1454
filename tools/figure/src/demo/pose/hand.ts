import { MathUtils, Quaternion, Vector3 } from 'three';
import type { ArmPose } from '../data/keyframes';
import {
  composeRotations,
  createLimbFrame,
  DOWN,
  getDirection,
  getRelativeRotation,
  rotateVector,
  rotateX,
  rotateY,
  rotateZ,
  toVector,
} from '../math';
import { RIG_SETTINGS } from '../settings';
import type { BoneRotations } from './pose';
import { findBoneIndex, type Rig } from './rig';

type HandShapeName = ArmPose['handShape'];
type HandShape = { fingerAngles: number[]; fingerScales?: number[]; thumbDirections?: number[][] };

/** Converts `[wrist to middle knuckle, palm normal, thumb axis]` to the hand frame. */
function convertHandVector([along, palm, thumb]: readonly number[]): Vector3 {
  return new Vector3(-palm, -along, thumb);
}

/** The point that a `target` positions, from the wrist, in the hand frame. */
export function getHandPointOffset(handShape: HandShapeName): Vector3 {
  const { palmCenterCm, gripCenterCm } = RIG_SETTINGS;
  return convertHandVector(handShape === 'flat' ? palmCenterCm : gripCenterCm);
}

export function getHandFrame(
  arm: ArmPose,
  forearmFrame: Quaternion,
  space: Quaternion,
): Quaternion {
  if (arm.handShape === 'flat') {
    const fingers = toVector(arm.fingers);
    const thumbAxis = fingers.clone().cross(toVector(arm.palm)).negate();
    return composeRotations(space, createLimbFrame(fingers, thumbAxis));
  }
  const extension = arm.handShape === 'closed' ? RIG_SETTINGS.gripWristExtension : 0;
  const flexion = rotateZ(extension - arm.wristFlexion);
  if (arm.orientation === 'pronation') {
    const deviation = rotateX(-arm.wristDeviation);
    return composeRotations(forearmFrame, rotateY(-arm.pronation), deviation, flexion);
  }
  const thumbAxis = rotateVector(space, toVector(arm.thumbAxis)).normalize();
  const direction = rotateVector(forearmFrame, DOWN).projectOnPlane(thumbAxis);
  return createLimbFrame(direction, thumbAxis).multiply(flexion);
}

/** Aims the three phalanges of finger `fingerNumber` (1 is the thumb) along hand vectors. */
function aimFinger(rig: Rig, fingerNumber: number, handVectors: number[][]): BoneRotations {
  const rotations: BoneRotations = {};
  let parentRotation = new Quaternion();
  handVectors.forEach((handVector, index) => {
    const name = `finger${fingerNumber}-${index + 1}`;
    const { head, tail } = rig.bones[findBoneIndex(rig, name)];
    const current = rotateVector(parentRotation, getDirection(toVector(head), toVector(tail)));
    const expected = rotateVector(rig.handFrame, convertHandVector(handVector)).normalize();
    const rotation = new Quaternion()
      .setFromUnitVectors(current, expected)
      .multiply(parentRotation);
    rotations[name] = getRelativeRotation(parentRotation, rotation);
    parentRotation = rotation;
  });
  return rotations;
}

const RELAXED_THUMB_DIRECTIONS = [
  [0.6, 0.4, 0.7],
  [0.75, 0.35, 0.55],
  [0.85, 0.3, 0.4],
];

export function solveFingers(rig: Rig, handShape: HandShapeName): BoneRotations {
  const shape: HandShape = RIG_SETTINGS.handShapes[handShape];
  const { fingerAngles, fingerScales = [1, 1, 1, 1] } = shape;
  const fingers = fingerScales.map((scale, index) => {
    const angles = fingerAngles.map(angle => MathUtils.degToRad(angle * scale));
    const handVectors = angles.map(angle => [Math.cos(angle), Math.sin(angle), 0]);
    return aimFinger(rig, index + 2, handVectors);
  });
  const thumb = aimFinger(rig, 1, shape.thumbDirections ?? RELAXED_THUMB_DIRECTIONS);
  return fingers.reduce((rotations, finger) => ({ ...rotations, ...finger }), thumb);
}
