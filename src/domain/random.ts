/** Returns a number in [0, 1). */
export type RandomSource = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator: the same integer `seed` gives the same sequence. */
export function createRandomSource(seed: number): RandomSource {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  const generateNumber = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  };
  // The first outputs of small seeds are close to each other.
  generateNumber();
  generateNumber();
  return generateNumber;
}
