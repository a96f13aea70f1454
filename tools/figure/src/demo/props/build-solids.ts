import { Matrix4 } from 'three';
import type { PartDefinition } from '../data/prop-schema';
import type { Demo } from '../data/resolve-demo';
import { type Anchors, getAxis, getOrigin } from '../pose/anchors';
import type { SolvedPose } from '../pose/solve-pose';
import {
  evaluateScalar,
  getPointMatrix,
  type PointContext,
  type PropInstance,
  resolvePoint,
} from './resolve-points';
import { createBoxSolid, createRoundSolid, type Solid, type SolidGeometry } from './solid';

const STACK_TRAVEL_RATIO = 0.5;
const MAXIMUM_STACK_TRAVEL_CM = 60;

function buildGeometry(part: PartDefinition, context: PointContext): SolidGeometry[] {
  const points = part.points.map(point => resolvePoint(point, context));
  if (part.shape === 'box') {
    const matrix = getPointMatrix(part.points[0], context);
    const normal = points[1].clone().sub(points[0]).cross(getAxis(matrix, 0));
    if (normal.lengthSq() < 1e-6) {
      throw new Error(`${context.prop.prop}.${part.name}: box points must differ in y or z`);
    }
    normal.normalize().multiplyScalar(Math.sign(matrix.determinant()));
    const width = evaluateScalar(part.width, context.prop);
    const thickness = evaluateScalar(part.thickness, context.prop);
    return [createBoxSolid(points, normal, { width, thickness })];
  }
  const radius = evaluateScalar(part.radius, context.prop);
  if (part.shape === 'sphere') return [createRoundSolid('capsule', points[0], points[0], radius)];
  const shape = part.shape === 'tube' ? 'capsule' : 'cylinder';
  return points.slice(1).map((end, index) => createRoundSolid(shape, points[index], end, radius));
}

function buildPart(part: PartDefinition, context: PointContext): Solid[] {
  const { prop, optionalContact = [] } = context.prop;
  return buildGeometry(part, context).map(geometry => ({
    ...geometry,
    name: `${prop}.${part.name}`,
    material: part.material,
    contact: part.contact,
    isContactRequired: !optionalContact.includes(part.name),
  }));
}

function listInstances(demo: Demo, solved: SolvedPose): PropInstance[] {
  return demo.props.flatMap(placedProp => {
    const prop = { ...placedProp, ...solved.keyframe.props[placedProp.prop] };
    const sides = prop.side === 'both' ? [false, true] : [prop.side === 'right'];
    return sides.map(isRight => ({ prop, isRight }));
  });
}

/** Builds the props of one frame. `restAnchors` is the pose in which the weight stack is down. */
export function buildSolids(demo: Demo, solved: SolvedPose, restAnchors: Anchors): Solid[] {
  const driver = demo.weightStack?.driver ?? 'hands';
  const displacement = getOrigin(solved.anchors[driver]).distanceTo(getOrigin(restAnchors[driver]));
  const stackTravel = Math.min(displacement * STACK_TRAVEL_RATIO, MAXIMUM_STACK_TRAVEL_CM);
  const anchors = { ...solved.anchors, weightStack: new Matrix4().setPosition(0, stackTravel, 0) };
  const instances = listInstances(demo, solved);
  return instances.flatMap(instance =>
    instance.prop.parts.flatMap(part =>
      (part.mirror ? [false, true] : [false]).flatMap(isMirroredPart =>
        buildPart(part, { ...instance, anchors, instances, isMirroredPart }),
      ),
    ),
  );
}
