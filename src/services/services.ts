import type { WeightUnit } from '@/domain/units';
import type { Analytics } from './analytics';
import type { Clock } from './clock';
import type { FileSharing } from './fileSharing';
import type { FileStore } from './fileStore';
import type { Connectivity } from './connectivity';
import type { Haptics } from './haptics';
import type { HealthSource } from './healthSource';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStore } from './keyValueStore';
import type { NotificationScheduler } from './notificationScheduler';

/** Everything that the app needs from the device. */
export type Services = {
  analytics: Analytics;
  clock: Clock;
  connectivity: Connectivity;
  /** Returns a new unique record id. */
  createId: () => string;
  fileSharing: FileSharing;
  /** Returns the weight unit of the phone's region. */
  getRegionalUnit: () => WeightUnit;
  haptics: Haptics;
  healthSource: HealthSource;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  notificationScheduler: NotificationScheduler;
  /** Returns the bytes of the bundled 3D body, a GLB file. */
  readBodyModel: () => Promise<ArrayBuffer>;
  snapshotFiles: FileStore;
};
