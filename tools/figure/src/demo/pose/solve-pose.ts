import { MathUtils, type Vector3 } from 'three';
import { interpolateFields, mapSegmentValues, type SegmentTime } from '../animation/interpolate';
import type { Segment } from '../animation/timeline';
import { type Side, SIDES } from '../data/anchor-names';
import type { ArmPose, Keyframe, LegPose } from '../data/keyframes';
import { type Triple, toVector } from '../math';
import { type Anchors, computeAnchors, getOrigin } from './anchors';
import { solveArm } from './arm';
import { solveLeg } from './leg';
import {
  blendRotations,
  type BoneRotations,
  computePose,
  createSideView,
  type Pose,
  type SideView,
} from './pose';
import type { Rig } from './rig';
import { solveTorso } from './torso';

export type LimbName = `${Side}${'Arm' | 'Leg'}`;
type Limb = ArmPose | LegPose;

export type SolvedPose = {
  /** The interpolated values. A limb that changes mode in this segment has no meaningful target. */
  keyframe: Keyframe;
  pose: Pose;
  anchors: Anchors;
  limbRotations: Record<LimbName, BoneRotations>;
  /** The limbs that were solved for a target. */
  targetLimbs: LimbName[];
};

const LIMB_NAMES: readonly LimbName[] = ['leftArm', 'rightArm', 'leftLeg', 'rightLeg'];

type LimbSolver = (name: LimbName, torso: SideView) => BoneRotations;

/** The toes depend on the height of the foot, so a pin needs more than one pass. */
const PIN_PASS_COUNT = 2;

export function getLimbSide(name: LimbName): Side {
  return name.startsWith('left') ? 'left' : 'right';
}

function solveLimb(rig: Rig, torso: SideView, limb: Limb): BoneRotations {
  return 'handShape' in limb ? solveArm(rig, torso, limb) : solveLeg(rig, torso, limb);
}

function assertPinnedLimbsAreFree({ pin, ...limbs }: Keyframe): void {
  const isArmAnchor = /hand|elbow|shoulder|forearm/i.test(pin.anchor);
  if (!isArmAnchor && !/knee|ankle|foot|feet/i.test(pin.anchor)) return;
  const anchorSide = SIDES.find(side => pin.anchor.startsWith(side));
  for (const side of anchorSide ? [anchorSide] : SIDES) {
    const name: LimbName = `${side}${isArmAnchor ? 'Arm' : 'Leg'}`;
    if (limbs[name].mode === 'target' && limbs[name].space === 'world') {
      throw new Error(`pin "${pin.anchor}" requires angles for ${name}, not a world target`);
    }
  }
}

function solveBody(rig: Rig, keyframe: Keyframe, solveNamedLimb: LimbSolver): SolvedPose {
  const torso = solveTorso(keyframe);
  const handShapes = { left: keyframe.leftArm.handShape, right: keyframe.rightArm.handShape };
  const targetLimbs = LIMB_NAMES.filter(name => keyframe[name].mode === 'target');
  const solveAt = (pelvis: Vector3): SolvedPose => {
    const torsoPose = computePose(rig, { pelvis, torso, left: {}, right: {} });
    const [leftArm, rightArm, leftLeg, rightLeg] = LIMB_NAMES.map(name =>
      solveNamedLimb(name, createSideView(rig, torsoPose, getLimbSide(name))),
    );
    const left = { ...leftArm, ...leftLeg };
    const pose = computePose(rig, { pelvis, torso, left, right: { ...rightArm, ...rightLeg } });
    const limbRotations = { leftArm, rightArm, leftLeg, rightLeg };
    const anchors = computeAnchors(rig, pose, handShapes);
    return { keyframe, pose, anchors, limbRotations, targetLimbs };
  };

  const { anchor, position } = keyframe.pin;
  const pelvis = toVector(position);
  let solved = solveAt(pelvis);
  for (let pass = 0; anchor !== 'pelvis' && pass < PIN_PASS_COUNT; pass++) {
    solved = solveAt(pelvis.add(toVector(position)).sub(getOrigin(solved.anchors[anchor])));
  }
  return solved;
}

export function solveKeyframe(rig: Rig, keyframe: Keyframe): SolvedPose {
  assertPinnedLimbsAreFree(keyframe);
  return solveBody(rig, keyframe, (name, torso) => solveLimb(rig, torso, keyframe[name]));
}

