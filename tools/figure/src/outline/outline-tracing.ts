import { CatmullRomCurve3, DoubleSide, type Vector3 } from 'three';
import type { MeshBVH } from 'three-mesh-bvh';
import { selectIndices } from '../geometry/vectors';
import type { FigureDefinition, Outline } from '../source/figure-definition';
import { createOutlineRay } from './outline-rays';

export type OutlinePoint = { position: Vector3; isCorner: boolean };

function sampleSpline(points: OutlinePoint[], isClosed: boolean, spacing: number): OutlinePoint[] {
  const curve = new CatmullRomCurve3(
    points.map(point => point.position),
    isClosed,
    'centripetal',
  );
  // The last sample is the first sample of the next span.
  return curve
    .getSpacedPoints(Math.ceil(curve.getLength() / spacing))
    .slice(0, -1)
    .map((position, index) => ({ position, isCorner: !isClosed && index === 0 }));
}

/** Samples the closed spline through `points`, which is smooth except at their corners. */
export function sampleOutline(points: OutlinePoint[], spacing: number): OutlinePoint[] {
  const corners = selectIndices(points.length, index => points[index].isCorner);
  if (corners.length === 0) return sampleSpline(points, true, spacing);
  return corners.flatMap((start, index) => {
    const end = corners.at(index + 1) ?? corners[0] + points.length;
    return sampleSpline([...points, ...points].slice(start, end + 1), false, spacing);
  });
}

function projectOntoSurface(position: Vector3, surface: MeshBVH): Vector3 {
  const hit = surface.closestPointToPoint(position);
  if (!hit) throw new Error('Cannot project onto a surface that has no triangles.');
  return hit.point;
}

/** Converts `outline` to a closed polyline on `surface`. */
export function traceOutline(
  outline: Outline,
  surface: MeshBVH,
  definition: FigureDefinition,
): Vector3[] {
  const { sampleSpacingCm, smoothingPassCount, smoothingKernel } = definition.build.outlineTracing;
  const points = outline.points.map(([rayName, first, second, marker]) => {
    const hit = surface.raycastFirst(
      createOutlineRay(definition.rays[rayName], first, second),
      DoubleSide,
    );
    if (!hit) {
      throw new Error(
        `Ray [${rayName}, ${first}, ${second}] of outline "${outline.name}" misses the surface.`,
      );
    }
    return { position: hit.point, isCorner: marker === 'corner' };
  });

  const samples = sampleOutline(points, sampleSpacingCm);
  const [previousWeight, ownWeight, nextWeight] = smoothingKernel;
  let positions = samples.map(sample => projectOntoSurface(sample.position, surface));
  for (let pass = 0; pass < smoothingPassCount; pass++) {
    positions = positions.map((position, index, all) => {
      if (samples[index].isCorner) return position;
      const smoothed = position
        .clone()
        .multiplyScalar(ownWeight)
        .addScaledVector(all[(index + all.length - 1) % all.length], previousWeight)
        .addScaledVector(all[(index + 1) % all.length], nextWeight)
        .divideScalar(previousWeight + ownWeight + nextWeight);
      return projectOntoSurface(smoothed, surface);
    });
  }
  return positions;
}
