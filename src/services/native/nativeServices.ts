import { getRandomValues } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { v4 as createUuid } from 'uuid';
import { discardingAnalytics } from '@/services/analytics';
import { systemClock } from '@/services/clock';
import type { Services } from '@/services/services';
import { createMmkvStore } from './mmkvStore';
import { readBundledBodyModel } from './nativeBodyModel';
import { createNativeFileSharing } from './nativeFileSharing';
import { createNativeFileStore } from './nativeFileStore';
import { createNativeConnectivity } from './nativeConnectivity';
import { nativeHaptics } from './nativeHaptics';
import { nativeHealthSource } from './nativeHealthSource';
import { nativeKeepAwake } from './nativeKeepAwake';
import { nativeNotificationScheduler } from './nativeNotificationScheduler';

const UUID_BYTE_COUNT = 16;

export function createNativeServices(): Services {
  return {
    analytics: discardingAnalytics,
    clock: systemClock,
    connectivity: createNativeConnectivity(),
    // Hermes has no global crypto, so uuid needs its random bytes passed in.
    createId: () => createUuid({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
    fileSharing: createNativeFileSharing(),
    getRegionalUnit: () => (getLocales()[0].measurementSystem === 'us' ? 'lb' : 'kg'),
    haptics: nativeHaptics,
    healthSource: nativeHealthSource,
    keepAwake: nativeKeepAwake,
    keyValueStore: createMmkvStore(),
    notificationScheduler: nativeNotificationScheduler,
    readBodyModel: readBundledBodyModel,
    snapshotFiles: createNativeFileStore(new Directory(Paths.document, 'snapshot')),
  };
}
