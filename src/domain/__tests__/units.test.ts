import fc from 'fast-check';
import { convertToKilograms, getWeightRule, toDisplayWeight, WEIGHT_UNITS } from '@/domain/units';

it.each([
  [100, 'lb', 220.5],
  [82.25, 'kg', 82.25],
  [1.25, 'kg', 1.25],
  [81.6466266, 'lb', 180],
  [81.6466266, 'kg', 81.6],
])('shows %d kg in %s as %d', (weightKg, unit, expectedWeight) => {
  expect(toDisplayWeight(weightKg, unit)).toBe(expectedWeight);
});

it('shows any typed weight as it was typed', () => {
  const typedWeights = fc.integer({ min: 0, max: 100_000 }).map(hundredths => hundredths / 100);
  fc.assert(
    fc.property(typedWeights, fc.constantFrom(...WEIGHT_UNITS), (weight, unit) => {
      expect(toDisplayWeight(convertToKilograms(weight, unit), unit)).toBe(weight);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it('limits pounds to a weight within 1000 kg', () => {
  expect(getWeightRule('lb').max).toBe(2204.6);
});
