import { FORMAT_VERSION } from '@/data/formatVersion';
import { routinesRecord } from '@/data/recordDefinitions';
import { FORMAT_VERSION_KEY } from '@/data/storageKeys';
import type { Scenario } from './scenario';

export const addDamagedRecord: Scenario = (_application, { keyValueStore }) => {
  keyValueStore.set(routinesRecord.key, '[{"id":');
};

export const markAsNewerFormat: Scenario = (_application, { keyValueStore }) => {
  keyValueStore.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION + 1));
};
