import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { DATA_DIRECTORY } from '../../paths';
import { loadLibrary } from '../data/load-library';
import { resolveDemo } from '../data/resolve-demo';
import { createDemo } from './fixtures';

const BASE = { id: 'base', keyframes: [{ neck: 5, spine: [1, 0, 0] }, { spine: [2, 0, 0] }] };

test('a keyframe inherits omitted fields from the previous one', () => {
  assert.deepEqual(createDemo(BASE).keyframes[1].neck, [5, 0, 0]);
});

test('an override carries on until the base sets the field again', () => {
  const demo = createDemo([BASE, { extends: 'base', overrides: [{ neck: 9, spine: [7, 0, 0] }] }]);
  assert.deepEqual([demo.keyframes[1].neck[0], demo.keyframes[1].spine[0]], [9, 2]);
});

test('an inheritance cycle is rejected', () => {
  const definitions = [
    { id: 'first', extends: 'second' },
    { id: 'second', extends: 'first' },
  ];
  assert.throws(() => createDemo(definitions), /cycle through "second"/);
});

test('a misspelled field is rejected', () => {
  assert.throws(() => createDemo({ keyframes: [{ arms: { angle: [] } }, {}] }), /Unrecognized key/);
});

test('an unknown prop is rejected', () => {
  assert.throws(() => createDemo({ ...BASE, props: ['anvil'] }), /unknown prop "anvil"/);
});

test('a check exception without a reason is rejected', () => {
  const checkExceptions = { wristBend: { range: [0, 70], reason: '' } };
  assert.throws(() => createDemo({ ...BASE, checkExceptions }), /State the reason/);
});

test('every committed exercise resolves', () => {
  const library = loadLibrary(path.join(DATA_DIRECTORY, 'demos'));
  for (const id of library.exercises.keys())
    assert.doesNotThrow(() => resolveDemo(library, id), id);
});
