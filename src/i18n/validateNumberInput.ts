import { parseNumberInput, type NumberRule } from '@/domain/numberInput';
import { getWeightRule, type WeightUnit } from '@/domain/units';
import { i18n } from './i18n';

/** Returns the message for an invalid `text`, or undefined when it satisfies `rule`. */
export function validateNumberInput(
  text: string,
  rule: NumberRule,
  rangeMessage = formatRangeMessage(rule),
): string | undefined {
  const result = parseNumberInput(text, rule);
  if (result.isValid) {
    return undefined;
  }
  return result.cause === 'precision' && rule.decimalCount > 0
    ? i18n.t('validation.precision', { count: rule.decimalCount })
    : rangeMessage;
}

export function validateWeightInput(
  text: string,
  unit: WeightUnit,
  rule = getWeightRule(unit),
): string | undefined {
  const rangeMessage = i18n.t('validation.weightRange', { min: rule.min, max: rule.max, unit });
  return validateNumberInput(text, rule, rangeMessage);
}

function formatRangeMessage({ min, max, decimalCount }: NumberRule): string {
  const key = decimalCount === 0 ? 'validation.wholeNumberRange' : 'validation.numberRange';
  return i18n.t(key, { min, max });
}
