import Papa from 'papaparse';
import { yieldToRenderer } from '@/data/processInSlices';
import { FileRefusedError } from '@/domain/fileProblem';
import { identifyColumns, isHeaderRow, type Columns, type Field } from './columns';

/** `line` is where the row starts in the file, from 1. */
export type CsvRow = { line: number; cells: readonly string[] };
export type CsvTable = { columns: Columns; rows: readonly CsvRow[] };

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES_ABOVE_HEADER = 20;
const ROWS_PER_SLICE = 5000;

type HeaderLocation = { line: number; delimiter: string; headers: string[]; endOffset: number };

/** The header decides the delimiter, since a title above it would mislead a guess. */
function locateHeader(text: string): HeaderLocation {
  let endOffset = 0;
  for (const [lineIndex, lineText] of text.split('\n', MAX_LINES_ABOVE_HEADER + 1).entries()) {
    endOffset += lineText.length + 1;
    for (const delimiter of DELIMITERS) {
      const [headers = []] = Papa.parse<string[]>(lineText, { delimiter }).data;
      if (isHeaderRow(headers)) {
        return { line: lineIndex + 1, delimiter, headers, endOffset };
      }
    }
  }
  throw new FileRefusedError({ kind: 'unknownHeader' });
}

function countLineBreaks(cells: readonly string[]): number {
  return cells.reduce(
    (count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count),
    0,
  );
}

async function parseRows(text: string, delimiter: string, firstLine: number): Promise<CsvRow[]> {
  // Fast mode would split the whole remaining text for each slice.
  const config = { delimiter, newline: '\n', preview: ROWS_PER_SLICE, fastMode: false } as const;
  const rows: CsvRow[] = [];
  let line = firstLine;
  for (let offset = 0; offset < text.length;) {
    await yieldToRenderer();
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(offset), config);
    for (const [rowIndex, cells] of data.entries()) {
      const lineBreakCount = countLineBreaks(cells);
      // A stray quote within one line is harmless. Across lines it swallows other rows.
      if (lineBreakCount > 0 && errors.some(error => error.row === rowIndex)) {
        throw new FileRefusedError({ kind: 'unclosedQuote', line });
      }
      rows.push({ line, cells });
      line += lineBreakCount + 1;
    }
    offset = meta.truncated ? offset + meta.cursor : text.length;
  }
  return rows;
}

/** Leaves out blank rows and repeated headers. Throws `FileRefusedError`. */
export async function readCsvTable(fileText: string): Promise<CsvTable> {
  const text = fileText.replace(/\r\n?/g, '\n');
  const { line, delimiter, headers, endOffset } = locateHeader(text);
  const columns = identifyColumns(headers);
  const rows = await parseRows(text.slice(endOffset), delimiter, line + 1);
  const isDataRow = (row: CsvRow) =>
    row.cells.some(cell => cell.trim() !== '') &&
    getCell(row, columns, 'start') !== columns.byField.start?.header;
  return { columns, rows: rows.filter(isDataRow) };
}

/** Returns an empty string for a column that the file lacks. */
export function getCell(row: CsvRow, columns: Columns, field: Field): string {
  const column = columns.byField[field];
  return column ? (row.cells[column.index]?.trim() ?? '') : '';
}
