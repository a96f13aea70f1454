import { MathUtils, type Quaternion, type Vector3 } from 'three';
import { composeRotations, createLimbFrame, rotateX, rotateY, rotateZ, Z_AXIS } from '../math';

export type TwoBoneChain = {
  root: Vector3;
  target: Vector3;
  /** The direction in which the middle joint points. */
  pole: Vector3;
  upperLength: number;
  lowerLength: number;
};

/** `upperFrame` maps -y to the upper bone and +z to the side on which the middle joint protrudes. */
export type TwoBoneSolution = { upperFrame: Quaternion; flexionDegrees: number };

/** The law of cosines. An impossible triangle gives 0 or π. */
function getIncludedAngle(firstSide: number, secondSide: number, oppositeSide: number): number {
  const cosine =
    (firstSide ** 2 + secondSide ** 2 - oppositeSide ** 2) / (2 * firstSide * secondSide);
  return Math.acos(MathUtils.clamp(cosine, -1, 1));
}

/** Reaches `target`, or points the straight chain at it if it is too far. */
export function solveTwoBoneIk(chain: TwoBoneChain): TwoBoneSolution {
  const { root, target, pole, upperLength, lowerLength } = chain;
  const offset = target.clone().sub(root);
  const distance = Math.max(offset.length(), 1e-6);
  const rootAngle = getIncludedAngle(upperLength, distance, lowerLength);
  const middleAngle = getIncludedAngle(upperLength, lowerLength, distance);
  const chainFrame = createLimbFrame(offset, pole.lengthSq() > 0 ? pole : Z_AXIS);
  return {
    upperFrame: chainFrame.multiply(rotateX(-MathUtils.radToDeg(rootAngle))),
    flexionDegrees: 180 - MathUtils.radToDeg(middleAngle),
  };
}

/** The forward-kinematics counterpart: the frame of the upper bone from authored `angles`. */
export function getUpperFrameFromAngles(parent: Quaternion, angles: readonly number[]): Quaternion {
  const [flexion, abduction, , twist] = angles;
  return composeRotations(parent, rotateX(-flexion), rotateZ(abduction), rotateY(twist));
}
