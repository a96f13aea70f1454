import { systemClock } from '@/services/clock';
import type { HapticEffect, Haptics } from '@/services/haptics';
import type { KeepAwake } from '@/services/keepAwake';
import type { Services } from '@/services/services';
import { createFakeFileSharing, type FakeFileSharing } from './fakeFileSharing';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './fakeKeyValueStore';

type FakeHaptics = Haptics & { playedEffects: HapticEffect[] };
type FakeKeepAwake = KeepAwake & { activeTags: Set<string> };

export type FakeServices = Services & {
  fileSharing: FakeFileSharing;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  keyValueStore: FakeKeyValueStore;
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
    clock: systemClock,
    createId: createIdGenerator(),
    fileSharing: createFakeFileSharing(),
    getRegionalUnit: () => 'kg',
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    keyValueStore: createFakeKeyValueStore(),
    snapshotFiles: createFakeFileStore(),
    ...overrides,
  };
}
