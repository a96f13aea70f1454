import type { KeyValueStore } from '@/services/keyValueStore';

export type FakeKeyValueStore = KeyValueStore & {
  entries: Map<string, string>;
  /** Lets `writeCount` more writes succeed, then fails every write, as a full disk or a kill does. */
  failWritesAfter: (writeCount: number) => void;
  allowWrites: () => void;
};

export function createFakeKeyValueStore(entries = new Map<string, string>()): FakeKeyValueStore {
  let remainingWriteCount = Infinity;

  function countWrite(key: string): void {
    if (remainingWriteCount <= 0) {
      throw new Error(`Simulated failure to write key "${key}"`);
    }
    remainingWriteCount -= 1;
  }

  return {
    entries,
    getString: key => entries.get(key),
    set(key, value) {
      countWrite(key);
      entries.set(key, value);
    },
    remove(key) {
      countWrite(key);
      entries.delete(key);
    },
    getAllKeys: () => [...entries.keys()],
    clear: () => entries.clear(),
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
    allowWrites() {
      remainingWriteCount = Infinity;
    },
  };
}

/** Keeps `store` across page reloads, so that a reload in the browser acts as an app restart. */
export function persistInLocalStorage(store: FakeKeyValueStore): void {
  const storageKey = 'sinew-development-store';
  const storedEntries = JSON.parse(localStorage.getItem(storageKey) ?? '[]') as [string, string][];
  storedEntries.forEach(([key, value]) => store.entries.set(key, value));
  addEventListener('pagehide', () =>
    localStorage.setItem(storageKey, JSON.stringify([...store.entries])),
  );
}
