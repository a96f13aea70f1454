import { BODY_BOUNDS, BODY_VIEW_BOX, MUSCLE_GEOMETRY } from '@/components/body/bodyGeometry';
import type { BodySide, MuscleId } from '@/domain/muscle';
import { clamp } from '@/domain/numberRange';
import { size } from '@/ui/theme/tokens';

type Point = { x: number; y: number };
type Column = 'left' | 'right';
type FigureFrame = { left: number; top: number; height: number };

export type CalloutLayout = {
  muscleId: MuscleId;
  column: Column;
  top: number;
  height: number;
  /** The leader line runs level from `start` to `bend`, and then to `anchor` on the muscle. */
  leader: { start: Point; bend: Point; anchor: Point };
};

/** All lengths are in points. */
export type MapViewport = { width: number; height: number; fontScale: number };

type MapLayout = { figure: FigureFrame; callouts: CalloutLayout[] };

/** From top to bottom, each with the view box height that its leader line should start at. */
const COLUMNS: Record<BodySide, Record<Column, [MuscleId, number][]>> = {
  front: {
    left: [
      ['neck', 150],
      ['shoulders', 280],
      ['biceps', 405],
      ['forearms', 530],
      ['quads', 890],
      ['tibialis', 1095],
    ],
    right: [
      ['traps', 150],
      ['chest', 280],
      ['triceps', 405],
      ['obliques', 530],
      ['abs', 655],
      ['adductors', 890],
      ['calves', 1095],
    ],
  },
  back: {
    left: [
      ['neck', 150],
      ['rear-delts', 280],
      ['triceps', 405],
      ['forearms', 530],
      ['hamstrings', 890],
      ['calves', 1069],
    ],
    right: [
      ['traps', 150],
      ['lats', 405],
      ['lower-back', 530],
      ['glutes', 655],
      ['adductors', 890],
    ],
  },
};

/** The width that the figure's hands leave for a callout, at a font scale of 1. */
const COLUMN_WIDTH = 54;
/** From a callout's top to the middle of its value, at a font scale of 1. */
const LEADER_OFFSET = 16;
/** The run of a leader line's sloped part for each point that it rises or falls. */
const LEADER_RUN_PER_RISE = 0.8;
const FIGURE_MARGIN = 3;
const BODY_WIDTH = BODY_BOUNDS.right - BODY_BOUNDS.left;
const BODY_HEIGHT = BODY_BOUNDS.bottom - BODY_BOUNDS.top;

function getCalloutHeight(fontScale: number): number {
  return size.minTouchTarget * fontScale;
}

/** Returns the height that the longest column needs. It is the same for both sides. */
export function getMinMapHeight(fontScale: number): number {
  return COLUMNS.front.right.length * getCalloutHeight(fontScale);
}

/** Moves ascending `preferredTops` until rows of `rowHeight` fit in `height` with no overlap. */
function separateRows(preferredTops: number[], rowHeight: number, height: number): number[] {
  let previousBottom = 0;
  return preferredTops.map((preferredTop, index) => {
    const maxTop = height - (preferredTops.length - index) * rowHeight;
    const top = clamp(preferredTop, { min: previousBottom, max: maxTop });
    previousBottom = top + rowHeight;
    return top;
  });
}

function layOutColumn(
  side: BodySide,
  column: Column,
  figure: FigureFrame,
  { width, height, fontScale }: MapViewport,
): CalloutLayout[] {
  const scale = figure.height / BODY_VIEW_BOX.height;
  const calloutHeight = getCalloutHeight(fontScale);
  const leaderOffset = LEADER_OFFSET * fontScale;
  const entries = COLUMNS[side][column];
  const preferredTops = entries.map(([, y]) => figure.top + y * scale - leaderOffset);
  const tops = separateRows(preferredTops, calloutHeight, height);
  const createPoint = (inset: number, y: number) => ({
    x: column === 'left' ? inset : width - inset,
    y,
  });

  return entries.flatMap(([muscleId], index) => {
    const geometry = MUSCLE_GEOMETRY[side][muscleId];
    const top = tops[index];
    if (!geometry || top === undefined) {
      return [];
    }
    const startInset = COLUMN_WIDTH * fontScale;
    const startY = top + leaderOffset;
    const anchorInset = figure.left + geometry.anchor.x * scale;
    const anchorY = figure.top + geometry.anchor.y * scale;
    const run = Math.abs(anchorY - startY) * LEADER_RUN_PER_RISE;
    const leader = {
      start: createPoint(startInset, startY),
      bend: createPoint(Math.max(startInset, anchorInset - run), startY),
      anchor: createPoint(anchorInset, anchorY),
    };
    return { muscleId, column, top, height: calloutHeight, leader };
  });
}

/** Centres the largest figure that fits between two columns of callouts. */
export function layOutMap(side: BodySide, viewport: MapViewport): MapLayout {
  const { width, height, fontScale } = viewport;
  const scale = Math.min(
    (height - 2 * FIGURE_MARGIN) / BODY_HEIGHT,
    (width - 2 * COLUMN_WIDTH * fontScale) / BODY_WIDTH,
  );
  const figure = {
    left: (width - BODY_VIEW_BOX.width * scale) / 2,
    top: (height - BODY_HEIGHT * scale) / 2 - BODY_BOUNDS.top * scale,
    height: BODY_VIEW_BOX.height * scale,
  };
  const callouts = [
    ...layOutColumn(side, 'left', figure, viewport),
    ...layOutColumn(side, 'right', figure, viewport),
  ];
  // Screen readers follow this order.
  return { figure, callouts: callouts.sort((first, second) => first.top - second.top) };
}
