import { Raycaster, Vector2, Vector3, type Ray } from 'three';
import type { MuscleId } from '@/domain/muscle';
import type { BodyModel } from './bodyModel';
import type { Orbit } from './orbit';
import { createOrbitCamera, type Viewport, type ViewportPoint } from './orbitCamera';
import { forEachTriangle } from './triangleClusters';

/** In metres. Covers the lines between muscles, and leaves the head, hands and feet unselectable. */
const MAX_SNAP_DISTANCE = 0.025;

type SurfaceHit = { muscleId: MuscleId | null; position: Vector3; distance: number };

function findFirstHit(model: BodyModel, ray: Ray): SurfaceHit | undefined {
  let firstHit: SurfaceHit | undefined;
  const position = new Vector3();
  for (const { muscleId, clusters } of model.parts) {
    for (const cluster of clusters.filter(({ bounds }) => ray.intersectsBox(bounds))) {
      forEachTriangle(cluster, ({ a, b, c }) => {
        if (!ray.intersectTriangle(a, b, c, true, position)) {
          return;
        }
        const distance = position.distanceTo(ray.origin);
        if (!firstHit || distance < firstHit.distance) {
          firstHit = { muscleId, position: position.clone(), distance };
        }
      });
    }
  }
  return firstHit;
}

function findNearestMuscle(model: BodyModel, position: Vector3): MuscleId | undefined {
  let nearestMuscleId: MuscleId | undefined;
  let nearestDistance = MAX_SNAP_DISTANCE;
  const closestPoint = new Vector3();
  for (const { muscleId, clusters } of model.parts) {
    for (const cluster of clusters) {
      if (!muscleId || cluster.bounds.distanceToPoint(position) >= nearestDistance) {
        continue;
      }
      forEachTriangle(cluster, triangle => {
        const distance = triangle.closestPointToPoint(position, closestPoint).distanceTo(position);
        if (distance < nearestDistance) {
          nearestMuscleId = muscleId;
          nearestDistance = distance;
        }
      });
    }
  }
  return nearestMuscleId;
}

/** Returns the muscle under `point`, or the nearest one when `point` is on the skin beside it. */
export function pickMuscle(
  model: BodyModel,
  orbit: Orbit,
  viewport: Viewport,
  point: ViewportPoint,
): MuscleId | undefined {
  const raycaster = new Raycaster();
  raycaster.setFromCamera(
    new Vector2((2 * point.x) / viewport.width - 1, 1 - (2 * point.y) / viewport.height),
    createOrbitCamera(orbit, viewport),
  );
  const hit = findFirstHit(model, raycaster.ray);
  return hit && (hit.muscleId ?? findNearestMuscle(model, hit.position));
}
