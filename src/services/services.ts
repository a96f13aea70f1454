import type { WeightUnit } from '@/domain/units';
import type { Clock } from './clock';
import type { FileSharing } from './fileSharing';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStore } from './keyValueStore';

/** Everything that the app needs from the device. */
export type Services = {
  clock: Clock;
  /** Returns a new unique record id. */
  createId: () => string;
  fileSharing: FileSharing;
  /** Returns the weight unit of the phone's region. */
  getRegionalUnit: () => WeightUnit;
  haptics: Haptics;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  snapshotFiles: FileStore;
};
