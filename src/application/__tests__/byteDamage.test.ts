import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { createFakeFileStore } from '@dev/fakes/fakeFileStore';
import { createFakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';
import { NOW } from '@test/fixtures/workouts';
import { openTestApplication } from '@test/support/openTestApplication';
import { completeSnapshot } from '@test/support/storage';
import { createBackup } from '@/application/backup/createBackup';
import { restoreBackup } from '@/application/backup/restoreBackup';
import { computeTrainingState, readTrainingSources } from '@/application/trainingState';
import { readLogPages } from '@/application/workoutLog';
import { formatBackup, parseBackup } from '@/data/backup/backup';

const backup = parseBackup(
  readFileSync(path.join(__dirname, '../../../test/fixtures/format-1/export.json'), 'utf8'),
);
const intactApplication = openTestApplication();
restoreBackup(intactApplication, backup);
completeSnapshot(intactApplication);
const { keyValueStore, snapshotFiles } = intactApplication.services;

const damageArbitrary = fc.record({
  key: fc.constantFrom(...keyValueStore.entries.keys()),
  isInKey: fc.boolean(),
  offset: fc.nat(),
  character: fc.constantFrom(...'x09-"'),
});

/** Replaces one character of a key or of its value, and launches the app. */
function openDamagedApplication({ key, isInKey, offset, character }) {
  const damageText = text => [...text].with(offset % [...text].length, character).join('');
  const entries = new Map(keyValueStore.entries);
  const text = entries.get(key);
  entries.delete(key);
  entries.set(isInKey ? damageText(key) : key, isInKey ? text : damageText(text));
  return openTestApplication({
    keyValueStore: createFakeKeyValueStore(entries),
    snapshotFiles: createFakeFileStore(new Map(snapshotFiles.files)),
  });
}

function assertForAnyDamage(assertApplication) {
  const property = fc.property(damageArbitrary, damage => {
    assertApplication(openDamagedApplication(damage));
  });
  fc.assert(property, { seed: 7, numRuns: 1000 });
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('reads the Map and the Log after damage to any one character', () => {
  assertForAnyDamage(({ stores }) => {
    const sources = readTrainingSources(stores, NOW);

    expect(() => [computeTrainingState(sources), readLogPages(sources, 1)]).not.toThrow();
  });
});

it('exports a restorable backup of every workout after damage to any one character', () => {
  assertForAnyDamage(application => {
    const { workouts } = parseBackup(formatBackup(createBackup(application)));

    expect(workouts).toHaveLength(backup.workouts.length);
  });
});
