import { computeHalfNormals, type HalfMesh } from '../geometry/half-mesh';
import { solvePoisson } from '../geometry/poisson';
import { smoothAttribute } from '../geometry/smoothing';
import type { FigureDefinition, Outline } from '../source/figure-definition';

/** An area outside this range means that the flood fill leaked or that the outline was clipped away. */
const MINIMUM_AREA_CM2 = 5;
const MAXIMUM_AREA_CM2 = 600;

export type BulgedMesh = HalfMesh & {
  /** Per vertex, from 0 on and outside the outlines to 1 at the peak of each bulge. */
  profiles: Float64Array;
};

/** Turns the parabolic Poisson solution, scaled to [0, 1], into a dome with steeper sides. */
function computeProfile(value: number, offset: number): number {
  return (
    (Math.sqrt(Math.max(value, 0) + offset) - Math.sqrt(offset)) /
    (Math.sqrt(1 + offset) - Math.sqrt(offset))
  );
}

function assertPlausibleArea(outline: Outline, areaCm2: number): void {
  if (areaCm2 >= MINIMUM_AREA_CM2 && areaCm2 <= MAXIMUM_AREA_CM2) return;
  throw new Error(
    `Outline "${outline.name}" covers ${areaCm2.toFixed(1)} cm², expected ${MINIMUM_AREA_CM2} to ${MAXIMUM_AREA_CM2}.`,
  );
}

/** Raises a dome inside each outline. `fields` holds their clipped signed distances. */
export function raiseBulges(
  mesh: HalfMesh,
  fields: Float32Array[],
  { outlines, build }: FigureDefinition,
): BulgedMesh {
  const parameters = build.bulge;
  const profiles = new Float64Array(mesh.positions.length / 3);
  const heights = new Float64Array(profiles.length);

  outlines.forEach((outline, outlineIndex) => {
    const { vertices, values, areas } = solvePoisson(mesh, fields[outlineIndex], {
      ...parameters,
      relativeSquaredResidual: parameters.solverRelativeSquaredResidual,
      maximumIterationCount: parameters.solverMaximumIterationCount,
    });
    assertPlausibleArea(
      outline,
      areas.reduce((sum, area) => sum + area, 0),
    );
    const peak = values.reduce((maximum, value) => Math.max(maximum, value));
    vertices.forEach((vertex, index) => {
      profiles[vertex] = computeProfile(values[index] / peak, parameters.profileOffset);
      heights[vertex] = outline.bulgeCm * profiles[vertex];
    });
  });
  smoothAttribute(heights, mesh.adjacency, {
    passCount: parameters.heightSmoothingPassCount,
    getFactor: () => parameters.heightSmoothingFactor,
  });

  const positions = mesh.positions.map(
    (value, offset) => value + mesh.normals[offset] * heights[Math.floor(offset / 3)],
  );
  return { ...mesh, positions, normals: computeHalfNormals({ ...mesh, positions }), profiles };
}
