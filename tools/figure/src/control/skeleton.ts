import type { Vector3Tuple } from 'three';

export type Bone = {
  /** The MakeHuman name, with the suffix `.L` or `.R` on paired bones. */
  name: string;
  /** -1 for the root. A parent precedes its children. */
  parentIndex: number;
  head: Vector3Tuple;
  tail: Vector3Tuple;
};

export function getBoneIndex(bones: readonly Bone[], name: string): number {
  const index = bones.findIndex(bone => bone.name === name);
  if (index < 0) throw new Error(`The skeleton has no bone named "${name}".`);
  return index;
}

/** The indices of the bone `name` and of all its descendants. */
export function collectSubtree(bones: readonly Bone[], name: string): Set<number> {
  const subtree = new Set([getBoneIndex(bones, name)]);
  bones.forEach((bone, index) => {
    if (subtree.has(bone.parentIndex)) subtree.add(index);
  });
  return subtree;
}
