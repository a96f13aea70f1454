import { Quaternion, Vector3 } from 'three';
import type { ArmPose, Keyframe } from '../data/keyframes';
import { composeRotations, convertEulerAngles, rotateX, rotateY, rotateZ } from '../math';
import { RIG_SETTINGS } from '../settings';
import type { BoneRotations, SideView } from './pose';
import type { Rig } from './rig';

export type Transform = { position: Vector3; rotation: Quaternion };

function getVertebraRotation(angles: readonly number[], shares: readonly number[]): Quaternion {
  const [flexion, rotation, lateralFlexion] = angles.map((angle, axis) => angle * shares[axis]);
  return composeRotations(rotateX(flexion), rotateZ(lateralFlexion), rotateY(rotation));
}

export function solveTorso({ pelvisRotation, spine, neck }: Keyframe): BoneRotations {
  const { spineShares, neckBones } = RIG_SETTINGS;
  const rotations: BoneRotations = { root: convertEulerAngles(pelvisRotation) };
  for (const [name, shares] of Object.entries(spineShares)) {
    rotations[name] = getVertebraRotation(spine, shares);
  }
  const neckShares = neck.map(() => 1 / neckBones.length);
  for (const name of neckBones) rotations[name] = getVertebraRotation(neck, neckShares);
  return rotations;
}

export function getSpaceTransform(rig: Rig, view: SideView, space: ArmPose['space']): Transform {
  const attachToBone = (name: string, bindPoint: Vector3): Transform => ({
    position: view.transformPoint(name, bindPoint),
    rotation: view.getRotation(name),
  });
  switch (space) {
    case 'world':
      return { position: new Vector3(), rotation: new Quaternion() };
    case 'pelvis':
      return attachToBone('root', rig.pelvisCenter);
    case 'chest':
      return attachToBone('spine01', rig.chestCenter);
    case 'head':
      return { position: view.getJoint('head'), rotation: view.getRotation('head') };
  }
}

export function applyTransform({ position, rotation }: Transform, point: Vector3): Vector3 {
  return point.clone().applyQuaternion(rotation).add(position);
}

export function applyInverseTransform({ position, rotation }: Transform, point: Vector3): Vector3 {
  return point.clone().sub(position).applyQuaternion(rotation.clone().invert());
}
