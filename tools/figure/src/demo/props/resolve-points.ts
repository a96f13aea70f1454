import { Matrix4, Vector3 } from 'three';
import { mirrorAnchorName } from '../data/anchor-names';
import {
  EXPRESSION_PATTERN,
  type PointDefinition,
  type PropAnchorName,
  type Scalar,
} from '../data/prop-schema';
import type { PlacedProp } from '../data/resolve-demo';
import { convertEulerAngles, getDirection, toVector } from '../math';
import { convertToMatrix, getOrigin, MIRROR_MATRIX } from '../pose/anchors';

export type PropAnchors = Record<PropAnchorName, Matrix4>;

/** One side of a placed prop. */
export type PropInstance = { prop: PlacedProp; isRight: boolean };

export type PointContext = PropInstance & {
  anchors: PropAnchors;
  /** Every instance in the exercise: named points are shared between props. */
  instances: PropInstance[];
  /** Whether this is the second copy of a part with `mirror`. */
  isMirroredPart: boolean;
};

export function evaluateScalar(scalar: Scalar, prop: PlacedProp): number {
  if (typeof scalar === 'number') return scalar;
  const [, sign, name, offset = '0'] = EXPRESSION_PATTERN.exec(scalar) ?? [];
  const value = prop.parameters?.[name];
  if (value === undefined) throw new Error(`${prop.prop}: unknown parameter "${name}"`);
  return (sign ? -value : value) + Number(offset);
}

function getAnchorMatrix(anchors: PropAnchors, name: PropAnchorName, isRight: boolean): Matrix4 {
  if (!isRight) return anchors[name].clone();
  const mirroredName = mirrorAnchorName(name);
  const matrix = anchors[mirroredName].clone();
  return mirroredName === name ? matrix.multiply(MIRROR_MATRIX) : matrix;
}

/** The frame of plain `[x, y, z]` points: the prop's anchor, offset and rotation. */
function getPropMatrix({ prop, anchors, isRight, isMirroredPart }: PointContext): Matrix4 {
  const matrix = getAnchorMatrix(anchors, prop.anchor ?? 'world', isRight);
  if (prop.axes === 'world') {
    const origin = getOrigin(matrix);
    matrix.copy(isRight ? MIRROR_MATRIX : new Matrix4()).setPosition(origin);
  }
  const position = toVector(prop.offset ?? [0, 0, 0]);
  const rotation = convertEulerAngles(prop.rotation ?? [0, 0, 0]);
  matrix.multiply(convertToMatrix({ position, rotation }));
  return isMirroredPart ? matrix.multiply(MIRROR_MATRIX) : matrix;
}

/** Returns the frame in which the coordinates of `point` are given. */
export function getPointMatrix(point: PointDefinition, context: PointContext): Matrix4 {
  if (!Array.isArray(point) || point.length === 3) return getPropMatrix(context);
  const { anchors, isRight, isMirroredPart } = context;
  // The stack belongs to its machine, so it follows the placement.
  if (point[0] === 'weightStack') return getPropMatrix(context).multiply(anchors.weightStack);
  return getAnchorMatrix(anchors, point[0], isRight !== isMirroredPart);
}

/** Looks `name` up in the prop itself, then in props on the same side, then in any prop. */
function resolveNamedPoint(name: string, context: PointContext): Vector3 {
  const isRight = context.isRight !== context.isMirroredPart;
  const sameSide = context.instances.filter(instance => instance.isRight === isRight);
  for (const owner of [context, ...sameSide, ...context.instances]) {
    const point = owner.prop.points?.[name];
    if (point) return resolvePoint(point, { ...context, isMirroredPart: false, ...owner });
  }
  throw new Error(`${context.prop.prop}: no prop of this exercise defines the point "${name}"`);
}

export function resolvePoint(point: PointDefinition, context: PointContext): Vector3 {
  if (typeof point === 'string') return resolveNamedPoint(point, context);
  if (!Array.isArray(point)) {
    const from = resolvePoint(point.from, context);
    const direction = getDirection(from, resolvePoint(point.toward, context));
    return from.addScaledVector(direction, evaluateScalar(point.distance, context.prop));
  }
  const coordinates = point.slice(-3).map(scalar => evaluateScalar(scalar, context.prop));
  return new Vector3().fromArray(coordinates).applyMatrix4(getPointMatrix(point, context));
}
