import { readdirSync } from 'node:fs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { createPickedFile } from '@dev/fakes/fakeFileSharing';
import { inspectFile } from '@dev/inspect/inspectFile';
import { NOW } from '@test/fixtures/workouts';
import {
  createDailyCsv,
  findRefusalMessage,
  importCsv,
  readSample,
  SAMPLE_DIRECTORY,
} from '@test/support/importCsv';
import { mutateText } from '@test/support/mutateText';
import { openTestApplication } from '@test/support/openTestApplication';
import { previewImport } from '@/application/import/importPreview';
import { formatRowProblem } from '@/i18n/formatFileProblem';

const expected = JSON.parse(readSample('expected.json'));
const sampleNames = readdirSync(SAMPLE_DIRECTORY).filter(name => name.endsWith('.csv'));
const HEADER = 'Date,Workout Name,Exercise Name,Set Order,Weight,Reps,Notes';

function inspectCsv(text) {
  return inspectFile(createPickedFile('export.csv', text), 'csv', { unit: 'kg', now: NOW });
}

function previewCsv(text) {
  return previewImport(openTestApplication(), createPickedFile('export.csv', text));
}

function expectWithinTolerance(value, expectedValue) {
  expect(Math.abs(value / expectedValue - 1)).toBeLessThan(expected.relativeTolerance);
}

it.each(sampleNames)('reads %s as the expected log', async sampleName => {
  const result = await inspectCsv(readSample(sampleName));

  const { workoutCount, setCount, skippedRowCount, workoutDates } = expected;
  expect(result).toMatchObject({ workoutCount, setCount, skippedRowCount, workoutDates });
  const hasWarmUpMarkers = !sampleName.startsWith('fitnotes');
  expectWithinTolerance(
    result.totalVolumeKg,
    hasWarmUpMarkers ? expected.totalVolumeKg : expected.totalVolumeKgWithoutWarmupMarkers,
  );
  const benchRecord = result.records.find(
    record => record.exerciseId === 'barbell-bench-press' && record.kind === 'e1rm',
  );
  expectWithinTolerance(benchRecord.value, expected.benchPressE1rmKg);
});

describe.each(['strong-comma.csv', 'hevy-kg.csv', 'fitnotes-lbs.csv'])('%s', sampleName => {
  const text = readSample(sampleName);
  const [headers, ...rows] = Papa.parse(text, { skipEmptyLines: true }).data;
  const saveAs = (table, delimiter = ',') => Papa.unparse(table, { delimiter });
  const withDecimalCommas = rows.map(row =>
    row.map(cell => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2')),
  );

  it.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['CRLF line endings', text.replaceAll('\n', '\r\n')],
    ['tabs', saveAs([headers, ...rows], '\t')],
    ['semicolons and decimal commas', saveAs([headers, ...withDecimalCommas], ';')],
    ['reordered columns', saveAs([headers, ...rows].map(row => [...row].reverse()))],
    ['uppercase headers', saveAs([headers.map(header => header.toUpperCase()), ...rows])],
    ['blank rows', saveAs([headers, [], ...rows.flatMap(row => [row, row.map(() => '')])])],
    ['a title row', `My log; all of 2026\n\n${text}`],
  ])('gives the same result with %s', async (_description, savedText) => {
    expect(await inspectCsv(savedText)).toEqual(await inspectCsv(text));
  });

  it('is imported or refused with a message after any mutation', async () => {
    const property = fc.asyncProperty(mutateText(text), async mutatedText => {
      const application = openTestApplication();
      const message = await findRefusalMessage(importCsv(application, mutatedText));

      expect(application.stores.history.getValue().countWorkouts() > 0).toBe(!message);
    });
    await fc.assert(property, { seed: 7, numRuns: 60 });
  });
});

it.each([
  [
    'French',
    "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps\n2026-02-03 18:05:00,Push,31min,Bench Press,1,100,5",
  ],
  [
    '2017',
    'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes\n2017-02-03 18:05:00,Push,Bench Press,0,100,5,0,0,',
  ],
  [
    'FitNotes unit column',
    'Date,Exercise,Category,Weight,Weight Unit,Reps\n2026-02-03,Bench Press,Chest,100,kgs,5',
  ],
])('reads the %s layout', async (_description, text) => {
  expect(await inspectCsv(text)).toMatchObject({ matchedSetCount: 1, totalVolumeKg: 500 });
});

it('keeps a timed Hevy set whose set type is unknown', async () => {
  const header = 'start_time,exercise_title,set_type,weight_kg,reps,duration_seconds';

  const preview = await previewCsv(`${header}\n2026-02-03 18:05,Plank,isometric,,,60`);

  expect(preview.setCount).toBe(1);
});

it('numbers lines correctly in a file of many slices with multi-line notes', async () => {
  const text = `${createDailyCsv(12_000)}\n2026-01-01 18:00:00,"Two\nlines",Plank,1,0,1\nbad,Push,Plank,1,0,1`;

  const preview = await previewCsv(text);

  expect(preview).toMatchObject({ setCount: 12_001, skippedRows: [{ line: 12_004 }] });
});

it.each([
  ['soon,Push,Plank,1,0,1,', 'Line 3: “soon” isn’t a date. Save dates as year-month-day.'],
  ['2026-02-03,Push,,1,0,1,', 'Line 3: the exercise name is missing.'],
  ['2026-02-03,Push,Plank,1,8x,1,', 'Line 3: “8x” under Weight isn’t a number.'],
  [
    '2026-02-03,Push,Plank,1,82,5,5,Note',
    'Line 3: the row has more or fewer cells than the header.',
  ],
  ['2026-02-03,Push,Plank,1,100,1', 'Line 3: the row has more or fewer cells than the header.'],
])('lists the unreadable row %s with its line and cause', async (row, expectedMessage) => {
  const preview = await previewCsv(`${HEADER}\n2026-02-03,Push,Plank,1,0,1,\n${row}`);

  expect(preview.skippedRows.map(formatRowProblem)).toEqual([expectedMessage]);
});

it.each([
  ['an empty file', ' \n', 'The file is empty.'],
  ['a header alone', HEADER, 'The file has a header but no sets.'],
  ['another table', 'Name,Age\nA,3', 'no header row that Sinew knows'],
  ['a missing column', 'Date,Exercise,Weight,Time', 'The file has no “Reps” column.'],
  ['a repeated column', `${HEADER},Reps`, 'The file has two “Reps” columns.'],
  ['a workbook', 'PK\u0003\u0004', 'This is a spreadsheet'],
  ['Windows-1252 text', `${HEADER}\n2026-02-03,\uFFFDbung,Plank,1,0,1,`, 'isn’t UTF-8 text'],
  ['a backup', '{"app":"sinew"}', 'This is a Sinew backup.'],
  [
    'an unclosed quote',
    `${HEADER}\n2026-02-03,"A,B,1,0,1,\n2026-02-04,A,B,1,0,1,`,
    'Line 2 has a quotation mark',
  ],
  ['ambiguous dates', `${HEADER}\n03/02/2026,Push,Plank,1,0,1,`, 'The date “03/02/2026” on line 2'],
])('refuses %s and names the cause', async (_description, text, expectedMessage) => {
  expect(await findRefusalMessage(previewCsv(text))).toContain(expectedMessage);
});

it('refuses a file over 50 MB without reading it', async () => {
  const file = { name: 'large.csv', byteCount: 50 * 1024 * 1024 + 1, readText: jest.fn() };

  const message = await findRefusalMessage(previewImport(openTestApplication(), file));

  expect(message).toContain('larger than 50 MB');
  expect(file.readText).not.toHaveBeenCalled();
});
