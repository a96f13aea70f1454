import { multiplyAttribute, type SparseMatrix } from './sparse-matrix';

export type SolverOptions = { relativeSquaredResidual: number; maximumIterationCount: number };

function computeDotProduct(first: Float64Array, second: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
  return sum;
}

/** Solves matrix × solution = rightHandSide for a symmetric positive definite matrix. */
export function solveConjugateGradient(
  matrix: SparseMatrix,
  rightHandSide: Float64Array,
  options: SolverOptions,
): Float64Array {
  const solution = new Float64Array(rightHandSide.length);
  const residual = rightHandSide.slice();
  const direction = rightHandSide.slice();
  let squaredResidual = computeDotProduct(residual, residual);
  const tolerance = squaredResidual * options.relativeSquaredResidual;

  for (let iteration = 0; squaredResidual > tolerance; iteration++) {
    if (iteration === options.maximumIterationCount) {
      throw new Error(`Conjugate gradients did not converge in ${iteration} iterations.`);
    }
    const product = multiplyAttribute(matrix, direction, 1);
    const stepLength = squaredResidual / computeDotProduct(direction, product);
    for (let index = 0; index < solution.length; index++) {
      solution[index] += stepLength * direction[index];
      residual[index] -= stepLength * product[index];
    }
    const previousSquaredResidual = squaredResidual;
    squaredResidual = computeDotProduct(residual, residual);
    for (let index = 0; index < solution.length; index++) {
      direction[index] =
        residual[index] + (squaredResidual / previousSquaredResidual) * direction[index];
    }
  }
  return solution;
}