/** Whether the numbers of two limb poses have the same meaning, and so can be interpolated. */
function isCompatible(first: Limb, second: Limb): boolean {
  return first.mode === second.mode && (first.mode === 'angles' || first.space === second.space);
}

/** An incompatible neighbour counts as a plateau, which stops the limb at that keyframe. */
function interpolateLimb<Name extends LimbName>(
  segment: Segment,
  name: Name,
  time: SegmentTime,
): Keyframe[Name] {
  const { before, start, end, after } = mapSegmentValues(segment, keyframe => keyframe[name]);
  return interpolateFields(
    {
      before: before && !isCompatible(before, start) ? start : before,
      start,
      end,
      after: after && !isCompatible(after, end) ? end : after,
    },
    time,
  );
}

/** A hand on its way to or from a surface counts as flat, which allows its wrist to bend further. */
function interpolateArm(segment: Segment, name: `${Side}Arm`, time: SegmentTime): ArmPose {
  const arm = interpolateLimb(segment, name, time);
  return segment.end[name].handShape === 'flat' ? { ...arm, handShape: 'flat' } : arm;
}

function interpolateLeg(segment: Segment, name: `${Side}Leg`, time: SegmentTime): LegPose {
  const leg = interpolateLimb(segment, name, time);
  const [x, y, z] = leg.target;
  const lift = segment.end[name].stepHeight * Math.sin(Math.PI * time.fraction);
  return { ...leg, target: [x, y + lift, z] };
}

function interpolatePin(rig: Rig, segment: Segment, time: SegmentTime): Keyframe['pin'] {
  const { start, end } = segment;
  const anchor = start.pin.anchor === end.pin.anchor ? start.pin.anchor : 'pelvis';
  const positions = mapSegmentValues(segment, (keyframe): Triple => {
    if (keyframe.pin.anchor === anchor) return keyframe.pin.position;
    return getOrigin(solveKeyframe(rig, keyframe).anchors[anchor]).toArray();
  });
  return { anchor, position: interpolateFields(positions, time) };
}

/** Returns `limb` with the non-numeric fields of `source`. */
function copyDiscreteFields(limb: Limb, source: Limb): Limb {
  const fields = Object.entries(source).filter(([, value]) =>
    ['string', 'boolean'].includes(typeof value),
  );
  return { ...limb, ...Object.fromEntries(fields) };
}

/** Solves the pose at `position`, where 1.5 is midway from keyframe 1 to keyframe 2. */
export function solvePose(rig: Rig, segments: Segment[], position: number): SolvedPose {
  const index = Math.min(Math.floor(position), segments.length - 1);
  const segment = segments[index];
  const { start, end, durations } = segment;
  const time = { durations, fraction: position - index };
  if (time.fraction < 1e-6) return solveKeyframe(rig, start);
  if (time.fraction > 1 - 1e-6) return solveKeyframe(rig, end);

  const keyframe: Keyframe = {
    ...interpolateFields<Keyframe>(segment, time),
    pin: interpolatePin(rig, segment, time),
    leftArm: interpolateArm(segment, 'leftArm', time),
    rightArm: interpolateArm(segment, 'rightArm', time),
    leftLeg: interpolateLeg(segment, 'leftLeg', time),
    rightLeg: interpolateLeg(segment, 'rightLeg', time),
  };
  const blend = MathUtils.smoothstep(time.fraction, 0, 1);
  const solved = solveBody(rig, keyframe, (name, torso) => {
    const [from, to] = isCompatible(start[name], end[name])
      ? [start, end].map(source =>
          solveLimb(rig, torso, copyDiscreteFields(keyframe[name], source[name])),
        )
      : [start, end].map(source => solveKeyframe(rig, source).limbRotations[name]);
    return blendRotations(from, to, blend);
  });
  const keepsTarget = (name: LimbName): boolean => {
    const [from, to] = [start[name], end[name]];
    const changesHand = 'handShape' in from && 'handShape' in to && from.handShape !== to.handShape;
    return isCompatible(from, to) && !changesHand;
  };
  return { ...solved, targetLimbs: solved.targetLimbs.filter(keepsTarget) };
}
