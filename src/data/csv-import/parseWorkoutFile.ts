import { processInSlices } from '@/data/processInSlices';
import type { Timestamp } from '@/domain/calendar';
import { FileRefusedError, type RowProblem } from '@/domain/fileProblem';
import type { Columns } from './columns';
import { getCell, readCsvTable, type CsvRow, type CsvTable } from './csvTable';
import { createDateCellParser, type DateCellParser } from './dateCells';
import { findDecimalSeparator, type DecimalSeparator } from './numberCells';
import { createRowReader } from './rowReader';
import { isAnnotationRow, readSetRow } from './setRows';
import { createWorkoutCollector } from './workoutCollector';
import type { WorkoutFile } from './workoutFile';

const ROWS_PER_SLICE = 2000;

/** Parses each distinct text once: a workout's dates repeat on all of its rows. */
function createCachedDateParser({ columns, rows }: CsvTable): DateCellParser {
  const linesByText = new Map<string, number>();
  for (const row of rows) {
    const text = getCell(row, columns, 'start');
    linesByText.set(text, linesByText.get(text) ?? row.line);
  }
  const parseDate = createDateCellParser(linesByText);
  const timesByText = new Map<string, Timestamp | undefined>();
  return text => {
    if (!timesByText.has(text)) {
      timesByText.set(text, parseDate(text));
    }
    return timesByText.get(text);
  };
}

function findTableDecimalSeparator({ columns, rows }: CsvTable): DecimalSeparator | undefined {
  const findInColumn = (field: 'weight' | 'reps' | 'rpe') =>
    findDecimalSeparator(rows.map(row => getCell(row, columns, field)));
  return findInColumn('weight') ?? findInColumn('reps') ?? findInColumn('rpe');
}

/** Surplus cells mean that the columns have shifted. A row that stops at a number may be cut off. */
function hasValidCellCount({ cells }: CsvRow, { byField, count }: Columns): boolean {
  const lastNumberIndex = Math.max(byField.weight?.index ?? 0, byField.reps?.index ?? 0);
  return cells.length < count
    ? cells.length > lastNumberIndex + 1
    : cells.slice(count).every(cell => cell.trim() === '');
}

/** Reads a Strong, Hevy or FitNotes export. Throws `FileRefusedError`. */
export async function parseWorkoutFile(text: string): Promise<WorkoutFile> {
  const table = await readCsvTable(text);
  const { columns, rows } = table;
  const decimalSeparator = findTableDecimalSeparator(table);
  const parseDate = createCachedDateParser(table);
  const collector = createWorkoutCollector(parseDate);
  const skippedRows: RowProblem[] = [];

  function addRow(row: CsvRow): void {
    const reader = createRowReader(row, columns, decimalSeparator);
    const startedAt = parseDate(reader.readCell('start'));
    if (!hasValidCellCount(row, columns)) {
      reader.reportProblem('cellCount', 'start');
    }
    if (startedAt === undefined) {
      reader.reportProblem('date', 'start');
    }
    if (reader.readCell('exercise') === '') {
      reader.reportProblem('exercise', 'exercise');
    }
    const isAnnotation = columns.sourceApp === 'Strong' && isAnnotationRow(reader);
    const set = isAnnotation ? undefined : readSetRow(reader, columns.weightUnit);
    if (startedAt === undefined || reader.problems.length > 0) {
      skippedRows.push(...reader.problems.slice(0, 1));
      return;
    }
    const exercise = collector.addRow(reader, startedAt);
    if (set) {
      exercise.sets.push(set);
    } else {
      exercise.restSec = reader.findSeconds('seconds') || exercise.restSec;
    }
  }

  await processInSlices(rows, ROWS_PER_SLICE, slice => slice.forEach(addRow));

  const workouts = collector.listWorkouts();
  if (workouts.length === 0) {
    const [firstProblem] = skippedRows;
    throw new FileRefusedError(
      firstProblem ? { kind: 'noReadableRows', firstProblem } : { kind: 'noRows' },
    );
  }
  return {
    sourceApp: columns.sourceApp,
    workouts,
    skippedRows,
    adjustments: collector.adjustments,
  };
}
