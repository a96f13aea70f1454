import type { Quaternion, Vector3 } from 'three';
import type { ArmPose } from '../data/keyframes';
import {
  composeRotations,
  DOWN,
  getAngleDegrees,
  getRelativeRotation,
  invertRotation,
  rotateVector,
  rotateX,
  rotateY,
  rotateZ,
  toVector,
} from '../math';
import { RIG_SETTINGS } from '../settings';
import { getHandFrame, getHandPointOffset, solveFingers } from './hand';
import type { BoneRotations, SideView } from './pose';
import { getBindJoint, type Rig } from './rig';
import { applyTransform, getSpaceTransform } from './torso';
import { getUpperFrameFromAngles, solveTwoBoneIk } from './two-bone-ik';

type Girdle = { clavicle: Quaternion; shoulder01: Quaternion };
type ArmFrames = { upperArm: Quaternion; forearm: Quaternion; hand: Quaternion };

const ITERATION_DAMPING = 0.7;

/** Derives the scapulohumeral rhythm from the upper arm's `direction` in chest space. */
function getGirdle(arm: ArmPose, direction: Vector3): Girdle {
  const settings = RIG_SETTINGS.shoulderGirdle;
  const elevation = getAngleDegrees(direction, DOWN);
  const lift = (elevation - settings.neutralElevation) / (180 - settings.neutralElevation);
  const overhead = Math.max(lift, 0);
  const protraction = direction.z * (direction.z > 0 ? settings.protraction : settings.retraction);
  return {
    clavicle: composeRotations(
      rotateY(overhead * settings.overheadRetraction - protraction - arm.protraction),
      rotateZ(settings.clavicleOffset + lift * settings.clavicleElevation + arm.shrug),
    ),
    shoulder01: composeRotations(
      rotateX(-overhead * settings.scapulaPosteriorTilt),
      rotateZ(overhead * settings.scapulaUpwardRotation),
    ),
  };
}

function getShoulderJoint(rig: Rig, torso: SideView, girdle: Girdle): Vector3 {
  const [clavicle, scapula, shoulder] = ['clavicle', 'shoulder01', 'upperarm01'].map(name =>
    getBindJoint(rig, name),
  );
  const bindPoint = shoulder
    .sub(scapula)
    .applyQuaternion(girdle.shoulder01)
    .add(scapula)
    .sub(clavicle)
    .applyQuaternion(girdle.clavicle)
    .add(clavicle);
  return torso.transformPoint('spine01', bindPoint);
}

function completeFrames(
  arm: ArmPose,
  space: Quaternion,
  upperArm: Quaternion,
  elbowFlexion: number,
): ArmFrames {
  const forearm = composeRotations(upperArm, rotateX(-elbowFlexion));
  return { upperArm, forearm, hand: getHandFrame(arm, forearm, space) };
}

function getDirectionInChestSpace(torso: SideView, upperArm: Quaternion): Vector3 {
  return rotateVector(getRelativeRotation(torso.getRotation('spine01'), upperArm), DOWN);
}

/** The girdle and the wrist depend on the solved arm, so the IK iterates to a fixed point. */
function reachTarget(rig: Rig, torso: SideView, arm: ArmPose): ArmFrames & { girdle: Girdle } {
  const space = getSpaceTransform(rig, torso, arm.space);
  const target = applyTransform(space, toVector(arm.target));
  const pole = rotateVector(space.rotation, toVector(arm.pole));
  const handOffset = getHandPointOffset(arm.handShape);
  const direction = rig.upperArm.direction.clone();
  const wrist = target.clone();

  for (let iteration = 1; ; iteration++) {
    const girdle = getGirdle(arm, direction);
    const { upperFrame, flexionDegrees } = solveTwoBoneIk({
      root: getShoulderJoint(rig, torso, girdle),
      target: wrist,
      pole,
      upperLength: rig.upperArm.length,
      lowerLength: rig.forearm.length,
    });
    // The elbow protrudes behind the arm, whereas +z of the solved frame is the protruding side.
    const upperArm = upperFrame.multiply(rotateY(180));
    const frames = completeFrames(arm, space.rotation, upperArm, flexionDegrees);
    if (iteration === RIG_SETTINGS.armIterationCount) return { ...frames, girdle };
    direction.lerp(getDirectionInChestSpace(torso, upperArm), ITERATION_DAMPING).normalize();
    wrist.lerp(target.clone().sub(rotateVector(frames.hand, handOffset)), ITERATION_DAMPING);
  }
}

function applyAngles(rig: Rig, torso: SideView, arm: ArmPose): ArmFrames & { girdle: Girdle } {
  const upperArm = getUpperFrameFromAngles(torso.getRotation('spine01'), arm.angles);
  const { rotation } = getSpaceTransform(rig, torso, arm.space);
  return {
    ...completeFrames(arm, rotation, upperArm, arm.angles[2]),
    girdle: getGirdle(arm, getDirectionInChestSpace(torso, upperArm)),
  };
}

export function solveArm(rig: Rig, torso: SideView, arm: ArmPose): BoneRotations {
  const { girdle, ...frames } = (arm.mode === 'target' ? reachTarget : applyAngles)(
    rig,
    torso,
    arm,
  );
  const scapula = composeRotations(
    torso.getRotation('spine01'),
    girdle.clavicle,
    girdle.shoulder01,
  );
  const upperArm = composeRotations(frames.upperArm, invertRotation(rig.upperArm.frame));
  const forearm = composeRotations(frames.forearm, invertRotation(rig.forearm.frame));
  const hand = composeRotations(frames.hand, invertRotation(rig.handFrame));
  return {
    ...girdle,
    upperarm01: getRelativeRotation(scapula, upperArm),
    lowerarm01: getRelativeRotation(upperArm, forearm),
    wrist: getRelativeRotation(forearm, hand),
    ...solveFingers(rig, arm.handShape),
  };
}
