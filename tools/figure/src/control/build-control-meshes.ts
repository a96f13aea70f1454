import { Box3, Matrix4, Vector3 } from 'three';
import { buildAdjacency } from '../geometry/adjacency';
import { compactFaces } from '../geometry/faces';
import { smoothAttribute } from '../geometry/smoothing';
import { findMirrorVertices, mirrorLeftToRight } from '../geometry/symmetry';
import { computeCentroid, gatherItems, readVector } from '../geometry/vectors';
import { INFLUENCES_PER_VERTEX, loadBaseMesh, type BaseMesh } from '../source/base-mesh';
import { loadFigureDefinition, type FigureDefinition } from '../source/figure-definition';
import { applyMorphTargets, createMorphTargetReader } from '../source/morph-targets';
import type { ControlMesh } from './control-mesh';
import { applyRestPose } from './rest-pose';
import { computeSmoothingMask } from './smoothing-mask';

/** The same vertices, faces and weights in two poses. */
export type ControlMeshes = {
  /** MakeHuman's A-pose, for which the skin weights were painted. */
  bind: ControlMesh;
  /** The pose of the body model, on which the muscle outlines are defined. */
  rest: ControlMesh;
};

/** Keeps the body and the eyes, and replaces the helper vertices with joint positions. */
function extractControlMesh(base: BaseMesh, positions: Float64Array): ControlMesh {
  const { faces, sourceVertices } = compactFaces(
    Uint32Array.from([...base.bodyQuads, ...base.eyeQuads]),
  );
  const mirrorVertices = findMirrorVertices(gatherItems(base.positions, sourceVertices, 3));
  if (mirrorVertices.includes(-1)) {
    throw new Error(`Control vertex ${mirrorVertices.indexOf(-1)} has no mirror vertex.`);
  }
  return {
    positions: gatherItems(positions, sourceVertices, 3),
    quads: faces,
    mirrorVertices,
    bones: base.bones.map(({ name, parentIndex, headVertices, tailVertices }) => ({
      name,
      parentIndex,
      head: computeCentroid(positions, headVertices).toArray(),
      tail: computeCentroid(positions, tailVertices).toArray(),
    })),
    skinIndices: Uint16Array.from(
      gatherItems(base.skinIndices, sourceVertices, INFLUENCES_PER_VERTEX),
    ),
    skinWeights: gatherItems(base.skinWeights, sourceVertices, INFLUENCES_PER_VERTEX),
  };
}

/** The transform that puts the soles at y = 0 and the top of the head at `heightCm`. */
function computeHeightTransform(positions: Float64Array, heightCm: number): Matrix4 {
  const { min, max } = new Box3().setFromArray(positions);
  const scale = heightCm / (max.y - min.y);
  return new Matrix4().makeScale(scale, scale, scale).setPosition(0, -min.y * scale, 0);
}

function transformMesh({ positions, bones }: ControlMesh, transform: Matrix4): void {
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    readVector(positions, vertex)
      .applyMatrix4(transform)
      .toArray(positions, vertex * 3);
  }
  for (const bone of bones) {
    bone.head = new Vector3(...bone.head).applyMatrix4(transform).toArray();
    bone.tail = new Vector3(...bone.tail).applyMatrix4(transform).toArray();
  }
}

export function buildControlMeshes(
  definition: FigureDefinition = loadFigureDefinition(),
): ControlMeshes {
  const base = loadBaseMesh(definition.source);
  const readTarget = createMorphTargetReader(definition.source);
  const morphedPositions = applyMorphTargets(base.positions, definition.morphWeights, readTarget);
  mirrorLeftToRight(morphedPositions, base.positions, findMirrorVertices(base.positions));

  const bind = extractControlMesh(base, morphedPositions);
  const rest = structuredClone(bind);
  const unposedPositions = bind.positions.slice();
  applyRestPose(rest, definition.restPoseSteps);

  // The rest pose determines the scale and the masks of both meshes, so that they differ in pose only.
  const meshes = [bind, rest];
  const transform = computeHeightTransform(rest.positions, definition.heightCm);
  for (const mesh of meshes) transformMesh(mesh, transform);

  const adjacency = buildAdjacency(rest.quads, 4, rest.positions.length / 3);
  const { bodyVertexCount } = definition.source;
  for (const step of definition.smoothingSteps) {
    const mask = computeSmoothingMask(step, {
      positions: rest.positions,
      bodyVertexCount,
      readTarget,
    });
    for (const { positions } of meshes) {
      smoothAttribute(positions, adjacency, {
        passCount: step.iterationCount,
        getFactor: vertex => step.factor * mask[vertex],
      });
    }
  }

  for (const mesh of meshes)
    mirrorLeftToRight(mesh.positions, unposedPositions, mesh.mirrorVertices);
  return { bind, rest };
}
