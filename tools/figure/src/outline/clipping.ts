import { floodFill } from '../geometry/adjacency';
import { isOnMidline, type HalfMesh } from '../geometry/half-mesh';
import { smoothAttribute } from '../geometry/smoothing';
import type { BuildParameters } from '../source/figure-definition';

/** The quadratic smooth minimum, which equals the minimum once the values are `radius` apart. */
export function computeSmoothMinimum(first: number, second: number, radius: number): number {
  const overlap = Math.max(radius - Math.abs(first - second), 0) / radius;
  return Math.min(first, second) - (overlap * overlap * radius) / 4;
}

/** Moves every inside vertex that is not connected to the innermost one to the outside. */
function removeIslands(mesh: HalfMesh, distances: Float32Array): Float32Array {
  const innermost = distances.indexOf(
    distances.reduce((maximum, value) => Math.max(maximum, value)),
  );
  const result = distances.map(distance => -Math.abs(distance));
  for (const vertex of floodFill(mesh.adjacency, [innermost], vertex => distances[vertex] > 0)) {
    result[vertex] = distances[vertex];
  }
  return result;
}

/** Clips each signed distance field against the earlier ones and the midline, and rounds its corners. */
export function clipOutlines(
  mesh: HalfMesh,
  fields: Float32Array[],
  parameters: BuildParameters['clipping'],
): Float32Array[] {
  const radius = parameters.smoothMinimumRadiusCm;
  // Positive where no earlier outline lies.
  const clearances = new Float32Array(mesh.positions.length / 3).fill(Infinity);

  return fields.map(field => {
    const rounded = field.map((distance, vertex) => {
      const midlineDistance = mesh.positions[vertex * 3] - parameters.midlineInsetCm;
      return Math.min(computeSmoothMinimum(distance, clearances[vertex], radius), midlineDistance);
    });
    // Midline vertices have neighbours on one side only, which would pull them inside.
    smoothAttribute(rounded, mesh.adjacency, {
      passCount: parameters.diffusionPassCount,
      getFactor: vertex =>
        Math.abs(rounded[vertex]) < parameters.diffusionBandCm && !isOnMidline(mesh, vertex)
          ? parameters.diffusionFactor
          : 0,
    });
    const clipped = removeIslands(
      mesh,
      rounded.map((distance, vertex) => Math.min(distance, clearances[vertex])),
    );
    clipped.forEach((distance, vertex) => {
      clearances[vertex] = Math.min(clearances[vertex], -distance);
    });
    return clipped;
  });
}
