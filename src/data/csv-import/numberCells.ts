export type DecimalSeparator = '.' | ',';

const PLAIN_NUMBER = /^-?\d+$/;
const DECIMAL_NUMBER = /^-?\d*([.,])\d+$/;
/** `1,250` is 1.25 or 1250, depending on the file. */
const GROUPED_OR_DECIMAL_NUMBER = /^-?[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_DECIMAL_NUMBER = /^-?\d{1,3}(?:([.,\s'’])\d{3})+(?!\1)[.,]\d+$/;
const SPACE_GROUPED_NUMBER = /^-?\d{1,3}(?:[\s'’]\d{3})+$/;

/** Returns the separator of the first cell in which it can only be a decimal one. */
export function findDecimalSeparator(cells: readonly string[]): DecimalSeparator | undefined {
  const cell = cells.find(
    text => DECIMAL_NUMBER.test(text) && !GROUPED_OR_DECIMAL_NUMBER.test(text),
  );
  return DECIMAL_NUMBER.exec(cell ?? '')?.[1] as DecimalSeparator | undefined;
}

/** A blank cell is 0. Returns the kind of `RowProblem` for a cell that is no certain number. */
export function parseNumberCell(
  text: string,
  decimalSeparator: DecimalSeparator | undefined,
): number | 'number' | 'ambiguousNumber' {
  if (text === '' || PLAIN_NUMBER.test(text)) {
    return Number(text);
  }
  const separator = GROUPED_OR_DECIMAL_NUMBER.exec(text)?.[1];
  // The apps themselves write decimal points, so only a comma needs evidence from other cells.
  if (separator === ',' && !decimalSeparator) {
    return 'ambiguousNumber';
  }
  if ((separator && separator !== (decimalSeparator ?? '.')) || SPACE_GROUPED_NUMBER.test(text)) {
    return Number(text.replace(/[^-\d]/g, ''));
  }
  if (DECIMAL_NUMBER.test(text) || GROUPED_DECIMAL_NUMBER.test(text)) {
    return Number(text.replace(/[^-\d](?=\d*[^\d])/g, '').replace(',', '.'));
  }
  return 'number';
}
