import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { createPickedFile } from '@dev/fakes/fakeFileSharing';
import { createFakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';
import { workoutArbitrary } from '@test/fixtures/arbitraries';
import { createInjuryFixture, createWorkoutFixture, NOW } from '@test/fixtures/workouts';
import { findRefusalMessage } from '@test/support/importCsv';
import { mutateText } from '@test/support/mutateText';
import { openTestApplication } from '@test/support/openTestApplication';
import { createBackup } from '@/application/backup/createBackup';
import { exportBackup } from '@/application/backup/exportData';
import { readBackupFile, restoreBackup } from '@/application/backup/restoreBackup';
import { deleteAllData } from '@/application/deleteAllData';
import { startProgram } from '@/application/programRuns';
import { CIRCUIT_TEMPLATES } from '@/content/circuits';

/** These files never change: every later version must open them. */
const readFixture = name =>
  readFileSync(path.join(__dirname, '../../../../test/fixtures/format-1', name), 'utf8');
const exportText = readFixture('export.json');
const { exportedAt, formatVersion, ...expectedRecords } = JSON.parse(exportText);

async function restoreText(application, text) {
  restoreBackup(application, await readBackupFile(createPickedFile('backup.json', text)));
}

describe('format 1', () => {
  it('opens a saved store whole', () => {
    const entries = new Map(Object.entries(JSON.parse(readFixture('store.json'))));

    const application = openTestApplication({ keyValueStore: createFakeKeyValueStore(entries) });

    expect(createBackup(application)).toMatchObject(expectedRecords);
    expect(application.stores.history.getValue().listRecords()).toContainEqual(
      expect.objectContaining({ exerciseId: 'barbell-bench-press', kind: 'maxWeight', value: 100 }),
    );
    expect(application.database.findUnrepairedDamage()).toBeUndefined();
  });

  it('restores a saved export whole', async () => {
    const application = openTestApplication();

    await restoreText(application, exportText);

    expect(createBackup(application)).toMatchObject(expectedRecords);
  });
});

it('exports every store that is not specific to the phone or derived', () => {
  const application = openTestApplication();
  const exportedNames = Object.keys(createBackup(application));

  const otherNames = Object.keys(application.stores).filter(name => !exportedNames.includes(name));

  expect(otherNames.sort()).toEqual([
    'catalog',
    'damageReport',
    'healthImportStatus',
    'history',
    'importBatches',
    'isMapHintDismissed',
    'lastExportTime',
    'time',
  ]);
});

it('gives back any store after export, deletion and restore', async () => {
  const property = fc.asyncProperty(
    fc.uniqueArray(workoutArbitrary, { selector: workout => workout.id }),
    fc.array(fc.string({ unit: 'binary' })),
    async (workouts, injuryNotes) => {
      const application = openTestApplication();
      const { stores, services } = application;
      await restoreText(application, exportText);
      stores.history.getValue().saveWorkouts(workouts);
      stores.injuries.updateValue(() => injuryNotes.map(note => createInjuryFixture({ note })));
      const expectedBackup = createBackup(application);
      await exportBackup(application);
      const [{ text }] = services.fileSharing.sharedFiles;

      deleteAllData(application);
      await restoreText(application, text);

      expect(createBackup(application)).toEqual(expectedBackup);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 50 });
});

it('restores a backup whose text has a replacement character', async () => {
  const application = openTestApplication();
  application.stores.injuries.updateValue(() => [createInjuryFixture({ note: 'Pasted \uFFFD' })]);
  await exportBackup(application);
  const otherPhone = openTestApplication();

  await restoreText(otherPhone, application.services.fileSharing.sharedFiles[0].text);

  expect(otherPhone.stores.injuries.getValue()).toMatchObject([{ note: 'Pasted \uFFFD' }]);
});

describe('restoring onto a phone with data', () => {
  it('leaves the phone’s health import on, with its own sync time', () => {
    const application = openTestApplication();
    const { settings } = application.stores;
    settings.updateValue(value => ({ ...value, healthImport: true, lastHealthSync: NOW }));

    restoreBackup(application, createBackup(openTestApplication()));

    expect(settings.getValue()).toMatchObject({ healthImport: true, lastHealthSync: NOW });
  });

  it('keeps the phone’s own workouts and its version of a shared one', async () => {
    const application = openTestApplication();
    const history = application.stores.history.getValue();
    const edited = { ...expectedRecords.workouts[0], name: 'Edited' };
    history.saveWorkouts([edited, createWorkoutFixture({ plank: [{}] })]);

    await restoreText(application, exportText);

    expect(history.countWorkouts()).toBe(expectedRecords.workouts.length + 1);
    expect(history.findWorkout(edited.id).name).toBe('Edited');
  });

  it('keeps the phone’s program as the only active one', async () => {
    const application = openTestApplication();
    const { templateId, startDate } = expectedRecords.programRuns[0];
    const run = startProgram(application, { templateId, startDate, exerciseSwaps: {} });

    await restoreText(application, exportText);

    const runs = application.stores.programRuns.getValue();
    expect(runs.filter(({ status }) => status === 'active')).toEqual([run]);
  });
});

const editExport = changes => JSON.stringify({ ...JSON.parse(exportText), ...changes });

it.each([
  ['a truncated backup', exportText.slice(0, -40), 'cut short'],
  ['another app’s JSON', '{"workouts":[]}', 'isn’t a Sinew backup'],
  ['a CSV file', 'Date,Exercise,Weight,Reps', 'isn’t a Sinew backup'],
  ['a newer backup', editExport({ formatVersion: 2 }), 'newer version of Sinew'],
  ['an invalid value', editExport({ injuries: [{ id: 'a' }] }), '“injuries[0].area”'],
  [
    'a time that no date can hold',
    editExport({ workouts: [{ ...expectedRecords.workouts[0], endedAt: 9e15 }] }),
    '“workouts[0].endedAt”',
  ],
  [
    'a circuit with no exercise',
    editExport({ hiitCircuits: [{ ...CIRCUIT_TEMPLATES[0], exerciseIds: [] }] }),
    '“hiitCircuits[0].exerciseIds”',
  ],
  [
    'an unknown program',
    editExport({ programRuns: [{ ...expectedRecords.programRuns[0], templateId: 'none' }] }),
    '“programRuns[0]”',
  ],
])('refuses %s with its cause', async (_description, text, expectedMessage) => {
  const message = await findRefusalMessage(restoreText(openTestApplication(), text));

  expect(message).toContain(expectedMessage);
});

it('restores a mutated backup, or refuses it and changes nothing', async () => {
  const property = fc.asyncProperty(mutateText(exportText), async text => {
    const application = openTestApplication();
    const { entries } = application.services.keyValueStore;
    const keyCount = entries.size;

    const message = await findRefusalMessage(restoreText(application, text));

    expect(entries.size === keyCount).toBe(message !== undefined);
  });
  await fc.assert(property, { seed: 5, numRuns: 400 });
});
