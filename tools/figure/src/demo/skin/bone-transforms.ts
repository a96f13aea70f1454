import { Matrix4, Quaternion, type Vector3 } from 'three';
import {
  getRelativeRotation,
  getTwistDegrees,
  mirrorVector,
  rotateAbout,
  rotateVector,
  toVector,
} from '../math';
import { SIDES } from '../data/anchor-names';
import { type Pose, SIDE_SUFFIXES } from '../pose/pose';
import { findBoneIndex, type Rig } from '../pose/rig';
import type { Transform } from '../pose/torso';
import { RIG_SETTINGS } from '../settings';

/** Per bone: a dual quaternion (8 numbers) and a column-major 4 × 4 matrix, bind to posed. */
export type BoneTransforms = { dualQuaternions: Float64Array; matrices: Float64Array };

type TwistSegment = {
  segment: 'upperArm' | 'forearm' | 'thigh';
  bones: [string, string];
  /** The bones whose relative rotation contains the twist. */
  joint: [string, string];
};

const TWIST_SEGMENTS: TwistSegment[] = [
  { segment: 'upperArm', bones: ['upperarm01', 'upperarm02'], joint: ['shoulder01', 'upperarm01'] },
  { segment: 'forearm', bones: ['lowerarm01', 'lowerarm02'], joint: ['lowerarm01', 'wrist'] },
  { segment: 'thigh', bones: ['upperleg01', 'upperleg02'], joint: ['root', 'upperleg01'] },
];

function createTransform(rotation: Quaternion, bindJoint: Vector3, joint: Vector3): Transform {
  return { rotation, position: joint.clone().sub(rotateVector(rotation, bindJoint)) };
}

/** The solver rotates whole segments; spreading their twist over two bones prevents pinching. */
function distributeTwist(rig: Rig, pose: Pose, transforms: Transform[]): void {
  for (const side of SIDES) {
    const getIndex = (name: string): number => findBoneIndex(rig, name, SIDE_SUFFIXES[side]);
    for (const { segment, bones, joint } of TWIST_SEGMENTS) {
      const axis = side === 'left' ? rig[segment].direction : mirrorVector(rig[segment].direction);
      const [parent, child] = joint.map(name => pose.rotations[getIndex(name)]);
      const twist = getTwistDegrees(getRelativeRotation(parent, child), axis);
      const includedShare = joint[1] === bones[0] ? 1 : 0;
      const start = getIndex(bones[0]);
      RIG_SETTINGS.twistShares[segment].forEach((share, index) => {
        transforms[getIndex(bones[index])] = createTransform(
          pose.rotations[start]
            .clone()
            .multiply(rotateAbout(axis, twist * (share - includedShare))),
          toVector(rig.bones[start].head),
          pose.joints[start],
        );
      });
    }
  }
}

export function computeBoneTransforms(rig: Rig, pose: Pose): BoneTransforms {
  const transforms = rig.bones.map((bone, index) =>
    createTransform(pose.rotations[index], toVector(bone.head), pose.joints[index]),
  );
  distributeTwist(rig, pose, transforms);

  const dualQuaternions = new Float64Array(transforms.length * 8);
  const matrices = new Float64Array(transforms.length * 16);
  transforms.forEach(({ rotation, position }, index) => {
    const dual = new Quaternion(position.x / 2, position.y / 2, position.z / 2, 0).multiply(
      rotation,
    );
    dualQuaternions.set([...rotation.toArray(), ...dual.toArray()], index * 8);
    const matrix = new Matrix4().makeRotationFromQuaternion(rotation).setPosition(position);
    matrices.set(matrix.elements, index * 16);
  });
  return { dualQuaternions, matrices };
}
