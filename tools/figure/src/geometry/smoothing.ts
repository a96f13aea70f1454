import type { Adjacency } from './adjacency';
import { selectIndices } from './vectors';

export type SmoothingOptions = {
  passCount: number;
  /** The fraction of the way to the neighbour mean that `vertex` moves per pass. */
  getFactor: (vertex: number) => number;
};

/** Uniform Laplacian smoothing, in place, of an attribute with any number of values per vertex. */
export function smoothAttribute(
  values: Float32Array | Float64Array,
  { offsets, neighbors }: Adjacency,
  { passCount, getFactor }: SmoothingOptions,
): void {
  const vertexCount = offsets.length - 1;
  const itemSize = values.length / vertexCount;
  const vertices = selectIndices(
    vertexCount,
    vertex => getFactor(vertex) > 0 && offsets[vertex + 1] > offsets[vertex],
  );
  const factors = vertices.map(getFactor);

  for (let pass = 0; pass < passCount; pass++) {
    const previous = values.slice();
    vertices.forEach((vertex, index) => {
      for (let component = 0; component < itemSize; component++) {
        let sum = 0;
        for (let edge = offsets[vertex]; edge < offsets[vertex + 1]; edge++) {
          sum += previous[neighbors[edge] * itemSize + component];
        }
        const mean = sum / (offsets[vertex + 1] - offsets[vertex]);
        const offset = vertex * itemSize + component;
        values[offset] += factors[index] * (mean - previous[offset]);
      }
    });
  }
}
