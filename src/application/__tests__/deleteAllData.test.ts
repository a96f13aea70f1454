import { createFakeServices } from '@dev/fakes/fakeServices';
import { addDemoHistory } from '@dev/scenarios/demoHistory';
import { openTestApplication } from '@test/support/openTestApplication';
import { completeSnapshot } from '@test/support/storage';
import { exportBackup } from '@/application/backup/exportData';
import { deleteAllData } from '@/application/deleteAllData';
import { StorageWriteError } from '@/data/errors';

async function openUsedApplication() {
  const application = openTestApplication();
  addDemoHistory(application, application.services);
  application.stores.settings.updateValue(settings => ({
    ...settings,
    unit: 'lb',
    analytics: false,
  }));
  await exportBackup(application);
  completeSnapshot(application);
  return application;
}

it('leaves no record in the store, no snapshot and no shared file', async () => {
  const application = await openUsedApplication();

  deleteAllData(application);

  const { keyValueStore, snapshotFiles, fileSharing } = application.services;
  expect(keyValueStore.getAllKeys().sort()).toEqual([
    'format-version',
    'settings',
    'snapshot-state',
  ]);
  expect(snapshotFiles.listFileNames()).toEqual([]);
  expect(fileSharing.sharedFiles).toEqual([]);
});

it('is not repaired at the next launch', async () => {
  const application = await openUsedApplication();

  deleteAllData(application);

  expect(openTestApplication(application.services).stores.history.getValue().countWorkouts()).toBe(
    0,
  );
});

it('resets the settings apart from an analytics opt-out', async () => {
  const application = await openUsedApplication();

  deleteAllData(application);

  expect(application.stores.settings.getValue()).toMatchObject({ unit: 'kg', analytics: false });
});

it.each([
  ['fileSharing', 'removeSharedFiles'],
  ['snapshotFiles', 'removeAllFiles'],
  ['keyValueStore', 'clear'],
])('reports a failure of %s.%s as a failed write', (serviceName, methodName) => {
  const services = createFakeServices();
  services[serviceName][methodName] = () => {
    throw new Error('Simulated file system failure');
  };

  expect(() => deleteAllData(openTestApplication(services))).toThrow(StorageWriteError);
});
