import { Quaternion, Vector3, type Vector3Tuple } from 'three';
import { readVector } from '../geometry/vectors';
import type { RestPoseStep } from '../source/figure-definition';
import { sumSkinWeights, type ControlMesh } from './control-mesh';
import { collectSubtree, getBoneIndex, type Bone } from './skeleton';

function getJoint(bones: Bone[], name: string): Vector3 {
  return new Vector3(...bones[getBoneIndex(bones, name)].head);
}

function computeLeftRotation(bones: Bone[], step: RestPoseStep): Quaternion {
  const getDirection = (start: string, end: string): Vector3 =>
    getJoint(bones, `${end}.L`)
      .sub(getJoint(bones, `${start}.L`))
      .normalize();
  const rotation = new Quaternion();

  switch (step.operation) {
    case 'rotate':
      return rotation.setFromAxisAngle(new Vector3(...step.axis).normalize(), step.angleRadians);
    case 'twist':
      return rotation.setFromAxisAngle(getDirection(...step.axisJoints), step.angleRadians);
    case 'aim':
      return rotation.setFromUnitVectors(
        getDirection(step.bone, step.endJoint),
        new Vector3(...step.direction).normalize(),
      );
    case 'align':
      rotation.setFromUnitVectors(
        getDirection(step.bone, step.endJoint),
        getDirection(...step.referenceJoints),
      );
      return new Quaternion().slerp(rotation, step.fraction);
  }
}

function rotateSubtree(
  mesh: ControlMesh,
  boneName: string,
  pivot: Vector3,
  rotation: Quaternion,
): void {
  const subtree = collectSubtree(mesh.bones, boneName);
  const rotatePoint = (point: Vector3, weight: number): Vector3Tuple =>
    point.sub(pivot).applyQuaternion(new Quaternion().slerp(rotation, weight)).add(pivot).toArray();

  for (let vertex = 0; vertex < mesh.positions.length / 3; vertex++) {
    const weight = sumSkinWeights(mesh, vertex, subtree);
    if (weight > 0)
      mesh.positions.set(rotatePoint(readVector(mesh.positions, vertex), weight), vertex * 3);
  }
  for (const boneIndex of subtree) {
    const bone = mesh.bones[boneIndex];
    bone.head = rotatePoint(new Vector3(...bone.head), 1);
    bone.tail = rotatePoint(new Vector3(...bone.tail), 1);
  }
}

/** Poses both sides of `mesh` in place. `steps` describe the left side. */
export function applyRestPose(mesh: ControlMesh, steps: RestPoseStep[]): void {
  for (const step of steps) {
    const left = computeLeftRotation(mesh.bones, step);
    const right = new Quaternion(left.x, -left.y, -left.z, left.w);
    const pivotJoint = step.pivotJoint ?? step.bone;
    rotateSubtree(mesh, `${step.bone}.L`, getJoint(mesh.bones, `${pivotJoint}.L`), left);
    rotateSubtree(mesh, `${step.bone}.R`, getJoint(mesh.bones, `${pivotJoint}.R`), right);
  }
}
