import { MeshoptSimplifier } from 'meshoptimizer';
import { compactFaces } from '../geometry/faces';
import { gatherItems } from '../geometry/vectors';
import type { BuildParameters } from '../source/figure-definition';
import type { PatchMesh } from './muscle-patches';

/**
 * Keeps a subset of the vertices, unmoved. meshoptimizer treats the duplicated border vertices as
 * seams, so patches stay joined and keep their outlines.
 */
export async function simplifyPatches(
  mesh: PatchMesh,
  parameters: BuildParameters['simplification'],
): Promise<PatchMesh> {
  await MeshoptSimplifier.ready;
  // Shorter skin normals shift triangles from the face, hands and feet to the muscles.
  const scaledNormals = new Float32Array(mesh.normals).map((value, offset) =>
    mesh.muscleIds[Math.floor(offset / 3)] === null ? value * parameters.skinNormalScale : value,
  );
  const [triangles] = MeshoptSimplifier.simplifyWithAttributes(
    mesh.triangles,
    new Float32Array(mesh.positions),
    3,
    scaledNormals,
    3,
    new Array<number>(3).fill(parameters.normalWeight),
    null,
    parameters.halfTriangleCount * 3,
    parameters.targetError,
  );

  const { faces, sourceVertices: keptVertices } = compactFaces(triangles);
  return {
    positions: gatherItems(mesh.positions, keptVertices, 3),
    triangles: faces,
    normals: gatherItems(mesh.normals, keptVertices, 3),
    profiles: gatherItems(mesh.profiles, keptVertices, 1),
    muscleIds: Array.from(keptVertices, vertex => mesh.muscleIds[vertex]),
    sourceVertices: keptVertices.map(vertex => mesh.sourceVertices[vertex]),
    edgePoints: mesh.edgePoints,
  };
}
