import type { NumberRange } from './numberRange';

/** The valid values of a number, shared by its input field and its storage schema. */
export type NumberRule = NumberRange & { decimalCount: number };

export type NumberInputResult =
  { isValid: true; value: number } | { isValid: false; cause: 'range' | 'precision' };

const DECIMAL_PATTERN = /^(\d+[.,]?|\d*[.,](\d+))$/;

/**
 * Parses typed text with a decimal comma or point. The decimal limit also rejects `1,000`, which
 * would otherwise be read as 1.
 */
export function parseNumberInput(text: string, rule: NumberRule): NumberInputResult {
  const match = DECIMAL_PATTERN.exec(text.trim());
  if (!match) {
    return { isValid: false, cause: 'range' };
  }
  const value = Number(match[0].replace(',', '.'));
  if (value < rule.min || value > rule.max) {
    return { isValid: false, cause: 'range' };
  }
  if ((match[2]?.length ?? 0) > rule.decimalCount) {
    return { isValid: false, cause: 'precision' };
  }
  return { isValid: true, value };
}

/** Returns the value of `text`, which a form has validated against `rule`. */
export function readNumberInput(text: string, rule: NumberRule): number {
  const result = parseNumberInput(text, rule);
  if (!result.isValid) {
    throw new RangeError(`text must be a number in [${rule.min}, ${rule.max}], received "${text}"`);
  }
  return result.value;
}
