import type { Figure } from '../animation/animate';
import { formatPoint } from '../checks/measurement';
import { type Side, SIDED_JOINTS, SIDES } from '../data/anchor-names';
import type { Demo } from '../data/resolve-demo';
import { getOrigin } from '../pose/anchors';
import { measureJointAngles } from '../pose/joint-angles';
import { createSideView } from '../pose/pose';
import { measureReach } from '../pose/reach';
import type { Rig } from '../pose/rig';
import { getLimbSide, type SolvedPose, solveKeyframe } from '../pose/solve-pose';
import { mirrorVector } from '../math';

const REPORTED_REACH_ERROR_CM = 0.1;

/** Right-side positions are mirrored, as in the data, so they can be copied into a target. */
function describeSide(rig: Rig, solved: SolvedPose, side: Side): string[] {
  const positions = SIDED_JOINTS.map(joint => {
    const origin = getOrigin(solved.anchors[`${side}${joint}`]);
    return `${joint.toLowerCase()} ${formatPoint(side === 'left' ? origin : mirrorVector(origin))}`;
  });
  const angles = Object.entries(measureJointAngles(rig, createSideView(rig, solved.pose, side)));
  const misses = solved.targetLimbs
    .filter(name => getLimbSide(name) === side)
    .map(name => ({ limb: name.slice(side.length), ...measureReach(rig, solved, name) }))
    .filter(({ errorCm }) => errorCm > REPORTED_REACH_ERROR_CM)
    .map(
      ({ limb, errorCm, reached }) =>
        `${limb} target missed by ${errorCm.toFixed(1)} cm; nearest reachable ${formatPoint(reached)}`,
    );
  const angleText = angles.map(([name, degrees]) => `${name} ${Math.round(degrees)}`).join(', ');
  return [positions.join(' '), angleText, ...misses];
}

/** Describes the solved joints of each keyframe of `demo`. */
export function describeDemo({ rig }: Figure, demo: Demo): string {
  const lines = demo.keyframes.flatMap((keyframe, index) => {
    const solved = solveKeyframe(rig, keyframe);
    const torso = (['pelvis', 'chest', 'head'] as const).map(
      name => `${name} ${formatPoint(getOrigin(solved.anchors[name]))}`,
    );
    const [left, right] = SIDES.map(side => describeSide(rig, solved, side));
    const sides: Record<string, string[]> =
      left.join() === right.join() ? { both: left } : { left, right };
    return [
      `${demo.id} keyframe ${index}: ${torso.join(' ')}`,
      ...Object.entries(sides).flatMap(([name, texts]) => texts.map(text => `  ${name}: ${text}`)),
    ];
  });
  return lines.join('\n');
}
