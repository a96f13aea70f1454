import type { BodySide, MuscleId } from '@/domain/muscle';

/** The coordinate space of one side. A BodyFigure scales it by `height / BODY_VIEW_BOX.height`. */
export const BODY_VIEW_BOX = { width: 724, height: 1448 } as const;

/** The extent of the drawn body, which leaves a margin inside the view box. */
export const BODY_BOUNDS = { left: 49, top: 96, right: 675, bottom: 1342 } as const;

/** In view box units. */
export type VerticalExtent = { top: number; bottom: number };

/** The library's other parts, with the extent of both sides together. */
export const NON_MUSCLE_PARTS = [
  { slug: 'head', top: 96, bottom: 260 },
  { slug: 'hair', top: 96, bottom: 230 },
  { slug: 'hands', top: 680, bottom: 830 },
  { slug: 'knees', top: 930, bottom: 1080 },
  { slug: 'ankles', top: 1190, bottom: 1342 },
  { slug: 'feet', top: 1260, bottom: 1360 },
] as const;

export type MuscleGeometry = VerticalExtent & {
  /** The bounds of the left and right muscle together, which are symmetric about the midline. */
  left: number;
  /** A point in the muscle on the viewer's left. Its mirror is at `BODY_VIEW_BOX.width - x`. */
  anchor: { x: number; y: number };
};

/** Measured from the paths of react-native-body-highlighter 3.2, in view box units. */
export const MUSCLE_GEOMETRY: Record<BodySide, Partial<Record<MuscleId, MuscleGeometry>>> = {
  front: {
    neck: { left: 328, top: 240, bottom: 316, anchor: { x: 344, y: 279 } },
    traps: { left: 284, top: 280, bottom: 311, anchor: { x: 310, y: 299 } },
    shoulders: { left: 195, top: 303, bottom: 397, anchor: { x: 230, y: 346 } },
    chest: { left: 255, top: 317, bottom: 435, anchor: { x: 308, y: 376 } },
    biceps: { left: 182, top: 406, bottom: 493, anchor: { x: 202, y: 450 } },
    triceps: { left: 201, top: 385, bottom: 514, anchor: { x: 230, y: 455 } },
    forearms: { left: 126, top: 498, bottom: 687, anchor: { x: 156, y: 579 } },
    obliques: { left: 256, top: 417, bottom: 658, anchor: { x: 287, y: 609 } },
    abs: { left: 306, top: 428, bottom: 716, anchor: { x: 340, y: 640 } },
    adductors: { left: 274, top: 647, bottom: 899, anchor: { x: 315, y: 789 } },
    quads: { left: 241, top: 667, bottom: 948, anchor: { x: 278, y: 804 } },
    tibialis: { left: 260, top: 973, bottom: 1202, anchor: { x: 276, y: 1095 } },
    calves: { left: 251, top: 1008, bottom: 1232, anchor: { x: 264, y: 1139 } },
  },
  back: {
    neck: { left: 298, top: 219, bottom: 292, anchor: { x: 337, y: 263 } },
    traps: { left: 279, top: 297, bottom: 473, anchor: { x: 328, y: 362 } },
    'rear-delts': { left: 190, top: 311, bottom: 398, anchor: { x: 215, y: 349 } },
    lats: { left: 232, top: 323, bottom: 585, anchor: { x: 293, y: 482 } },
    triceps: { left: 175, top: 382, bottom: 535, anchor: { x: 214, y: 476 } },
    'lower-back': { left: 260, top: 487, bottom: 639, anchor: { x: 332, y: 573 } },
    forearms: { left: 115, top: 518, bottom: 688, anchor: { x: 179, y: 600 } },
    glutes: { left: 252, top: 619, bottom: 778, anchor: { x: 310, y: 707 } },
    adductors: { left: 315, top: 784, bottom: 863, anchor: { x: 336, y: 808 } },
    hamstrings: { left: 238, top: 741, bottom: 1006, anchor: { x: 276, y: 863 } },
    calves: { left: 246, top: 972, bottom: 1290, anchor: { x: 264, y: 1069 } },
  },
};
