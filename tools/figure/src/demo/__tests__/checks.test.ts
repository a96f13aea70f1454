import assert from 'node:assert/strict';
import { test } from 'node:test';
import { animateDemo } from '../animation/animate';
import { measureAnimation } from '../checks/check-animation';
import { measureImage } from '../checks/check-image';
import { findFailures, formatFailure } from '../checks/measurement';
import { loadFigure } from '../skin/load-figure';
import { createDemo } from './fixtures';

const figure = await loadFigure();

function listFailedChecks(definition) {
  const demo = createDemo({ keyframes: [{}, {}], ...definition });
  const measurements = measureAnimation(figure, animateDemo(figure, demo));
  return [...new Set(findFailures(measurements, demo.checkExceptions).map(({ check }) => check))];
}

function createBall(center, contact) {
  return { name: 'ball', shape: 'sphere', material: 'pad', radius: 8, points: [center], contact };
}

/** A 10 × 10 background image with `color` at `pixelIndex`. */
function measurePixel(pixelIndex, color) {
  const pixels = Buffer.alloc(300, 'e8e6e2', 'hex');
  pixels.set(color, pixelIndex * 3);
  return measureImage({ pixels, size: 10 }).map(({ value }) => value);
}

const FAILING_DEMOS = [
  [
    'an unreachable target',
    'reachErrorCm',
    { keyframes: [{ arms: { target: [30, 140, 120] } }, {}] },
  ],
  [
    'a hyperextended elbow',
    'elbowFlexion',
    { keyframes: [{ arms: { angles: [0, 10, -15, 0] } }, {}] },
  ],
  [
    'a foot below the floor',
    'lowestVertexY',
    { keyframes: [{ pelvis: [0, 90, 2], legs: { target: [15, -4, 14] } }, {}] },
  ],
  [
    'a floating figure',
    'groundClearanceCm',
    { keyframes: [{ legs: { target: [15, 5, 14] } }, {}] },
  ],
  [
    'a dragged foot',
    'plantedFootSlidePerFrameCm',
    { keyframes: [{ pelvis: [0, 92, 2] }, { leftLeg: { target: [15, 0, 30] } }] },
  ],
  ['a prop inside a knee', 'propPenetrationCm', { parts: [createBall([13, 54, 14])] }],
  ['an untouched support', 'supportPenetrationCm', { parts: [createBall([0, 50, 60], 'support')] }],
  ['a handle that no hand holds', 'gripDistanceCm', { parts: [createBall([0, 50, 60], 'grip')] }],
];

for (const [description, check, definition] of FAILING_DEMOS) {
  test(`${description} fails ${check}`, () => {
    assert.deepEqual(listFailedChecks(definition), [check]);
  });
}

test('standing passes every check', () => {
  assert.deepEqual(listFailedChecks({}), []);
});

test('an exception replaces the range of its check', () => {
  const checkExceptions = {
    elbowFlexion: { range: [-20, 150], reason: 'The test needs a reason.' },
  };
  const keyframes = [{ arms: { angles: [0, 10, -15, 0] } }, {}];
  assert.deepEqual(listFailedChecks({ keyframes, checkExceptions }), []);
});

test('a fast movement gets enough frames to pass the rotation check', () => {
  const keyframes = [{ arms: { angles: [-30, 10, 0, 0] } }, { arms: { angles: [120, 10, 90, 0] } }];
  assert.equal(animateDemo(figure, createDemo({ keyframes })).frames.length, 17);
});

test('a failure names the exercise, the worst frame, the check, the value and the range', () => {
  const measurements = [150, 160, 100].map((value, index) => ({
    check: 'kneeFlexion',
    subject: 'left',
    value,
    frameLabel: `keyframe ${index}`,
  }));
  assert.equal(
    formatFailure('squat', findFailures(measurements)[0]),
    'FAIL squat keyframe 1: kneeFlexion left = 160.00, expected [0, 145] (2 failing frame(s))',
  );
});

test('a primary pixel counts as visible muscle', () => {
  assert.deepEqual(measurePixel(55, [217, 83, 43]), [1, 0]);
});

test('a secondary pixel does not count as visible muscle', () => {
  assert.deepEqual(measurePixel(55, [239, 166, 134]), [0, 0]);
});

test('a dark pixel on the border counts as cropping', () => {
  assert.deepEqual(measurePixel(50, [132, 130, 126]), [0, 100]);
});
