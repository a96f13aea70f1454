import { MathUtils, type Quaternion, Vector3 } from 'three';
import type { LegPose } from '../data/keyframes';
import {
  composeRotations,
  DOWN,
  getRelativeRotation,
  invertRotation,
  rotateVector,
  rotateX,
  rotateY,
  rotateZ,
  toVector,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from '../math';
import { RIG_SETTINGS } from '../settings';
import type { BoneRotations, SideView } from './pose';
import { getBindJoint, type Rig } from './rig';
import { applyTransform, getSpaceTransform } from './torso';
import { getUpperFrameFromAngles, solveTwoBoneIk } from './two-bone-ik';

type LegFrames = { thigh: Quaternion; shin: Quaternion; foot: Quaternion; toes: Quaternion };

const TOE_BONES = ['toe1-1', 'toe2-1', 'toe3-1', 'toe4-1', 'toe5-1'];
const MAXIMUM_TOE_EXTENSION = 80;
/** Beyond this pitch range the foot rests on its instep, and the toes are straight. */
const INSTEP_PITCH_RANGE = [105, 135] as const;

/** The toe rotation, relative to the foot, that keeps the toes flat on a surface near the ball. */
function getToeRotation(foot: Quaternion, heightCm: number): Quaternion {
  const [side, up, forward] = [X_AXIS, Y_AXIS, Z_AXIS].map(axis => rotateVector(foot, axis));
  const pitch = MathUtils.radToDeg(Math.atan2(-forward.y, up.y));
  const release = [
    MathUtils.smoothstep(heightCm, 0, RIG_SETTINGS.toeReleaseHeightCm),
    MathUtils.smoothstep(pitch, ...INSTEP_PITCH_RANGE),
    MathUtils.smoothstep(Math.abs(side.y), 0.5, 0.9),
  ];
  const weight = release.reduce((product, value) => product * (1 - value), 1);
  return rotateX(-MathUtils.clamp(pitch, 0, MAXIMUM_TOE_EXTENSION) * weight);
}

/** The sole under the ball of the foot, from the ankle. `toes` is relative to `foot`. */
export function getBallOffset(rig: Rig, foot: Quaternion, toes: Quaternion): Vector3 {
  return new Vector3(0, -rig.toeJoint.y, 0)
    .applyQuaternion(toes)
    .add(rig.toeJoint)
    .sub(getBindJoint(rig, 'foot'))
    .applyQuaternion(foot);
}

function reachTarget(rig: Rig, torso: SideView, leg: LegPose): LegFrames {
  const space = getSpaceTransform(rig, torso, leg.space);
  const ball = applyTransform(space, toVector(leg.target));
  const heading = composeRotations(space.rotation, rotateY(leg.toeOut));
  const foot = composeRotations(heading, rotateX(leg.pitch), rotateZ(leg.roll));
  const toes = getToeRotation(foot, ball.y - leg.surfaceY);
  const hip = torso.getJoint('upperleg01');
  const ankle = ball.sub(getBallOffset(rig, foot, toes));
  const pole = leg.hasPole
    ? rotateVector(space.rotation, toVector(leg.pole))
    : ankle.clone().sub(hip).cross(rotateVector(heading, X_AXIS));
  const { upperFrame, flexionDegrees } = solveTwoBoneIk({
    root: hip,
    target: ankle,
    pole,
    upperLength: rig.thigh.length,
    lowerLength: rig.shin.length,
  });
  const shin = composeRotations(upperFrame, rotateX(flexionDegrees));
  return { thigh: upperFrame, shin, foot, toes };
}

function applyAngles(rig: Rig, torso: SideView, leg: LegPose): LegFrames {
  const thigh = getUpperFrameFromAngles(torso.getRotation('root'), leg.angles);
  const shin = composeRotations(thigh, rotateX(leg.angles[2]));
  const foot = composeRotations(shin, rotateX(leg.pitch), rotateZ(leg.roll));
  const ball = torso
    .getJoint('upperleg01')
    .addScaledVector(rotateVector(thigh, DOWN), rig.thigh.length)
    .addScaledVector(rotateVector(shin, DOWN), rig.shin.length)
    .add(getBallOffset(rig, foot, getToeRotation(foot, 0)));
  return { thigh, shin, foot, toes: getToeRotation(foot, ball.y - leg.surfaceY) };
}

export function solveLeg(rig: Rig, torso: SideView, leg: LegPose): BoneRotations {
  const frames = (leg.mode === 'target' ? reachTarget : applyAngles)(rig, torso, leg);
  const thigh = composeRotations(frames.thigh, invertRotation(rig.thigh.frame));
  const shin = composeRotations(frames.shin, invertRotation(rig.shin.frame));
  return {
    upperleg01: getRelativeRotation(torso.getRotation('root'), thigh),
    lowerleg01: getRelativeRotation(thigh, shin),
    foot: getRelativeRotation(shin, frames.foot),
    ...Object.fromEntries(TOE_BONES.map(name => [name, frames.toes])),
  };
}
