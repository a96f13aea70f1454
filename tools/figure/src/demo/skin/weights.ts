import { MathUtils, Ray, type Vector3 } from 'three';
import type { ControlMesh } from '../../control/control-mesh';
import type { Adjacency } from '../../geometry/adjacency';
import {
  addWeight,
  createSparseMatrix,
  type SparseMatrix,
  type SparseRow,
} from '../../geometry/sparse-matrix';
import { readVector } from '../../geometry/vectors';
import { INFLUENCES_PER_VERTEX } from '../../source/base-mesh';
import { SIDE_SUFFIXES } from '../pose/pose';
import { findBoneIndex, getBindJoint, type Rig } from '../pose/rig';
import { RIG_SETTINGS } from '../settings';

const SETTINGS = RIG_SETTINGS.skinning;
const SMOOTHING_FACTOR = 0.5;
const MINIMUM_WEIGHT = 0.003;

function smoothOverRange(value: number, [minimum, maximum]: number[]): number {
  return MathUtils.smoothstep(value, minimum, maximum);
}

function readWeights(mesh: ControlMesh, vertex: number): SparseRow {
  const row: SparseRow = new Map();
  for (let influence = 0; influence < INFLUENCES_PER_VERTEX; influence++) {
    const offset = vertex * INFLUENCES_PER_VERTEX + influence;
    if (mesh.skinWeights[offset] > 0) {
      addWeight(row, mesh.skinIndices[offset], mesh.skinWeights[offset]);
    }
  }
  return row;
}

/** Keeps a raised arm from dragging the side of the ribcage with it. */
function getTorsoShare(rig: Rig, leftPosition: Vector3): number {
  const { maximumX, distanceRangeCm, depthRangeCm, strength } = SETTINGS.torsoWeightFalloff;
  if (leftPosition.x >= maximumX) return 0;
  const humerus = new Ray(getBindJoint(rig, 'upperarm01'), rig.upperArm.direction);
  return (
    strength *
    smoothOverRange(humerus.distanceToPoint(leftPosition), distanceRangeCm) *
    smoothOverRange(humerus.origin.y - leftPosition.y, depthRangeCm)
  );
}

/** Preserves the volume of the buttocks in hip flexion. */
function getGlutealShare({ y, z }: Vector3): number {
  const { heightRangeCm, posteriorRangeCm, strength } = SETTINGS.glutealWeightTransfer;
  return strength * smoothOverRange(y, heightRangeCm) * smoothOverRange(-z, posteriorRangeCm);
}

function correctWeights(rig: Rig, row: SparseRow, position: Vector3): SparseRow {
  const transferWeights = (sources: string[], destination: string, share: number): void => {
    if (share === 0) return;
    for (const name of sources) {
      for (const suffix of Object.values(SIDE_SUFFIXES)) {
        const sourceIndex = findBoneIndex(rig, name, suffix);
        const weight = (row.get(sourceIndex) ?? 0) * share;
        addWeight(row, sourceIndex, -weight);
        addWeight(row, findBoneIndex(rig, destination), weight);
      }
    }
  };
  const torsoShare = getTorsoShare(rig, position.clone().setX(Math.abs(position.x)));
  transferWeights(['clavicle', 'shoulder01', 'upperarm01', 'upperarm02'], 'spine01', torsoShare);
  transferWeights(['upperleg01', 'upperleg02'], 'root', getGlutealShare(position));
  return row;
}

function smoothWeights(rows: SparseRow[], adjacency: Adjacency, mask: Float64Array): SparseRow[] {
  const { offsets, neighbors } = adjacency;
  return rows.map((row, vertex) => {
    const factor = SMOOTHING_FACTOR * mask[vertex];
    const smoothed: SparseRow = new Map();
    row.forEach((weight, bone) => addWeight(smoothed, bone, weight * (1 - factor)));
    const neighborFactor = factor / (offsets[vertex + 1] - offsets[vertex]);
    for (const neighbor of neighbors.subarray(offsets[vertex], offsets[vertex + 1])) {
      rows[neighbor].forEach((weight, bone) => addWeight(smoothed, bone, weight * neighborFactor));
    }
    return smoothed;
  });
}

/** Drops negligible weights, normalises the rest and puts the largest first. */
function pruneWeights(row: SparseRow): SparseRow {
  const entries = [...row].filter(([, weight]) => weight >= MINIMUM_WEIGHT);
  const total = entries.reduce((sum, [, weight]) => sum + weight, 0);
  entries.sort((first, second) => second[1] - first[1]);
  return new Map(entries.map(([bone, weight]) => [bone, weight / total]));
}

/** Returns one row of bone weights per control vertex. `mask` scales the smoothing. */
export function prepareWeights(
  rig: Rig,
  mesh: ControlMesh,
  adjacency: Adjacency,
  mask: Float64Array,
): SparseMatrix {
  let rows = Array.from(mask, (_, vertex) =>
    correctWeights(rig, readWeights(mesh, vertex), readVector(mesh.positions, vertex)),
  );
  for (let pass = 0; pass < SETTINGS.weightSmoothingPassCount; pass++) {
    rows = smoothWeights(rows, adjacency, mask);
  }
  return createSparseMatrix(rows.length, vertex => pruneWeights(rows[vertex]));
}
