import fc from 'fast-check';

const insertions = fc.oneof(
  fc.constantFrom(
    '',
    '"',
    ',',
    ';',
    '\n',
    '-',
    '.',
    '0',
    '99999999999999999999',
    'null',
    '{',
    '[]',
  ),
  fc.string({ unit: 'binary', maxLength: 3 }),
);

/** Generates `text` with up to five short ranges replaced. */
export function mutateText(text: string) {
  const edit = fc.tuple(fc.nat(text.length), fc.nat(12), insertions);
  return fc
    .array(edit, { minLength: 1, maxLength: 5 })
    .map(edits =>
      edits.reduce(
        (result, [start, length, insertion]) =>
          result.slice(0, start) + insertion + result.slice(start + length),
        text,
      ),
    );
}
