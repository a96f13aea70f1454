import { FORMAT_VERSION } from '@/data/formatVersion';
import { routinesRecord } from '@/data/recordDefinitions';
import { FORMAT_VERSION_KEY } from '@/data/storageKeys';
import type { Scenario } from './scenario';

export const addDamagedRecord: Scenario = (_application, { keyValueStore }) => {
  keyValueStore.set(routinesRecord.key, '[{"id":');
};

/** Empties the store once its snapshot is complete, so that the launch restores it. */
export const emptyStore: Scenario = ({ database }, { keyValueStore }) => {
  let hasMoreKeys = true;
  while (hasMoreKeys) {
    hasMoreKeys = database.updateSnapshot();
  }
  keyValueStore.clear();
};

export const markAsNewerFormat: Scenario = (_application, { keyValueStore }) => {
  keyValueStore.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION + 1));
};
