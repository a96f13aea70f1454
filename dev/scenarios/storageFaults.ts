import { FORMAT_VERSION } from '@/data/formatVersion';
import { routinesRecord } from '@/data/recordDefinitions';
import type { Scenario } from './scenario';

export const addDamagedRecord: Scenario = (_application, { keyValueStore }) => {
  keyValueStore.set(routinesRecord.key, '[{"id":');
};

export const markAsNewerFormat: Scenario = (_application, { keyValueStore }) => {
  keyValueStore.set('format-version', String(FORMAT_VERSION + 1));
};
