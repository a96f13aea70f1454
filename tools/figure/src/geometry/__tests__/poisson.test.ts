import assert from 'node:assert/strict';
import { test } from 'node:test';
import { solvePoisson } from '../poisson';
import { assertClose, createDiscField, createPlane, getPlaneVertex } from './fixtures';

function solveOnDisc(radius, maximumIterationCount = 500) {
  const plane = createPlane();
  return solvePoisson(plane, createDiscField(plane, 5, 5, radius), {
    minimumBoundaryWeight: 0.001,
    minimumBoundaryEdgeFraction: 0.02,
    relativeSquaredResidual: 1e-12,
    maximumIterationCount,
  });
}

test('matches (radius² - distance²) / 4 on a disc whose boundary lies between vertices', () => {
  const { vertices, values } = solveOnDisc(3.1);
  const samples = [5, 7, 8].map(x => values[vertices.indexOf(getPlaneVertex(x, 5))]);
  assertClose(samples, [2.4025, 1.4025, 0.1525], 0.01);
});

test('gives each vertex the area of one grid cell', () => {
  assertClose(solveOnDisc(0.3).areas, [0.0625, 0.0625, 0.0625, 0.0625, 0.0625]);
});

test('throws when the solver does not converge', () => {
  assert.throws(() => solveOnDisc(3.1, 2), /did not converge in 2 iterations/);
});
