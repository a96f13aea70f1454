export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

export const SIDED_JOINTS = ['Hand', 'Elbow', 'Shoulder', 'Knee', 'Ankle', 'Foot'] as const;
export type SidedJoint = (typeof SIDED_JOINTS)[number];

const CENTRAL_ANCHORS = [
  'world',
  'pelvis',
  'chest',
  'head',
  'hands',
  'forearms',
  'elbows',
  'knees',
  'ankles',
  'feet',
] as const;

export type AnchorName = (typeof CENTRAL_ANCHORS)[number] | `${Side}${SidedJoint}`;

export const ANCHOR_NAMES: readonly AnchorName[] = [
  ...CENTRAL_ANCHORS,
  ...SIDES.flatMap(side => SIDED_JOINTS.map(joint => `${side}${joint}` as const)),
];

/** Swaps `left` and `right` in `name`; returns a central anchor unchanged. */
export function mirrorAnchorName<Name extends string>(name: Name): Name {
  return name.replace(/^(left|right)/, side => (side === 'left' ? 'right' : 'left')) as Name;
}
