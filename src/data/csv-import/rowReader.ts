import type { RowProblem } from '@/domain/fileProblem';
import type { Columns, Field } from './columns';
import { getCell, type CsvRow } from './csvTable';
import { parseDurationCell } from './durationCells';
import { parseNumberCell, type DecimalSeparator } from './numberCells';

/** Reads the cells of one row. An unreadable cell gives 0 and adds to `problems`. */
export type RowReader = {
  line: number;
  problems: RowProblem[];
  reportProblem: (kind: RowProblem['kind'], field: Field) => void;
  readCell: (field: Field) => string;
  /** Free text, with the line breaks that Strong escapes and without a spreadsheet's guard. */
  readText: (field: Field) => string;
  readNumber: (field: Field) => number;
  /** Returns undefined instead of reporting a problem. */
  findNumber: (field: Field) => number | undefined;
  /** Reads a number of seconds or a duration. Returns undefined for anything else. */
  findSeconds: (field: Field) => number | undefined;
  /** Returns `<header>: <value>`. */
  describeCell: (field: Field) => string;
};

export function createRowReader(
  row: CsvRow,
  columns: Columns,
  decimalSeparator: DecimalSeparator | undefined,
): RowReader {
  const problems: RowProblem[] = [];
  const readCell = (field: Field) => getCell(row, columns, field);
  const getHeader = (field: Field) => columns.byField[field]?.header ?? '';

  function reportProblem(kind: RowProblem['kind'], field: Field): void {
    problems.push({ kind, line: row.line, column: getHeader(field), value: readCell(field) });
  }

  function findNumber(field: Field): number | undefined {
    const result = parseNumberCell(readCell(field), decimalSeparator);
    return typeof result === 'number' ? result : undefined;
  }

  return {
    line: row.line,
    problems,
    reportProblem,
    readCell,
    readText: field =>
      readCell(field)
        .replace(/^'(?=[=+\-@])/, '')
        .replace(/\\n/g, '\n'),
    readNumber(field) {
      const result = parseNumberCell(readCell(field), decimalSeparator);
      if (typeof result === 'number') {
        return result;
      }
      reportProblem(result, field);
      return 0;
    },
    findNumber,
    findSeconds: field => findNumber(field) ?? parseDurationCell(readCell(field)),
    describeCell: field => `${getHeader(field)}: ${readCell(field)}`,
  };
}
