import Papa from 'papaparse';
import { createWorkoutFixture, NOW } from '@test/fixtures/workouts';
import { importCsv } from '@test/support/importCsv';
import { openTestApplication } from '@test/support/openTestApplication';
import { exportWorkoutCsv, isExportOverdue } from '@/application/backup/exportData';
import { HOUR_MS } from '@/domain/calendar';

const DAY_MS = 24 * HOUR_MS;

function openWithWorkout(workout) {
  const application = openTestApplication();
  application.stores.history.getValue().saveWorkouts([workout]);
  return application;
}

async function exportCsv(workout) {
  const application = openWithWorkout(workout);
  await exportWorkoutCsv(application);
  return application.services.fileSharing.sharedFiles[0].text;
}

it.each(['=1+1', '+1', '-felt heavy', '@home', '=A1\nsecond line'])(
  'keeps the text %j from becoming a formula in the CSV export',
  async text => {
    const csv = await exportCsv(createWorkoutFixture({ plank: [{ note: text }] }, { name: text }));

    const [row] = Papa.parse(csv, { header: true }).data;
    expect(row).toMatchObject({ 'Workout Name': `'${text}`, 'Set Notes': `'${text}` });
  },
);

it('exports a CSV file that the importer reads back', async () => {
  const sets = [
    { kind: 'warmup', weightKg: 60 },
    { weightKg: 82.25, rpe: 8.5, technique: 'failure', note: '-1 rep, "slow"' },
  ];
  const csv = await exportCsv(createWorkoutFixture({ 'barbell-bench-press': sets }));

  const { workouts } = await importCsv(openTestApplication(), csv);

  expect(workouts).toMatchObject([
    { endedAt: NOW, exercises: [{ exerciseId: 'barbell-bench-press', sets }] },
  ]);
});

it.each([
  [29, null, false],
  [30, null, true],
  [30, NOW - 31 * DAY_MS, true],
  [30, NOW - 29 * DAY_MS, false],
])(
  'with a workout %d days old and the last export at %s, reminds: %s',
  (daysAgo, lastExportTime, expected) => {
    const workout = createWorkoutFixture({ plank: [{}] }, { startedAt: NOW - daysAgo * DAY_MS });
    const history = openWithWorkout(workout).stores.history.getValue();

    expect(isExportOverdue(history, lastExportTime, '2027-01-13')).toBe(expected);
  },
);
