import type { Triple } from '../math';
import { type AnchorName, mirrorAnchorName } from './anchor-names';
import type { ArmDefinition, KeyframeDefinition, LegDefinition } from './exercise-schema';

type LimbMode = { mode: 'target' | 'angles' };

export type ArmPose = LimbMode &
  Required<Omit<ArmDefinition, 'grip'>> & {
    orientation: 'pronation' | 'grip';
    thumbAxis: Triple;
  };

export type LegPose = LimbMode & Required<LegDefinition> & { hasPole: boolean };

/** A keyframe with every field set. */
export type Keyframe = {
  /** Relative time from the previous keyframe. */
  duration: number;
  /** The body is translated so that `anchor` is at `position`. */
  pin: { anchor: AnchorName; position: Triple };
  pelvisRotation: Triple;
  spine: Triple;
  neck: Triple;
  leftArm: ArmPose;
  rightArm: ArmPose;
  leftLeg: LegPose;
  rightLeg: LegPose;
  props: NonNullable<KeyframeDefinition['props']>;
};

const DEFAULT_ARM: ArmPose = {
  mode: 'angles',
  angles: [2, 11, 8, 0],
  target: [0, 0, 0],
  pole: [0.5, -1, -0.5],
  space: 'world',
  handShape: 'closed',
  orientation: 'pronation',
  pronation: 0,
  thumbAxis: [-1, 0, 0],
  palm: [0, -1, 0],
  fingers: [0, 0, 1],
  wristFlexion: 0,
  wristDeviation: 0,
  shrug: 0,
  protraction: 0,
};

const DEFAULT_LEG: LegPose = {
  mode: 'target',
  target: [15, 0, 14],
  angles: [0, 0, 0, 0],
  hasPole: false,
  pole: [0, 0, 1],
  space: 'world',
  pitch: 0,
  toeOut: 8,
  roll: 0,
  surfaceY: 0,
  stepHeight: 0,
};

const STANDING_KEYFRAME: Keyframe = {
  duration: 1,
  pin: { anchor: 'pelvis', position: [0, 96.6, 2] },
  pelvisRotation: [0, 0, 0],
  spine: [0, 0, 0],
  neck: [0, 0, 0],
  leftArm: DEFAULT_ARM,
  rightArm: DEFAULT_ARM,
  leftLeg: DEFAULT_LEG,
  rightLeg: DEFAULT_LEG,
  props: {},
};

const THUMB_AXES: Record<'overhand' | 'underhand', Triple> = {
  overhand: [-1, 0, 0],
  underhand: [1, 0, 0],
};

function getLimbMode(previous: LimbMode, change: ArmDefinition | LegDefinition): LimbMode['mode'] {
  if (change.target) return 'target';
  return change.angles ? 'angles' : previous.mode;
}

function updateArm(previous: ArmPose, change: ArmDefinition = {}): ArmPose {
  const { grip, ...fields } = change;
  const arm = { ...previous, ...fields, mode: getLimbMode(previous, change) };
  if (grip) {
    const thumbAxis = typeof grip === 'string' ? THUMB_AXES[grip] : grip;
    return { ...arm, orientation: 'grip', thumbAxis };
  }
  return change.pronation === undefined ? arm : { ...arm, orientation: 'pronation' };
}

function updateLeg(previous: LegPose, change: LegDefinition = {}): LegPose {
  const hasPole = !change.angles && (previous.hasPole || change.pole !== undefined);
  return { ...previous, ...change, mode: getLimbMode(previous, change), hasPole };
}

function getPin(previous: Keyframe, { pelvis, pin }: KeyframeDefinition): Keyframe['pin'] {
  if (pin) return { anchor: pin[0], position: [pin[1], pin[2], pin[3]] };
  return pelvis ? { anchor: 'pelvis', position: pelvis } : previous.pin;
}

function updateKeyframe(previous: Keyframe, change: KeyframeDefinition): Keyframe {
  const props = { ...previous.props };
  for (const [name, motion] of Object.entries(change.props ?? {})) {
    props[name] = { ...props[name], ...motion };
  }
  return {
    duration: change.duration ?? previous.duration,
    pin: getPin(previous, change),
    pelvisRotation: change.pelvisRotation ?? previous.pelvisRotation,
    spine: change.spine ?? previous.spine,
    neck: typeof change.neck === 'number' ? [change.neck, 0, 0] : (change.neck ?? previous.neck),
    leftArm: updateArm(updateArm(previous.leftArm, change.arms), change.leftArm),
    rightArm: updateArm(updateArm(previous.rightArm, change.arms), change.rightArm),
    leftLeg: updateLeg(updateLeg(previous.leftLeg, change.legs), change.leftLeg),
    rightLeg: updateLeg(updateLeg(previous.rightLeg, change.legs), change.rightLeg),
    props,
  };
}

/** These fields describe the way into one keyframe, so the next does not inherit them. */
function clearTransitionFields(keyframe: Keyframe): Keyframe {
  const clearStep = (leg: LegPose): LegPose => ({ ...leg, stepHeight: 0 });
  return {
    ...keyframe,
    duration: 1,
    leftLeg: clearStep(keyframe.leftLeg),
    rightLeg: clearStep(keyframe.rightLeg),
  };
}

/**
 * Completes each keyframe from the one before it. `layers[0]` lists the keyframes; each later
 * layer overrides them by index.
 */
export function resolveKeyframes(layers: KeyframeDefinition[][]): Keyframe[] {
  let keyframe = STANDING_KEYFRAME;
  return layers[0].map((_, index) => {
    const changes = layers.map(layer => layer.at(index) ?? {});
    keyframe = changes.reduce(updateKeyframe, clearTransitionFields(keyframe));
    return keyframe;
  });
}

/** Returns `keyframe` with the left and right sides exchanged. */
export function mirrorKeyframe(keyframe: Keyframe): Keyframe {
  const mirrorAngles = ([pitch, yaw, roll]: Triple): Triple => [pitch, -yaw, -roll];
  const [x, y, z] = keyframe.pin.position;
  return {
    ...keyframe,
    pin: { anchor: mirrorAnchorName(keyframe.pin.anchor), position: [-x, y, z] },
    pelvisRotation: mirrorAngles(keyframe.pelvisRotation),
    spine: mirrorAngles(keyframe.spine),
    neck: mirrorAngles(keyframe.neck),
    leftArm: keyframe.rightArm,
    rightArm: keyframe.leftArm,
    leftLeg: keyframe.rightLeg,
    rightLeg: keyframe.leftLeg,
  };
}

/** Returns `keyframe` moved by `distanceCm` along +z. */
export function advanceKeyframe(keyframe: Keyframe, distanceCm: number): Keyframe {
  const advancePoint = ([x, y, z]: Triple): Triple => [x, y, z + distanceCm];
  const advanceLimb = <Limb extends ArmPose | LegPose>(limb: Limb): Limb =>
    limb.space === 'world' ? { ...limb, target: advancePoint(limb.target) } : limb;
  return {
    ...keyframe,
    pin: { ...keyframe.pin, position: advancePoint(keyframe.pin.position) },
    leftArm: advanceLimb(keyframe.leftArm),
    rightArm: advanceLimb(keyframe.rightArm),
    leftLeg: advanceLimb(keyframe.leftLeg),
    rightLeg: advanceLimb(keyframe.rightLeg),
  };
}
