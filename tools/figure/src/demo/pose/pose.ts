import { Quaternion, type Vector3 } from 'three';
import type { Side } from '../data/anchor-names';
import { mirrorRotation, mirrorVector, toVector } from '../math';
import { findBoneIndex, getBindJoint, type Rig } from './rig';

/**
 * Rotations from the bind pose relative to the parent bone, by bone name without its side suffix.
 * Both sides use left-side coordinates. An absent bone keeps its bind rotation.
 */
export type BoneRotations = Record<string, Quaternion>;

export type LocalPose = Record<Side | 'torso', BoneRotations> & { pelvis: Vector3 };

/** World rotations from the bind pose and world joint positions, by bone index. */
export type Pose = { rotations: Quaternion[]; joints: Vector3[] };

/** One side of a pose in left-side coordinates: the view of the right side is mirrored. */
export type SideView = {
  getRotation: (boneName: string) => Quaternion;
  getJoint: (boneName: string) => Vector3;
  /** Moves `bindPoint` rigidly with the bone. */
  transformPoint: (boneName: string, bindPoint: Vector3) => Vector3;
};

export const SIDE_SUFFIXES: Record<Side, string> = { left: '.L', right: '.R' };

function listLocalRotations(rig: Rig, localPose: LocalPose): Map<number, Quaternion> {
  const rotations = new Map<number, Quaternion>();
  for (const [name, rotation] of Object.entries({ ...localPose.torso, ...localPose.left })) {
    rotations.set(findBoneIndex(rig, name), rotation);
  }
  for (const [name, rotation] of Object.entries(localPose.right)) {
    rotations.set(findBoneIndex(rig, name, SIDE_SUFFIXES.right), mirrorRotation(rotation));
  }
  return rotations;
}

/** Forward kinematics. */
export function computePose(rig: Rig, localPose: LocalPose): Pose {
  const localRotations = listLocalRotations(rig, localPose);
  const pose: Pose = { rotations: [], joints: [] };
  rig.bones.forEach(({ head, parentIndex }, index) => {
    const localRotation = localRotations.get(index) ?? new Quaternion();
    if (parentIndex < 0) {
      const offset = toVector(head).sub(rig.pelvisCenter).applyQuaternion(localRotation);
      pose.rotations.push(localRotation);
      pose.joints.push(offset.add(localPose.pelvis));
      return;
    }
    const parentRotation = pose.rotations[parentIndex];
    const offset = toVector(head).sub(toVector(rig.bones[parentIndex].head));
    pose.rotations.push(parentRotation.clone().multiply(localRotation));
    pose.joints.push(offset.applyQuaternion(parentRotation).add(pose.joints[parentIndex]));
  });
  return pose;
}

export function createSideView(rig: Rig, pose: Pose, side: Side): SideView {
  const getIndex = (name: string): number => findBoneIndex(rig, name, SIDE_SUFFIXES[side]);
  const getRotation = (name: string): Quaternion => {
    const rotation = pose.rotations[getIndex(name)];
    return side === 'left' ? rotation.clone() : mirrorRotation(rotation);
  };
  const getJoint = (name: string): Vector3 => {
    const joint = pose.joints[getIndex(name)];
    return side === 'left' ? joint.clone() : mirrorVector(joint);
  };
  const transformPoint = (name: string, bindPoint: Vector3): Vector3 =>
    bindPoint
      .clone()
      .sub(getBindJoint(rig, name))
      .applyQuaternion(getRotation(name))
      .add(getJoint(name));
  return { getRotation, getJoint, transformPoint };
}

export function blendRotations(
  start: BoneRotations,
  end: BoneRotations,
  fraction: number,
): BoneRotations {
  return Object.fromEntries(
    Object.keys(start).map(name => [name, start[name].clone().slerp(end[name], fraction)]),
  );
}
