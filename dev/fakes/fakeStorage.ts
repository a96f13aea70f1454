import { createFakeFileStore } from './fakeFileStore';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import type { FakeServices } from './fakeServices';

/** The serialised values of the key-value store and of its snapshot. */
export type StoredData = { entries: Map<string, string>; files: Map<string, string> };

/** Returns the storage services that read and write `data`. */
export function createFakeStorage(
  data: StoredData,
): Pick<FakeServices, 'keyValueStore' | 'snapshotFiles'> {
  return {
    keyValueStore: createFakeKeyValueStore(data.entries),
    snapshotFiles: createFakeFileStore(data.files),
  };
}
