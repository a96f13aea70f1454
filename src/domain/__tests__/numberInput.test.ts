import { LIMITS } from '@/domain/limits';
import { parseNumberInput } from '@/domain/numberInput';

it.each([
  ['82,5', 82.5],
  ['82.5', 82.5],
  [' 60 ', 60],
  ['60.', 60],
  [',5', 0.5],
  ['0', 0],
  ['1000', 1000],
])('reads the weight "%s" as %d', (text, expectedValue) => {
  expect(parseNumberInput(text, LIMITS.weightKg)).toEqual({ isValid: true, value: expectedValue });
});

it.each(['', '8x', '-5', '1e2', '0x10', '1.2.3', '.', '1 000', '1000.01'])(
  'rejects the weight "%s"',
  text => {
    expect(parseNumberInput(text, LIMITS.weightKg)).toEqual({ isValid: false, cause: 'range' });
  },
);

it('does not read a thousands separator as a decimal comma', () => {
  expect(parseNumberInput('1,000', LIMITS.weightKg).isValid).toBe(false);
});

it('rejects a fraction of a rep', () => {
  expect(parseNumberInput('5.5', LIMITS.reps).isValid).toBe(false);
});
