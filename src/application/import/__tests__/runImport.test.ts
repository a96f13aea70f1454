import { getExercise } from '@test/fixtures/workouts';
import { createDailyCsv, importCsv, readSample } from '@test/support/importCsv';
import { openTestApplication } from '@test/support/openTestApplication';
import { undoImport } from '@/application/import/undoImport';
import { StorageWriteError } from '@/data/errors';
import { listSets } from '@/domain/workout';

const HEADER = 'Date,Workout Name,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,RPE';

/** Each row gives the cells from the exercise name on. */
function createCsv(rows, start = '2026-02-03 18:05:00') {
  return [HEADER, ...rows.map(row => `${start},Push,${row}`)].join('\n');
}

async function importRows(rows, options?) {
  const application = openTestApplication();
  const result = await importCsv(application, createCsv(rows), options);
  return { ...result, stores: application.stores, sets: result.workouts.flatMap(listSets) };
}

describe('sets', () => {
  it.each([
    ['a warm-up', 'Bench Press,W,60,8,0,0,', { kind: 'warmup', technique: null }],
    ['a drop set', 'Bench Press,D,60,8,0,0,', { kind: 'working', technique: 'drop' }],
    ['an RPE', 'Bench Press,1,60,8,0,0,7.5', { rpe: 7.5 }],
    ['a timed hold', 'Plank,1,0,0,0,60,', { reps: 1, durationSec: 60 }],
    ['cardio', 'Running,1,0,0,5,1800,', { reps: 0, durationSec: 1800, note: 'Distance: 5' }],
    ['negative assistance', 'Pull Up (Assisted),1,-20,8,0,0,', { weightKg: 20, note: '' }],
    [
      'assistance of an exercise that records added load',
      'Band Assisted Pull Up,1,20,8,0,0,',
      { weightKg: 0, note: '20 kg' },
    ],
    ['reps over the limit', 'Push Up,1,0,150,0,0,', { reps: 100, note: '× 150' }],
    ['a weight over the limit', 'Leg Press,1,1200,5,0,0,', { weightKg: 1000, note: '1200 kg' }],
    ['a localised set type', 'Bench Press,É,60,8,0,0,', { note: 'Set Order: É' }],
  ])('maps %s', async (_description, row, expectedSet) => {
    expect((await importRows([row])).sets).toMatchObject([expectedSet]);
  });

  it('lists a value that it moved to a note, with its line', async () => {
    const { report } = await importRows(['Push Up,1,0,20,0,0,', 'Push Up,2,0,150,0,0,']);

    expect(report.adjustments).toEqual([{ line: 3, text: '× 150' }]);
  });

  it('converts weights from the unit that the user states', async () => {
    const { sets } = await importRows(['Bench Press,1,180,5,0,0,'], { unit: 'lb' });

    expect(sets[0].weightKg).toBeCloseTo(81.6466, 4);
  });

  it('keeps the rest time and note of Strong’s annotation rows on the exercise', async () => {
    const { workouts } = await importCsv(openTestApplication(), readSample('strong-comma.csv'));

    expect(workouts[0].exercises[0]).toMatchObject({
      restSec: 120,
      note: 'Pause on chest\nGrip at rings',
    });
  });

  it('treats Hevy’s superset 0 as a group', async () => {
    const { workouts } = await importCsv(openTestApplication(), readSample('hevy-kg.csv'));

    const supersetIds = workouts[2].exercises.map(exercise => exercise.supersetId);
    expect(supersetIds.slice(0, 4)).toEqual([null, null, '0', '0']);
  });
});

describe('exercises', () => {
  const slowBenchRow = 'Slow Barbell Bench Press,1,100,5,0,0,';

  it('suggests a similar exercise without applying it', async () => {
    const { preview, stores } = await importRows([slowBenchRow]);

    expect(preview.unknownExercises[0].suggestion.id).toBe('barbell-bench-press');
    expect(stores.customExercises.getValue()).toMatchObject([{ name: 'Slow Barbell Bench Press' }]);
  });

  it('applies a confirmed match', async () => {
    const confirmedMatches = new Map([
      ['Slow Barbell Bench Press', getExercise('barbell-bench-press')],
    ]);

    const { workouts } = await importRows([slowBenchRow], { confirmedMatches });

    expect(workouts[0].exercises[0].exerciseId).toBe('barbell-bench-press');
  });

  it('lists unknown exercises with the most sets first, merging spellings', async () => {
    const { preview } = await importRows([
      'Tire flip,1,9,5,0,0,',
      'Log toss,1,9,5,0,0,',
      'log tosses,1,9,5,0,0,',
    ]);

    expect(preview.unknownExercises).toMatchObject([{ setCount: 2 }, { name: 'Tire flip' }]);
  });

  it('counts no volume for an unknown assisted exercise', async () => {
    const { stores } = await importRows(['Muscle Up (Assisted),1,30,5,0,0,']);

    expect(stores.history.getValue().listRecords()).toMatchObject([{ kind: 'maxReps' }]);
  });
});

describe('a second import', () => {
  const rows = ['Bench Press,1,100,5,0,0,'];

  it.each([
    ['the same file', '2026-02-03 18:05:30', 1],
    ['the file with its seconds dropped', '2026-02-03 18:05', 1],
    ['an export made in another time zone', '2026-02-04 02:05:30', 1],
    ['the same workout a day later', '2026-02-04 18:05:30', 2],
  ])(
    'of %s, which starts at %s, leaves %d in the Log',
    async (_description, start, expectedCount) => {
      const application = openTestApplication();
      await importCsv(application, createCsv(rows, '2026-02-03 18:05:30'));

      const { workouts } = await importCsv(application, createCsv(rows, start));

      expect(workouts).toHaveLength(expectedCount);
    },
  );
});

it('undoes an import and its custom exercises, and leaves an earlier import', async () => {
  const application = openTestApplication();
  await importCsv(application, createDailyCsv(2));
  const { report } = await importCsv(application, readSample('hevy-kg.csv'));

  undoImport(application, report.batch);

  expect(application.stores.history.getValue().countWorkouts()).toBe(2);
  expect(application.stores.customExercises.getValue()).toEqual([]);
});

it('keeps a workout that a later import added again when the first import is undone', async () => {
  const application = openTestApplication();
  const history = application.stores.history.getValue();
  const { report, workouts } = await importCsv(application, createDailyCsv(2));
  history.removeWorkouts([workouts[0].id]);
  await importCsv(application, createDailyCsv(2));

  undoImport(application, report.batch);

  expect(history.listAllWorkouts()).toEqual([workouts[0]]);
});

it('imports all or nothing, whichever write a kill or a full disk stops', async () => {
  const text = createDailyCsv(160);
  let hasFailed = true;
  for (let writeCount = 0; hasFailed; writeCount += 1) {
    const application = openTestApplication();
    const { keyValueStore } = application.services;
    keyValueStore.failWritesAfter(writeCount);

    const result = await importCsv(application, text).catch(error => error);

    hasFailed = result instanceof StorageWriteError;
    keyValueStore.allowWrites();
    const history = openTestApplication(application.services).stores.history.getValue();
    expect(history.listAllWorkouts()).toHaveLength(hasFailed ? 0 : 160);
  }
});
