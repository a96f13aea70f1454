import { MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

export type Triple = [number, number, number];

export const X_AXIS: Readonly<Vector3> = new Vector3(1, 0, 0);
export const Y_AXIS: Readonly<Vector3> = new Vector3(0, 1, 0);
export const Z_AXIS: Readonly<Vector3> = new Vector3(0, 0, 1);
export const DOWN: Readonly<Vector3> = new Vector3(0, -1, 0);

export function toVector(values: readonly number[]): Vector3 {
  return new Vector3(values[0], values[1], values[2]);
}

export function rotateAbout(axis: Vector3, degrees: number): Quaternion {
  return new Quaternion().setFromAxisAngle(axis, MathUtils.degToRad(degrees));
}

export const rotateX = (degrees: number): Quaternion => rotateAbout(X_AXIS, degrees);
export const rotateY = (degrees: number): Quaternion => rotateAbout(Y_AXIS, degrees);
export const rotateZ = (degrees: number): Quaternion => rotateAbout(Z_AXIS, degrees);

/** Returns the product of `rotations`; the last one applies first. */
export function composeRotations(...rotations: Quaternion[]): Quaternion {
  return rotations.reduce((product, rotation) => product.multiply(rotation), new Quaternion());
}

export function invertRotation(rotation: Quaternion): Quaternion {
  return rotation.clone().invert();
}

/** Returns `rotation` in the coordinates of `parent`. */
export function getRelativeRotation(parent: Quaternion, rotation: Quaternion): Quaternion {
  return invertRotation(parent).multiply(rotation);
}

/** Converts `[pitch, yaw, roll]` in degrees to Ry Rx Rz. */
export function convertEulerAngles([pitch, yaw, roll]: Triple): Quaternion {
  return composeRotations(rotateY(yaw), rotateX(pitch), rotateZ(roll));
}

export function rotateVector(rotation: Quaternion, vector: Vector3): Vector3 {
  return vector.clone().applyQuaternion(rotation);
}

export function getDirection(from: Vector3, to: Vector3): Vector3 {
  return to.clone().sub(from).normalize();
}

export function getAngleDegrees(first: Vector3, second: Vector3): number {
  return MathUtils.radToDeg(first.angleTo(second));
}

/** Returns the frame whose -y is `direction` and whose +z is as near to `front` as possible. */
export function createLimbFrame(direction: Vector3, front: Vector3): Quaternion {
  const y = direction.clone().normalize().negate();
  const x = y.clone().cross(front);
  if (x.lengthSq() < 1e-10) return new Quaternion().setFromUnitVectors(Y_AXIS, y);
  x.normalize();
  return new Quaternion().setFromRotationMatrix(new Matrix4().makeBasis(x, y, x.clone().cross(y)));
}

/** Returns the component of `rotation` about the unit `axis`, in [-180, 180] degrees. */
export function getTwistDegrees(rotation: Quaternion, axis: Vector3): number {
  const sine = rotation.x * axis.x + rotation.y * axis.y + rotation.z * axis.z;
  const sign = rotation.w < 0 ? -1 : 1;
  return MathUtils.radToDeg(2 * Math.atan2(sign * sine, sign * rotation.w));
}

/** Reflects across the plane x = 0. */
export function mirrorVector(vector: Vector3): Vector3 {
  return new Vector3(-vector.x, vector.y, vector.z);
}

/** Reflects across the plane x = 0. */
export function mirrorRotation({ x, y, z, w }: Quaternion): Quaternion {
  return new Quaternion(x, -y, -z, w);
}
