import assert from 'node:assert/strict';
import { exerciseSchema } from '../data/exercise-schema';
import { resolveDemo } from '../data/resolve-demo';

/** Resolves the last of `definitions`, which may omit `id` and `camera`. */
export function createDemo(definitions, props = {}) {
  const exercises = [definitions]
    .flat()
    .map(definition => exerciseSchema.parse({ id: 'example', camera: [0, 0], ...definition }));
  const library = {
    exercises: new Map(exercises.map(exercise => [exercise.id, exercise])),
    props: new Map(Object.entries(props)),
  };
  return resolveDemo(library, exercises.at(-1).id);
}

export function assertNear(actual, expected, tolerance = 0.01) {
  const actualValues = typeof actual === 'number' ? [actual] : [...actual];
  const isNear = [expected]
    .flat()
    .every((value, index) => Math.abs(actualValues[index] - value) <= tolerance);
  assert.ok(isNear, `Expected ${actualValues} to be within ${tolerance} of ${expected}`);
}
