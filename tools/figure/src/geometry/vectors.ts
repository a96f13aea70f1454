import { Vector3 } from 'three';

/** Reads element `index` of a flat xyz array. */
export function readVector(
  values: ArrayLike<number>,
  index: number,
  target = new Vector3(),
): Vector3 {
  return target.fromArray(values, index * 3);
}

export function computeCentroid(positions: ArrayLike<number>, vertices: number[]): Vector3 {
  const sum = new Vector3();
  for (const vertex of vertices) sum.add(readVector(positions, vertex));
  return sum.divideScalar(vertices.length);
}

/** Lists the integers in [0, count) that satisfy `predicate`. */
export function selectIndices(count: number, predicate: (index: number) => boolean): number[] {
  const indices: number[] = [];
  for (let index = 0; index < count; index++) {
    if (predicate(index)) indices.push(index);
  }
  return indices;
}

/** Copies the elements at `indices` out of a flat array with `itemSize` numbers per element. */
export function gatherItems(
  values: ArrayLike<number>,
  indices: ArrayLike<number>,
  itemSize: number,
): Float64Array {
  const gathered = new Float64Array(indices.length * itemSize);
  for (let offset = 0; offset < gathered.length; offset++) {
    gathered[offset] =
      values[indices[Math.floor(offset / itemSize)] * itemSize + (offset % itemSize)];
  }
  return gathered;
}
