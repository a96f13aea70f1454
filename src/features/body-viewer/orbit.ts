import type { NumberRange } from '@/domain/numberRange';

/** The camera's position around the figure. */
export type Orbit = {
  /** In radians around the vertical axis. 0 faces the front, and π the back. */
  azimuth: number;
  /** 1 shows the whole figure. */
  zoom: number;
  /** From -1, the feet, to 1, the head: which part stays in view when `zoom` is above 1. */
  pan: number;
};

/** Turned slightly, so that the figure reads as 3D. Zooming in from here shows the torso. */
export const INITIAL_ORBIT: Orbit = { azimuth: 0.3, zoom: 1, pan: 0.7 };
export const ZOOM_RANGE: NumberRange = { min: 1, max: 3 };
export const PAN_RANGE: NumberRange = { min: -1, max: 1 };

const FULL_TURN = 2 * Math.PI;
const DRAG_POINTS_PER_TURN = 520;

/** The figure follows the finger, so the camera moves the other way. */
export function toAzimuthChange(dragX: number): number {
  'worklet';
  return (-dragX / DRAG_POINTS_PER_TURN) * FULL_TURN;
}

/** Returns the change of `pan` that moves the figure down by `dragY` points on screen. */
export function toPanChange(dragY: number, zoom: number, viewportHeight: number): number {
  'worklet';
  const hiddenHeight = viewportHeight * (zoom - 1);
  return hiddenHeight > 0 ? (2 * dragY) / hiddenHeight : 0;
}

/** Returns the initial azimuth plus the whole turns that bring it closest to `azimuth`. */
export function getResetAzimuth(azimuth: number): number {
  const turnCount = Math.round((azimuth - INITIAL_ORBIT.azimuth) / FULL_TURN);
  return INITIAL_ORBIT.azimuth + turnCount * FULL_TURN;
}
