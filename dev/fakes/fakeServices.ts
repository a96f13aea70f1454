import { systemClock } from '@/services/clock';
import type { HapticEffect, Haptics } from '@/services/haptics';
import type { KeepAwake } from '@/services/keepAwake';
import type { Services } from '@/services/services';
import { createFakeFileSharing, type FakeFileSharing } from './fakeFileSharing';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import {
  createFakeAnalytics,
  createFakeConnectivity,
  type FakeAnalytics,
  type FakeConnectivity,
} from './fakeAnalytics';
import { createFakeHealthSource, type FakeHealthSource } from './fakeHealthSource';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './fakeKeyValueStore';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './fakeNotificationScheduler';

type FakeHaptics = Haptics & { playedEffects: HapticEffect[] };
type FakeKeepAwake = KeepAwake & { activeTags: Set<string> };

export type FakeServices = Services & {
  fileSharing: FakeFileSharing;
  analytics: FakeAnalytics;
  connectivity: FakeConnectivity;
  haptics: FakeHaptics;
  healthSource: FakeHealthSource;
  keepAwake: FakeKeepAwake;
  keyValueStore: FakeKeyValueStore;
  notificationScheduler: FakeNotificationScheduler;
  snapshotFiles: FakeFileStore;
};

function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, play: effect => playedEffects.push(effect) };
}

function createFakeKeepAwake(): FakeKeepAwake {
  const activeTags = new Set<string>();
  return {
    activeTags,
    activate: tag => activeTags.add(tag),
    deactivate: tag => activeTags.delete(tag),
  };
}

/** The random prefix keeps ids unique across restarts that share a store. */
function createIdGenerator(): () => string {
  const prefix = Math.random().toString(36).slice(2, 10);
  let idCount = 0;
  return () => `${prefix}-${(idCount += 1)}`;
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return {
    analytics: createFakeAnalytics(),
    clock: systemClock,
    connectivity: createFakeConnectivity(),
    createId: createIdGenerator(),
    fileSharing: createFakeFileSharing(),
    getRegionalUnit: () => 'kg',
    haptics: createFakeHaptics(),
    healthSource: createFakeHealthSource(),
    keepAwake: createFakeKeepAwake(),
    keyValueStore: createFakeKeyValueStore(),
    notificationScheduler: createFakeNotificationScheduler(),
    snapshotFiles: createFakeFileStore(),
    readBodyModel: () => Promise.reject(new Error('readBodyModel must be passed in overrides')),
    ...overrides,
  };
}
