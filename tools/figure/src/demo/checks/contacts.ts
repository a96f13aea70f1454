import { Vector3 } from 'three';
import { readVector } from '../../geometry/vectors';
import type { Figure, Frame } from '../animation/animate';
import { getOrigin } from '../pose/anchors';
import { getSignedDistance, type Solid } from '../props/solid';
import type { VertexCluster } from '../skin/skin-model';
import { formatPoint, type Measurement } from './measurement';

type Contact = { depthCm: number; vertex: number };

export type BoundedCluster = VertexCluster & { center: Vector3; radius: number };

function boundClusters(clusters: VertexCluster[], positions: Float64Array): BoundedCluster[] {
  const point = new Vector3();
  return clusters.map(({ vertices, isGripping }) => {
    const center = readVector(positions, vertices[0]);
    let radiusSquared = 0;
    for (const vertex of vertices) {
      radiusSquared = Math.max(
        radiusSquared,
        readVector(positions, vertex, point).distanceToSquared(center),
      );
    }
    return { vertices, isGripping, center, radius: Math.sqrt(radiusSquared) };
  });
}

/** Returns the vertex that is deepest in `solids`; a negative depth is the smallest gap. */
function findDeepestVertex(
  solids: Solid[],
  positions: Float64Array,
  clusters: BoundedCluster[],
): Contact {
  const deepest = { depthCm: -Infinity, vertex: 0 };
  const point = new Vector3();
  for (const solid of solids) {
    const inverse = solid.matrix.clone().invert();
    for (const { vertices, center, radius } of clusters) {
      const gapCm = getSignedDistance(solid, point.copy(center).applyMatrix4(inverse)) - radius;
      if (gapCm > Math.max(-deepest.depthCm, 0)) continue;
      for (const vertex of vertices) {
        const depthCm = -getSignedDistance(
          solid,
          readVector(positions, vertex, point).applyMatrix4(inverse),
        );
        if (depthCm <= deepest.depthCm) continue;
        deepest.depthCm = depthCm;
        deepest.vertex = vertex;
      }
    }
  }
  return deepest;
}

function describeVertex({ rig, skin }: Figure, frame: Frame, vertex: number): string {
  const dominantBone = rig.bones[skin.weights.columnIndices[skin.weights.rowOffsets[vertex]]];
  return `skin of ${dominantBone.name} at ${formatPoint(readVector(frame.vertices, vertex))}`;
}

/** The distance of the nearer hand's grip centre from the surface of the part. */
function measureGripDistance(solids: Solid[], { anchors }: Frame): number {
  const distances = [anchors.leftHand, anchors.rightHand].flatMap(hand =>
    solids.map(solid =>
      getSignedDistance(solid, getOrigin(hand).applyMatrix4(solid.matrix.clone().invert())),
    ),
  );
  return Math.max(0, Math.min(...distances));
}

function measurePart(
  figure: Figure,
  frame: Frame,
  solids: Solid[],
  clusters: BoundedCluster[],
): Measurement[] {
  const { name: subject, contact, isContactRequired } = solids[0];
  if (contact === 'ignore') return [];
  const isSupport = contact === 'support';
  const testedClusters = clusters.filter(cluster => isSupport || !cluster.isGripping);
  const { depthCm, vertex } = findDeepestVertex(solids, frame.vertices, testedClusters);
  const hint = describeVertex(figure, frame, vertex);
  if (isSupport) {
    const value = isContactRequired ? depthCm : Math.max(depthCm, 0);
    return [{ check: 'supportPenetrationCm', subject, value, hint }];
  }
  const penetration: Measurement = { check: 'propPenetrationCm', subject, value: depthCm, hint };
  if (contact !== 'grip' || !isContactRequired) return [penetration];
  return [
    penetration,
    { check: 'gripDistanceCm', subject, value: measureGripDistance(solids, frame) },
  ];
}

export function measurePropContacts(figure: Figure, frame: Frame): Measurement[] {
  const clusters = boundClusters(figure.skin.clusters, frame.vertices);
  const names = [...new Set(frame.solids.map(solid => solid.name))];
  return names.flatMap(name =>
    measurePart(
      figure,
      frame,
      frame.solids.filter(solid => solid.name === name),
      clusters,
    ),
  );
}

export function measureLowestVertex(figure: Figure, frame: Frame): Measurement {
  const { vertices } = frame;
  let lowest = 0;
  for (let vertex = 1; vertex < vertices.length / 3; vertex++) {
    if (vertices[vertex * 3 + 1] < vertices[lowest * 3 + 1]) lowest = vertex;
  }
  const hint = describeVertex(figure, frame, lowest);
  return { check: 'lowestVertexY', subject: 'body', value: vertices[lowest * 3 + 1], hint };
}
