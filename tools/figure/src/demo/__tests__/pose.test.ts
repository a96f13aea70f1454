import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Vector3 } from 'three';
import { listSegments } from '../animation/timeline';
import { DOWN, rotateVector } from '../math';
import { getOrigin } from '../pose/anchors';
import { solvePose } from '../pose/solve-pose';
import { solveTwoBoneIk } from '../pose/two-bone-ik';
import { buildSolids } from '../props/build-solids';
import { loadFigure } from '../skin/load-figure';
import { assertNear, createDemo } from './fixtures';

const { rig } = await loadFigure();
const CHAIN = { root: new Vector3(), pole: new Vector3(0, 0, 1), upperLength: 3, lowerLength: 4 };

function locateAnchor(keyframes, position, anchor) {
  const segments = listSegments(createDemo({ keyframes }));
  return getOrigin(solvePose(rig, segments, position).anchors[anchor]);
}

function locateSolids(placement) {
  const parts = [
    { name: 'ball', shape: 'sphere', material: 'steel', radius: 1, points: [[10, 'height-5', 0]] },
  ];
  const props = { marker: { parameters: { height: 20 }, parts } };
  const demo = createDemo(
    { props: [{ prop: 'marker', ...placement }], keyframes: [{}, {}] },
    props,
  );
  const solved = solvePose(rig, listSegments(demo), 0);
  return buildSolids(demo, solved, solved.anchors).flatMap(solid => [...getOrigin(solid.matrix)]);
}

test('a 3-4-5 chain bends by a right angle', () => {
  assertNear(solveTwoBoneIk({ ...CHAIN, target: new Vector3(0, -5, 0) }).flexionDegrees, 90);
});

test('the middle joint protrudes towards the pole', () => {
  const { upperFrame } = solveTwoBoneIk({ ...CHAIN, target: new Vector3(0, -5, 0) });
  assertNear(rotateVector(upperFrame, DOWN), [0, -0.6, 0.8]);
});

test('a chain points straight at a target that is out of reach', () => {
  const { upperFrame, flexionDegrees } = solveTwoBoneIk({
    ...CHAIN,
    target: new Vector3(20, 0, 0),
  });
  assertNear([...rotateVector(upperFrame, DOWN), flexionDegrees], [1, 0, 0, 0]);
});

test('the right grip reaches the mirror image of its target', () => {
  const keyframes = [{ arms: { target: [33, 181, 15], grip: 'overhand' } }, {}];
  assertNear(locateAnchor(keyframes, 0, 'rightHand'), [-33, 181, 15], 0.1);
});

test('a planted foot stays fixed while the pelvis drops', () => {
  assertNear(locateAnchor([{}, { pelvis: [0, 60, -15] }], 0.5, 'leftFoot'), [15, 0, 14]);
});

test('a step lifts the foot between keyframes', () => {
  const keyframes = [{ pelvis: [0, 90, 2] }, { leftLeg: { target: [15, 0, 34], stepHeight: 8 } }];
  assertNear(locateAnchor(keyframes, 0.5, 'leftFoot'), [15, 8, 24]);
});

test('a pinned anchor stays fixed while the body pivots', () => {
  const keyframes = [
    { pin: ['knees', 0, 5, 0], legs: { angles: [0, 0, 90, 0] } },
    { pelvisRotation: [60, 0, 0] },
  ];
  assertNear(locateAnchor(keyframes, 0.5, 'knees'), [0, 5, 0]);
});

test('pinning a limb that has a world target is rejected', () => {
  assert.throws(() => locateAnchor([{ pin: ['feet', 0, 0, 0] }, {}], 0, 'feet'), /requires angles/);
});

test('a limb that changes from angles to a target arrives without a jump', () => {
  const keyframes = [{}, { arms: { target: [30, 130, 40] } }];
  assertNear(locateAnchor(keyframes, 0.99, 'leftHand'), [30, 130, 40], 0.2);
});

test('a placement rotates a prop, then offsets it', () => {
  assertNear(locateSolids({ rotation: [0, 90, 0], offset: [0, 0, 50] }), [0, 15, 40]);
});

test('a prop on both sides is mirrored after its offset', () => {
  assertNear(locateSolids({ side: 'both', offset: [5, 0, 0] }), [15, 15, 0, -15, 15, 0]);
});
