import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import type { HapticEffect, Haptics } from '@/services/haptics';

const ANDROID_PHASE_VIBRATION_MS = 400;

async function playPhaseChange(): Promise<void> {
  // Android's heaviest haptic lasts 60 ms, which is too weak to feel during exercise.
  if (Platform.OS === 'android') {
    Vibration.vibrate(ANDROID_PHASE_VIBRATION_MS);
  } else {
    await notificationAsync(NotificationFeedbackType.Warning);
  }
}

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  setDone: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  countdown: () => impactAsync(ImpactFeedbackStyle.Heavy),
  phaseChange: playPhaseChange,
};

export const nativeHaptics: Haptics = {
  play: effect => void EFFECT_PLAYERS[effect]().catch(console.warn),
};
