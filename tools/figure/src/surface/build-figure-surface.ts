import { buildControlMeshes } from '../control/build-control-meshes';
import { subdivideMesh, type QuadMesh, type SubdivisionLevel } from '../geometry/catmull-clark';
import { triangulateQuads } from '../geometry/faces';
import {
  appendMirroredHalf,
  appendMirroredVectors,
  extractLeftHalf,
  type HalfMesh,
} from '../geometry/half-mesh';
import { multiplyAttribute } from '../geometry/sparse-matrix';
import { buildBvh } from '../geometry/triangle-mesh';
import { clipOutlines } from '../outline/clipping';
import { traceOutline } from '../outline/outline-tracing';
import { computeSignedDistances } from '../outline/signed-distance';
import type { BuildParameters, FigureDefinition } from '../source/figure-definition';
import { bakeAmbientOcclusion } from './ambient-occlusion';
import { raiseBulges } from './bulges';
import type { FigureSurface } from './figure-surface';
import { cutMusclePatches, type PatchMesh } from './muscle-patches';
import { simplifyPatches } from './simplification';
import { computeStencils } from './stencils';

/** Element 0 is subdivision level 1. */
function buildSubdivisionLevels(controlMesh: QuadMesh, levelCount: number): SubdivisionLevel[] {
  const levels: SubdivisionLevel[] = [];
  while (levels.length < levelCount) levels.push(subdivideMesh(levels.at(-1) ?? controlMesh));
  return levels;
}

/** One signed distance field over `half` per outline; no two are positive at the same vertex. */
function computeOutlineFields(
  half: HalfMesh,
  raycastMesh: QuadMesh,
  definition: FigureDefinition,
): Float32Array[] {
  const surface = buildBvh({
    positions: raycastMesh.positions,
    triangles: triangulateQuads(raycastMesh.quads),
  });
  const fields = definition.outlines.map(outline =>
    computeSignedDistances(
      half,
      traceOutline(outline, surface, definition),
      definition.build.signedDistance,
    ),
  );
  return clipOutlines(half, fields, definition.build.clipping);
}

function computeEdgeShading(
  { profiles, muscleIds }: PatchMesh,
  { strength, exponent }: BuildParameters['edgeShading'],
): Float32Array {
  return Float32Array.from(profiles, (profile, vertex) =>
    muscleIds[vertex] === null ? 1 : 1 - strength * (1 - profile) ** exponent,
  );
}

export async function buildFigureSurface(definition: FigureDefinition): Promise<FigureSurface> {
  const { build } = definition;
  const { raycastLevel, surfaceLevel } = build.subdivision;
  const restControlMesh = buildControlMeshes(definition).rest;
  const levels = buildSubdivisionLevels(restControlMesh, surfaceLevel);
  const half = extractLeftHalf(levels[surfaceLevel - 1]);

  const fields = computeOutlineFields(half, levels[raycastLevel - 1], definition);
  const densePatches = cutMusclePatches(raiseBulges(half, fields, definition), fields, definition);
  const patches = await simplifyPatches(densePatches, build.simplification);

  const whole = appendMirroredHalf(patches);
  const edgeShading = computeEdgeShading(patches, build.edgeShading);
  const occlusion = bakeAmbientOcclusion(patches, buildBvh(whole), build.ambientOcclusion);
  const stencils = computeStencils(patches, {
    levels,
    half,
    mirrorVertices: restControlMesh.mirrorVertices,
  });
  const stencilPositions = multiplyAttribute(stencils, restControlMesh.positions, 3);

  return {
    positions: new Float32Array(whole.positions),
    normals: new Float32Array(appendMirroredVectors(patches.normals)),
    triangles: whole.triangles,
    muscleIds: [...patches.muscleIds, ...patches.muscleIds],
    edgeShading: Float32Array.from([...edgeShading, ...edgeShading]),
    occlusion: Float32Array.from([...occlusion, ...occlusion]),
    stencils,
    residuals: Float32Array.from(
      whole.positions,
      (value, offset) => value - stencilPositions[offset],
    ),
    restControlMesh,
  };
}
