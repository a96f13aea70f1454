import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '@/services/keyValueStore';

const FILLER_BYTE_COUNT = 64 * 1024;

export function createMmkvStore(): KeyValueStore {
  // With the default strategy, one damaged byte silently empties the store.
  const mmkv = createMMKV({ id: 'sinew', recoveryStrategy: 'recover-on-error' });
  return {
    getString: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove(key) {
      // MMKV returns false both for an absent key and for a failed write.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`MMKV failed to remove key "${key}"`);
      }
    },
    getAllKeys: () => mmkv.getAllKeys(),
    clear() {
      // clearAll truncates the file, but leaves the values in its first page readable.
      mmkv.clearAll();
      mmkv.set('filler', '0'.repeat(FILLER_BYTE_COUNT));
      mmkv.clearAll();
    },
  };
}
