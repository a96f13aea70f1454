import { Line3, Vector3 } from 'three';

export type PolylineProjection = {
  distance: number;
  point: Vector3;
  /** At a polyline vertex this is the mean of both segments' directions. */
  tangent: Vector3;
};

/** Segments per bounding sphere. */
const CHUNK_LENGTH = 12;

/** Returns a nearest-point query on the closed polyline through `points`. */
export function createPolylineProjector(points: Vector3[]): (query: Vector3) => PolylineProjection {
  const segments = points.map(
    (point, index) => new Line3(point, points[(index + 1) % points.length]),
  );
  const directions = segments.map(segment => segment.delta(new Vector3()).normalize());
  const chunks = Array.from(
    { length: Math.ceil(points.length / CHUNK_LENGTH) },
    (_, chunkIndex) => {
      const start = chunkIndex * CHUNK_LENGTH;
      const end = Math.min(start + CHUNK_LENGTH, points.length);
      const center = points[Math.floor((start + end) / 2)];
      const reaches = segments
        .slice(start, end)
        .map(segment => Math.max(segment.start.distanceTo(center), segment.end.distanceTo(center)));
      return { start, end, center, radius: Math.max(...reaches) };
    },
  );
  const candidate = new Vector3();

  function findNearestSegment(query: Vector3): number {
    // The centres lie on the polyline, so the nearest one bounds the distance from above.
    const upperBound = chunks.reduce(
      (bound, chunk) => Math.min(bound, chunk.center.distanceTo(query)),
      Infinity,
    );
    let nearestIndex = 0;
    let nearestSquaredDistance = Infinity;
    for (const { start, end, center, radius } of chunks) {
      if (center.distanceTo(query) - radius > upperBound) continue;
      for (let index = start; index < end; index++) {
        const squaredDistance = segments[index]
          .closestPointToPoint(query, true, candidate)
          .distanceToSquared(query);
        if (squaredDistance < nearestSquaredDistance) {
          nearestSquaredDistance = squaredDistance;
          nearestIndex = index;
        }
      }
    }
    return nearestIndex;
  }

  return query => {
    const index = findNearestSegment(query);
    const fraction = segments[index].closestPointToPointParameter(query, true);
    const point = segments[index].at(fraction, new Vector3());
    const tangent = directions[index].clone();
    if (fraction === 0) tangent.add(directions[(index + points.length - 1) % points.length]);
    if (fraction === 1) tangent.add(directions[(index + 1) % points.length]);
    return { distance: point.distanceTo(query), point, tangent: tangent.normalize() };
  };
}
