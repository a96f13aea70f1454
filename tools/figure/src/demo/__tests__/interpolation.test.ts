import assert from 'node:assert/strict';
import { test } from 'node:test';
import { interpolateFields, interpolateNumber } from '../animation/interpolate';
import { getKeyframePosition, listPlaybackSteps, listSegments } from '../animation/timeline';
import { createDemo } from './fixtures';

const createTime = fraction => ({ durations: [1, 1, 1], fraction });

test('two keyframes interpolate linearly', () => {
  assert.equal(interpolateNumber({ start: 10, end: 30 }, createTime(0.25)), 15);
});

test('a plateau stays constant between moving neighbours', () => {
  assert.equal(
    interpolateNumber({ before: 0, start: 14, end: 14, after: 90 }, createTime(0.3)),
    14,
  );
});

test('a short segment between long ones does not overshoot', () => {
  const values = { before: -100, start: 0, end: 1, after: 100 };
  const samples = [0, 0.1, 0.3, 0.5, 0.7, 0.9, 1].map(fraction =>
    interpolateNumber(values, createTime(fraction)),
  );
  assert.deepEqual(
    samples,
    samples.toSorted((first, second) => first - second),
  );
});

test('nested numbers interpolate while strings keep their start value', () => {
  const values = {
    start: { space: 'world', target: [0, 2] },
    end: { space: 'chest', target: [4, 6] },
  };
  assert.deepEqual(interpolateFields(values, createTime(0.5)), { space: 'world', target: [2, 4] });
});

test('a keyframe with a longer duration takes a larger share of the loop', () => {
  const demo = createDemo({ keyframes: [{}, { duration: 3 }, {}] });
  assert.equal(getKeyframePosition(listSegments(demo), 0.75), 1);
});

test('the second pass of an alternating loop is mirrored and advanced', () => {
  const keyframes = [{ leftLeg: { target: [12, 10, 8] } }, {}];
  const segments = listSegments(createDemo({ loop: 'alternate', travelCm: 90, keyframes }));
  assert.deepEqual(segments[2].start.rightLeg.target, [12, 10, 98]);
});

test('a reversing loop does not repeat its end frames', () => {
  const steps = listPlaybackSteps(createDemo({ keyframes: [{}, {}] }), 4);
  assert.deepEqual(
    steps.map(step => step.frameIndex),
    [0, 1, 2, 3, 2, 1],
  );
});

test('a hold stays on its last frame', () => {
  const steps = listPlaybackSteps(createDemo({ loop: 'hold', keyframes: [{}, {}] }), 3);
  assert.deepEqual(
    steps.map(step => step.delayMs),
    [120, 120, 2500, 120],
  );
});
