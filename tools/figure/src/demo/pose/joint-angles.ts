import { MathUtils } from 'three';
import {
  DOWN,
  getAngleDegrees,
  getRelativeRotation,
  getTwistDegrees,
  rotateVector,
  X_AXIS,
  Z_AXIS,
} from '../math';
import type { SideView } from './pose';
import type { Rig } from './rig';

export type JointAngles = {
  elbowFlexion: number;
  pronation: number;
  wristBend: number;
  /** Positive is internal rotation from the bind pose. */
  upperArmTwist: number;
  hipFlexion: number;
  kneeFlexion: number;
  ankleDorsiflexion: number;
};

export function measureJointAngles(rig: Rig, view: SideView): JointAngles {
  const upperArm = view.getRotation('upperarm01').multiply(rig.upperArm.frame);
  const forearm = view.getRotation('lowerarm01').multiply(rig.forearm.frame);
  const hand = getRelativeRotation(forearm, view.getRotation('wrist').multiply(rig.handFrame));
  const shoulder = getRelativeRotation(
    view.getRotation('shoulder01'),
    view.getRotation('upperarm01'),
  );
  const thigh = view.getRotation('upperleg01').multiply(rig.thigh.frame);
  const shin = view.getRotation('lowerleg01').multiply(rig.shin.frame);
  const thighDirection = rotateVector(getRelativeRotation(view.getRotation('root'), thigh), DOWN);
  const sagittalShare = thighDirection.z / (Math.hypot(thighDirection.x, thighDirection.z) || 1);
  const footDirection = rotateVector(getRelativeRotation(shin, view.getRotation('foot')), Z_AXIS);
  return {
    elbowFlexion: -getTwistDegrees(getRelativeRotation(upperArm, forearm), X_AXIS),
    pronation: getTwistDegrees(hand, DOWN),
    wristBend: getAngleDegrees(rotateVector(hand, DOWN), DOWN),
    upperArmTwist: getTwistDegrees(shoulder, rig.upperArm.direction),
    hipFlexion: getAngleDegrees(thighDirection, DOWN) * sagittalShare,
    kneeFlexion: getTwistDegrees(getRelativeRotation(thigh, shin), X_AXIS),
    ankleDorsiflexion: MathUtils.radToDeg(Math.asin(MathUtils.clamp(footDirection.y, -1, 1))),
  };
}
