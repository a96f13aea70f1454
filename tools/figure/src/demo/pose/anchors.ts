import { Matrix4, Quaternion, Vector3 } from 'three';
import {
  type AnchorName,
  type Side,
  SIDED_JOINTS,
  type SidedJoint,
  SIDES,
} from '../data/anchor-names';
import type { ArmPose } from '../data/keyframes';
import { getRelativeRotation, rotateVector, Y_AXIS, Z_AXIS } from '../math';
import { getHandPointOffset } from './hand';
import { getBallOffset } from './leg';
import { createSideView, type Pose, type SideView } from './pose';
import type { Rig } from './rig';
import { getSpaceTransform, type Transform } from './torso';

/** Local to world. A right-side matrix includes a reflection, so both sides share coordinates. */
export type Anchors = Record<AnchorName, Matrix4>;

export const MIRROR_MATRIX: Readonly<Matrix4> = new Matrix4().makeScale(-1, 1, 1);

/** From the hand anchor (x thumb axis, y towards the wrist, z palm normal) to the hand frame. */
const HAND_ANCHOR_AXES = new Quaternion().setFromRotationMatrix(
  new Matrix4().makeBasis(Z_AXIS, Y_AXIS, new Vector3(-1, 0, 0)),
);

export function convertToMatrix({ position, rotation }: Transform): Matrix4 {
  return new Matrix4().makeRotationFromQuaternion(rotation).setPosition(position);
}

export function getOrigin(matrix: Matrix4): Vector3 {
  return new Vector3().setFromMatrixPosition(matrix);
}

export function getAxis(matrix: Matrix4, axisIndex: number): Vector3 {
  return new Vector3().setFromMatrixColumn(matrix, axisIndex);
}

function getSidedTransforms(
  rig: Rig,
  view: SideView,
  handShape: ArmPose['handShape'],
): Record<SidedJoint, Transform> {
  const hand = view.getRotation('wrist').multiply(rig.handFrame);
  const shin = view.getRotation('lowerleg01').multiply(rig.shin.frame);
  const foot = view.getRotation('foot');
  const toes = getRelativeRotation(foot, view.getRotation('toe1-1'));
  return {
    Hand: {
      position: view.getJoint('wrist').add(rotateVector(hand, getHandPointOffset(handShape))),
      rotation: hand.multiply(HAND_ANCHOR_AXES),
    },
    Elbow: {
      position: view.getJoint('lowerarm01'),
      rotation: view.getRotation('lowerarm01').multiply(rig.forearm.frame),
    },
    Shoulder: {
      position: view.getJoint('upperarm01'),
      rotation: view.getRotation('upperarm01').multiply(rig.upperArm.frame),
    },
    Knee: {
      position: view.getJoint('lowerleg01'),
      rotation: view.getRotation('upperleg01').multiply(rig.thigh.frame),
    },
    Ankle: { position: view.getJoint('foot'), rotation: shin },
    Foot: { position: view.getJoint('foot').add(getBallOffset(rig, foot, toes)), rotation: foot },
  };
}

function getMidpoint(left: Matrix4, right: Matrix4): Vector3 {
  return getOrigin(left).lerp(getOrigin(right), 0.5);
}

/** Returns a frame at `position` with the mean y axis of a pair, and x along `xDirection`. */
function averageAxes(pair: Matrix4[], xDirection: Vector3, position: Vector3): Matrix4 {
  const x = xDirection.clone().normalize();
  const y = getAxis(pair[0], 1).add(getAxis(pair[1], 1)).projectOnPlane(x).normalize();
  return new Matrix4().makeBasis(x, y, x.clone().cross(y)).setPosition(position);
}

export function computeAnchors(
  rig: Rig,
  pose: Pose,
  handShapes: Record<Side, ArmPose['handShape']>,
): Anchors {
  const sided = {} as Record<`${Side}${SidedJoint}`, Matrix4>;
  for (const side of SIDES) {
    const transforms = getSidedTransforms(rig, createSideView(rig, pose, side), handShapes[side]);
    for (const joint of SIDED_JOINTS) {
      const matrix = convertToMatrix(transforms[joint]);
      sided[`${side}${joint}`] = side === 'left' ? matrix : matrix.premultiply(MIRROR_MATRIX);
    }
  }
  const view = createSideView(rig, pose, 'left');
  const [pelvis, chest, head] = (['pelvis', 'chest', 'head'] as const).map(space =>
    convertToMatrix(getSpaceTransform(rig, view, space)),
  );
  const getCenter = (joint: SidedJoint): Vector3 =>
    getMidpoint(sided[`left${joint}`], sided[`right${joint}`]);
  return {
    ...sided,
    world: new Matrix4(),
    pelvis,
    chest,
    head,
    hands: new Matrix4().setPosition(getCenter('Hand')),
    elbows: new Matrix4().setPosition(getCenter('Elbow')),
    knees: new Matrix4().setPosition(getCenter('Knee')),
    feet: new Matrix4().setPosition(getCenter('Foot')),
    forearms: averageAxes(
      [sided.leftElbow, sided.rightElbow],
      getAxis(chest, 0),
      getCenter('Hand'),
    ),
    ankles: averageAxes(
      [sided.leftAnkle, sided.rightAnkle],
      getAxis(pelvis, 0),
      getCenter('Ankle'),
    ),
  };
}
