import type { ControlMeshes } from '../../control/build-control-meshes';
import { type ControlMesh, sumSkinWeights } from '../../control/control-mesh';
import { type Bone, collectSubtree } from '../../control/skeleton';
import { buildAdjacency } from '../../geometry/adjacency';
import type { SparseMatrix } from '../../geometry/sparse-matrix';
import { readVector } from '../../geometry/vectors';
import { createRig, getBindJoint } from '../pose/rig';
import { RIG_SETTINGS } from '../settings';
import { createGradientBasis, type GradientBasis, type Topology } from './gradients';
import { prepareWeights } from './weights';

/** Neighbouring vertices, which contact checks can skip together. */
export type VertexCluster = {
  vertices: number[];
  /** Whether they are on a hand or a distal forearm, which may intersect a held prop. */
  isGripping: boolean;
};

/** Everything about the control mesh that does not depend on the pose. */
export type SkinModel = Topology & {
  bones: Bone[];
  bindPositions: Float64Array;
  weights: SparseMatrix;
  /** Per vertex: 0 on the hands, the head and the feet, 1 elsewhere. */
  smoothingMask: Float64Array;
  smoothedBasis: GradientBasis;
  /** xyz per vertex: the bind position minus its smoothed position. */
  details: Float64Array;
  restBasis: GradientBasis;
  clusters: VertexCluster[];
};

const CLUSTER_SIZE_CM = 10;
const DISTAL_FOREARM_LENGTH_CM = 12;

function collectBones(bones: Bone[], baseNames: string[]): Set<number> {
  const roots = bones.filter(bone => baseNames.includes(bone.name.replace(/\.[LR]$/, '')));
  return new Set(roots.flatMap(bone => [...collectSubtree(bones, bone.name)]));
}

function computeSmoothingMask(mesh: ControlMesh): Float64Array {
  const rigidBones = collectBones(mesh.bones, RIG_SETTINGS.skinning.unsmoothedBones);
  return Float64Array.from({ length: mesh.positions.length / 3 }, (_, vertex) => {
    const share = 1 - sumSkinWeights(mesh, vertex, rigidBones);
    return share < 0.01 ? 0 : share;
  });
}

/**
 * Returns the low-frequency shape of `positions` that delta mush restores details onto. This runs
 * for every frame, so it is unrolled for xyz instead of calling `smoothAttribute`.
 */
export function smoothPositions(
  {
    adjacency: { offsets, neighbors },
    smoothingMask,
  }: Pick<SkinModel, 'adjacency' | 'smoothingMask'>,
  positions: Float64Array,
): Float64Array {
  const { deltaMushIterationCount, deltaMushFactor } = RIG_SETTINGS.skinning;
  let [source, target] = [positions.slice(), positions.slice()];
  for (let pass = 0; pass < deltaMushIterationCount; pass++) {
    for (let vertex = 0; vertex < smoothingMask.length; vertex++) {
      const factor = deltaMushFactor * smoothingMask[vertex];
      if (factor === 0) continue;
      let x = 0;
      let y = 0;
      let z = 0;
      for (let edge = offsets[vertex]; edge < offsets[vertex + 1]; edge++) {
        const neighbor = neighbors[edge] * 3;
        x += source[neighbor];
        y += source[neighbor + 1];
        z += source[neighbor + 2];
      }
      const neighborWeight = factor / (offsets[vertex + 1] - offsets[vertex]);
      const offset = vertex * 3;
      target[offset] = source[offset] * (1 - factor) + x * neighborWeight;
      target[offset + 1] = source[offset + 1] * (1 - factor) + y * neighborWeight;
      target[offset + 2] = source[offset + 2] * (1 - factor) + z * neighborWeight;
    }
    [source, target] = [target, source];
  }
  return source;
}

function createClusters(
  positions: Float64Array,
  isGripping: (vertex: number) => boolean,
): VertexCluster[] {
  const clusters = new Map<string, VertexCluster>();
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const cell = readVector(positions, vertex).divideScalar(CLUSTER_SIZE_CM).floor();
    const key = [...cell, isGripping(vertex)].join();
    const cluster = clusters.get(key) ?? { vertices: [], isGripping: isGripping(vertex) };
    cluster.vertices.push(vertex);
    clusters.set(key, cluster);
  }
  return [...clusters.values()];
}

export function createSkinModel({ bind, rest }: ControlMeshes): SkinModel {
  const rig = createRig(bind.bones);
  const vertexCount = bind.positions.length / 3;
  const topology = { quads: bind.quads, adjacency: buildAdjacency(bind.quads, 4, vertexCount) };
  const smoothingMask = computeSmoothingMask(bind);
  const smoothed = smoothPositions({ ...topology, smoothingMask }, bind.positions);

  const wrist = getBindJoint(rig, 'wrist');
  const forearmBones = collectBones(bind.bones, ['lowerarm01']);
  const isGripping = (vertex: number): boolean => {
    const position = readVector(bind.positions, vertex);
    const distalOffset = position.setX(Math.abs(position.x)).sub(wrist).dot(rig.forearm.direction);
    return (
      sumSkinWeights(bind, vertex, forearmBones) > 0.5 && distalOffset > -DISTAL_FOREARM_LENGTH_CM
    );
  };
  return {
    ...topology,
    bones: bind.bones,
    bindPositions: bind.positions,
    weights: prepareWeights(rig, bind, topology.adjacency, smoothingMask),
    smoothingMask,
    smoothedBasis: createGradientBasis(smoothed, topology),
    details: bind.positions.map((value, index) => value - smoothed[index]),
    restBasis: createGradientBasis(rest.positions, topology),
    clusters: createClusters(bind.positions, isGripping),
  };
}
