import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '@/services/keepAwake';

// On Android both calls reject while the app has no activity.
export const nativeKeepAwake: KeepAwake = {
  activate: tag => void activateKeepAwakeAsync(tag).catch(console.warn),
  deactivate: tag => void deactivateKeepAwake(tag).catch(console.warn),
};
