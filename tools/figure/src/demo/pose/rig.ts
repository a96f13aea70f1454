import { type Quaternion, Vector3 } from 'three';
import type { Bone } from '../../control/skeleton';
import { createLimbFrame, getDirection, toVector, Z_AXIS } from '../math';

/** A limb segment of the left side in the bind pose. `frame` maps -y to `direction`. */
export type RigSegment = { length: number; direction: Vector3; frame: Quaternion };

/** The bind pose, with the measurements that the solver needs. Sided values describe the left. */
export type Rig = {
  bones: readonly Bone[];
  boneIndices: ReadonlyMap<string, number>;
  upperArm: RigSegment;
  forearm: RigSegment;
  thigh: RigSegment;
  shin: RigSegment;
  /** -y points to the middle knuckle, +z along the thumb axis and -x out of the palm. */
  handFrame: Quaternion;
  pelvisCenter: Vector3;
  chestCenter: Vector3;
  /** The joint about which the toes bend, above the ball of the foot. */
  toeJoint: Vector3;
};

type BoneTable = Pick<Rig, 'bones' | 'boneIndices'>;

/** Looks up a central bone by `name`, or a paired bone by `name` and `suffix`. */
export function findBoneIndex(rig: BoneTable, name: string, suffix = '.L'): number {
  const index = rig.boneIndices.get(name) ?? rig.boneIndices.get(name + suffix);
  if (index === undefined) throw new Error(`The skeleton has no bone named "${name}"`);
  return index;
}

export function getBindJoint(rig: BoneTable, name: string): Vector3 {
  return toVector(rig.bones[findBoneIndex(rig, name)].head);
}

function createSegment(start: Vector3, end: Vector3, front: Vector3): RigSegment {
  const direction = getDirection(start, end);
  return { length: start.distanceTo(end), direction, frame: createLimbFrame(direction, front) };
}

export function createRig(bones: readonly Bone[]): Rig {
  const table = { bones, boneIndices: new Map(bones.map((bone, index) => [bone.name, index])) };
  const getJoint = (name: string): Vector3 => getBindJoint(table, name);
  const [shoulder, elbow, wrist] = ['upperarm01', 'lowerarm01', 'wrist'].map(getJoint);
  const [hip, knee, ankle] = ['upperleg01', 'lowerleg01', 'foot'].map(getJoint);
  return {
    ...table,
    // The bind elbow is flexed, so each arm segment takes its front from the other.
    upperArm: createSegment(shoulder, elbow, getDirection(elbow, wrist)),
    forearm: createSegment(elbow, wrist, getDirection(elbow, shoulder)),
    thigh: createSegment(hip, knee, Z_AXIS),
    shin: createSegment(knee, ankle, Z_AXIS),
    handFrame: createLimbFrame(
      getDirection(wrist, getJoint('finger3-1')),
      getDirection(getJoint('finger5-1'), getJoint('finger2-1')),
    ),
    pelvisCenter: new Vector3(0, hip.y, hip.z),
    chestCenter: new Vector3(0, shoulder.y, shoulder.z),
    toeJoint: getJoint('toe3-1').lerp(getJoint('toe1-1'), 0.4),
  };
}
