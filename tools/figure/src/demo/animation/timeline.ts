import { advanceKeyframe, type Keyframe, mirrorKeyframe } from '../data/keyframes';
import type { Demo } from '../data/resolve-demo';
import type { SegmentTime, SegmentValues } from './interpolate';

export type Segment = SegmentValues<Keyframe> & Pick<SegmentTime, 'durations'>;

export function isCyclic(demo: Demo): boolean {
  return demo.loop === 'cycle' || demo.loop === 'alternate';
}

/** Returns the keyframe at `index` of the endless sequence that a cyclic demo repeats. */
function getCyclicKeyframe(demo: Demo, index: number): Keyframe {
  const repetition = Math.floor(index / demo.keyframes.length);
  const keyframe = demo.keyframes[index - repetition * demo.keyframes.length];
  const isMirrored = demo.loop === 'alternate' && repetition % 2 !== 0;
  const sidedKeyframe = isMirrored ? mirrorKeyframe(keyframe) : keyframe;
  return advanceKeyframe(sidedKeyframe, repetition * demo.travelCm);
}

/** Lists the segments of one pass: first to last keyframe, or one full period of a cyclic demo. */
export function listSegments(demo: Demo): Segment[] {
  const { keyframes } = demo;
  const periodLength = keyframes.length * (demo.loop === 'alternate' ? 2 : 1);
  const segmentCount = isCyclic(demo) ? periodLength : keyframes.length - 1;
  const getKeyframe = (index: number): Keyframe =>
    isCyclic(demo) ? getCyclicKeyframe(demo, index) : keyframes[index];
  return Array.from({ length: segmentCount }, (_, index) => {
    const [before, start, end, after] = [-1, 0, 1, 2].map(step => getKeyframe(index + step));
    const durations: Segment['durations'] = [start.duration, end.duration, after?.duration ?? 1];
    return { before, start, end, after, durations };
  });
}

/** Converts `progress` in [0, 1] to a keyframe position: 1.5 is midway from keyframe 1 to 2. */
export function getKeyframePosition(segments: Segment[], progress: number): number {
  const durations = segments.map(segment => segment.durations[1]);
  let remainingTime = progress * durations.reduce((sum, duration) => sum + duration);
  for (const [index, duration] of durations.entries()) {
    if (remainingTime <= duration) return index + remainingTime / duration;
    remainingTime -= duration;
  }
  return segments.length;
}

/** Returns the progress of each of `frameCount` unique frames. */
export function listFrameProgress(demo: Demo, frameCount: number): number[] {
  return Array.from({ length: frameCount }, (_, index) =>
    isCyclic(demo) ? index / frameCount : (1 - Math.cos((Math.PI * index) / (frameCount - 1))) / 2,
  );
}

/** Returns the unique frame counts to try, in ascending order. */
export function listFrameCounts(demo: Demo): number[] {
  if (!isCyclic(demo)) return [13, 15, 17, 19, 21, 25];
  const minimumCount = Math.min(40, Math.max(20, 5 * listSegments(demo).length));
  return [20, 24, 28, 32, 36, 40, 48, 56, 64].filter(count => count >= minimumCount);
}

export type PlaybackStep = { frameIndex: number; delayMs: number };

const FRAME_DELAY_MS = 100;
const HOLD_FRAME_DELAY_MS = 120;
const HOLD_DELAY_MS = 2500;

/** Returns the order and the delays in which the loop shows `frameCount` unique frames. */
export function listPlaybackSteps(demo: Demo, frameCount: number): PlaybackStep[] {
  const forward = Array.from({ length: frameCount }, (_, index) => index);
  const order = isCyclic(demo) ? forward : [...forward, ...forward.slice(1, -1).reverse()];
  const isHold = demo.loop === 'hold';
  const defaultDelayMs = isHold ? HOLD_FRAME_DELAY_MS : FRAME_DELAY_MS;
  const delayMs = demo.durationSeconds
    ? Math.round((demo.durationSeconds * 1000) / order.length)
    : defaultDelayMs;
  return order.map(frameIndex => ({
    frameIndex,
    delayMs: isHold && frameIndex === frameCount - 1 ? HOLD_DELAY_MS : delayMs,
  }));
}
