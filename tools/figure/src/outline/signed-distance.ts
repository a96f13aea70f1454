import { Box3, Vector3 } from 'three';
import { floodFill } from '../geometry/adjacency';
import { isOnMidline, type HalfMesh } from '../geometry/half-mesh';
import { createPolylineProjector } from '../geometry/polyline';
import { readVector, selectIndices } from '../geometry/vectors';
import type { BuildParameters } from '../source/figure-definition';

type Parameters = BuildParameters['signedDistance'];

/** Unsigned distances to `polyline`, and the side of it (1 or -1) that each nearby vertex is on. */
function measureDistances(mesh: HalfMesh, polyline: Vector3[], parameters: Parameters) {
  const vertexCount = mesh.positions.length / 3;
  const distances = new Float32Array(vertexCount).fill(parameters.maximumDistanceCm);
  const sides = new Int8Array(vertexCount);
  const bounds = new Box3().setFromPoints(polyline).expandByScalar(parameters.boundsMarginCm);
  const project = createPolylineProjector(polyline);
  const position = new Vector3();

  for (let vertex = 0; vertex < vertexCount; vertex++) {
    if (!bounds.containsPoint(readVector(mesh.positions, vertex, position))) continue;
    const { distance, point, tangent } = project(position);
    distances[vertex] = Math.min(distance, parameters.maximumDistanceCm);
    sides[vertex] = Math.sign(
      tangent.cross(position.sub(point)).dot(readVector(mesh.normals, vertex)),
    );
  }
  return { distances, sides };
}

/** The distance of each vertex to the closed `polyline`, positive inside. Either winding is accepted. */
export function computeSignedDistances(
  mesh: HalfMesh,
  polyline: Vector3[],
  parameters: Parameters,
): Float32Array {
  const { distances, sides } = measureDistances(mesh, polyline, parameters);
  const vertexCount = distances.length;
  const isBeyondBarrier = (vertex: number): boolean =>
    distances[vertex] > parameters.floodFillBarrierCm;

  // The side of the nearest segment is only reliable close to the curve; a flood fill decides the rest.
  const seeds = selectIndices(
    vertexCount,
    vertex =>
      isOnMidline(mesh, vertex) || mesh.positions[vertex * 3 + 1] > parameters.floodFillSeedAboveY,
  );
  const signs = new Int8Array(vertexCount).fill(1);
  for (const vertex of floodFill(mesh.adjacency, seeds, isBeyondBarrier)) signs[vertex] = -1;

  const voters = selectIndices(
    vertexCount,
    vertex => isBeyondBarrier(vertex) && distances[vertex] < parameters.orientationVoteDistanceCm,
  );
  const insideSide = Math.sign(
    voters.reduce((sum, vertex) => sum + signs[vertex] * sides[vertex], 0),
  );

  return distances.map(
    (distance, vertex) =>
      distance * (isBeyondBarrier(vertex) ? signs[vertex] : sides[vertex] * insideSide),
  );
}
