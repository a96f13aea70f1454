export type HapticEffect = 'selection' | 'setDone' | 'success' | 'countdown' | 'phaseChange';

export type Haptics = { play: (effect: HapticEffect) => void };
