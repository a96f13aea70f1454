/** Why one row of a CSV file can't be read. `line` starts at 1. */
export type RowProblem = {
  kind: 'date' | 'exercise' | 'number' | 'ambiguousNumber' | 'duration' | 'unit' | 'cellCount';
  line: number;
  column: string;
  value: string;
};

/** A value that has no field, or is outside its limits, and that a note keeps as `text`. */
export type RowAdjustment = { line: number; text: string };

/** Why a whole file is refused. */
export type FileProblem =
  | { kind: 'tooLarge'; limitMb: number }
  | { kind: 'unreadable' | 'encoding' | 'spreadsheet' | 'empty' }
  | { kind: 'unknownHeader' | 'backupInsteadOfCsv' | 'noRows' }
  | { kind: 'missingColumn' | 'duplicateColumn'; column: string }
  | { kind: 'unclosedQuote'; line: number }
  | { kind: 'ambiguousDates'; line: number; value: string }
  | { kind: 'noReadableRows'; firstProblem: RowProblem }
  | { kind: 'truncatedBackup' | 'foreignBackup' | 'newerBackup' }
  | { kind: 'invalidBackup'; path: string };

/** A file that the user picked can't be used. Nothing was changed. */
export class FileRefusedError extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem) {
    super(`File refused: ${JSON.stringify(problem)}`);
    this.name = 'FileRefusedError';
    this.problem = problem;
  }
}
