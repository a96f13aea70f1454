import {
  type Animation,
  type Figure,
  findLargestRotation,
  type Frame,
  listConsecutivePairs,
} from '../animation/animate';
import { SIDES } from '../data/anchor-names';
import { getOrigin } from '../pose/anchors';
import { type JointAngles, measureJointAngles } from '../pose/joint-angles';
import { createSideView } from '../pose/pose';
import { measureReach } from '../pose/reach';
import type { Rig } from '../pose/rig';
import type { SolvedPose } from '../pose/solve-pose';
import { measureLowestVertex, measurePropContacts } from './contacts';
import { formatPoint, type FrameMeasurement, type Measurement } from './measurement';

const PLANTED_FOOT_HEIGHT_CM = 0.5;

export function getFrameLabel(animation: Animation, frame: Frame): string {
  const keyframeIndex = animation.keyframes.indexOf(frame);
  if (keyframeIndex >= 0) return `keyframe ${keyframeIndex}`;
  return `frame ${animation.frames.indexOf(frame)} (keyframe ${frame.position.toFixed(2)})`;
}

/** Measures reach and joint angles, which need no skin. */
function measureSkeleton(rig: Rig, solved: SolvedPose): Measurement[] {
  const reaches = solved.targetLimbs.map((name): Measurement => {
    const { reached, errorCm } = measureReach(rig, solved, name);
    const hint = `nearest reachable target ${formatPoint(reached)}`;
    return { check: 'reachErrorCm', subject: name, value: errorCm, hint };
  });
  const angles = SIDES.flatMap(side => {
    const jointAngles = measureJointAngles(rig, createSideView(rig, solved.pose, side));
    const isFlat = solved.keyframe[`${side}Arm`].handShape === 'flat';
    return (Object.keys(jointAngles) as (keyof JointAngles)[]).map((name): Measurement => ({
      check: name === 'wristBend' && isFlat ? 'flatWristBend' : name,
      subject: side,
      value: jointAngles[name],
    }));
  });
  return [...reaches, ...angles];
}

function measureMotion(rig: Rig, previous: Frame, frame: Frame): Measurement[] {
  const { boneName, degrees } = findLargestRotation(rig, previous.pose, frame.pose);
  const measurements: Measurement[] = [
    { check: 'boneRotationPerFrame', subject: 'body', value: degrees, hint: boneName },
  ];
  // A travelling loop restarts at the origin.
  if (frame.position < previous.position && frame.cameraTravelCm !== previous.cameraTravelCm) {
    return measurements;
  }
  for (const subject of ['leftFoot', 'rightFoot'] as const) {
    const [from, to] = [previous, frame].map(({ anchors }) => getOrigin(anchors[subject]));
    if (Math.max(from.y, to.y) > PLANTED_FOOT_HEIGHT_CM) continue;
    const value = Math.hypot(to.x - from.x, to.z - from.z);
    measurements.push({ check: 'plantedFootSlidePerFrameCm', subject, value });
  }
  return measurements;
}

/** Whether a prop can carry the body: a support, or a fixed bar that the hands hold. */
function hasCarryingProp({ demo }: Animation): boolean {
  return demo.props.some(({ anchor = 'world', parts }) =>
    parts.some(
      ({ contact }) => contact === 'support' || (contact === 'grip' && anchor === 'world'),
    ),
  );
}

/** Measures everything that needs no rendering, in every frame and keyframe. */
export function measureAnimation(figure: Figure, animation: Animation): FrameMeasurement[] {
  const addLabel = (frame: Frame, measurements: Measurement[]): FrameMeasurement[] => {
    const frameLabel = getFrameLabel(animation, frame);
    return measurements.map(measurement => ({ ...measurement, frameLabel }));
  };
  const measurements = [
    ...[...new Set([...animation.keyframes, ...animation.frames])].flatMap(frame =>
      addLabel(frame, [
        ...measureSkeleton(figure.rig, frame),
        measureLowestVertex(figure, frame),
        ...measurePropContacts(figure, frame),
      ]),
    ),
    ...listConsecutivePairs(animation.demo, animation.frames).flatMap(([previous, frame]) =>
      addLabel(frame, measureMotion(figure.rig, previous, frame)),
    ),
  ];
  if (hasCarryingProp(animation)) return measurements;
  const lowest = measurements
    .filter(({ check }) => check === 'lowestVertexY')
    .reduce((first, second) => (second.value < first.value ? second : first));
  return [...measurements, { ...lowest, check: 'groundClearanceCm' }];
}
