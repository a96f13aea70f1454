import type { MuscleId } from '../../../../src/domain/muscle';
import { cutAlongContours, extendAttribute, type EdgePoint } from '../geometry/contour-cutting';
import { compactFaces } from '../geometry/faces';
import type { TriangleMesh } from '../geometry/triangle-mesh';
import { gatherItems, readVector } from '../geometry/vectors';
import type { FigureDefinition } from '../source/figure-definition';
import type { BulgedMesh } from './bulges';

/** The left half as one patch per muscle outline and one for the skin. Patches share no vertices. */
export type PatchMesh = TriangleMesh & {
  normals: Float64Array;
  profiles: Float64Array;
  muscleIds: (MuscleId | null)[];
  /** The index of each vertex in the uncut half mesh; larger indices continue into `edgePoints`. */
  sourceVertices: Uint32Array;
  edgePoints: EdgePoint[];
};

export function cutMusclePatches(
  mesh: BulgedMesh,
  fields: Float32Array[],
  { outlines, build }: FigureDefinition,
): PatchMesh {
  // An outline without a muscle id only bulges.
  const muscles = outlines
    .map(({ muscleId }, index) => ({ muscleId, field: fields[index] }))
    .filter(({ muscleId }) => muscleId !== null);
  const { regions, remainder, edgePoints } = cutAlongContours(
    mesh.triangles,
    muscles.map(muscle => muscle.field),
    {
      level: build.cutting.contourInsetCm,
      edgeFractionRange: build.cutting.edgeFractionRange,
    },
  );

  const triangles: number[] = [];
  const sourceVertices: number[] = [];
  const muscleIds: (MuscleId | null)[] = [];
  const appendPatch = (region: number[], muscleId: MuscleId | null): void => {
    const patch = compactFaces(new Uint32Array(region));
    for (const vertex of patch.faces) triangles.push(sourceVertices.length + vertex);
    for (const sourceVertex of patch.sourceVertices) {
      sourceVertices.push(sourceVertex);
      muscleIds.push(muscleId);
    }
  };
  regions.forEach((region, index) => appendPatch(region, muscles[index].muscleId));
  appendPatch(remainder, null);

  const transferAttribute = (values: Float64Array, itemSize: number): Float64Array =>
    gatherItems(extendAttribute(values, itemSize, edgePoints), sourceVertices, itemSize);
  const normals = transferAttribute(mesh.normals, 3);
  sourceVertices.forEach((_, vertex) =>
    readVector(normals, vertex)
      .normalize()
      .toArray(normals, vertex * 3),
  );

  return {
    positions: transferAttribute(mesh.positions, 3),
    triangles: new Uint32Array(triangles),
    normals,
    profiles: transferAttribute(mesh.profiles, 1),
    muscleIds,
    sourceVertices: new Uint32Array(sourceVertices),
    edgePoints,
  };
}
