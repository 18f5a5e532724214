import {
  AndroidHaptics,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticsService } from '../haptics';

/** Faster ticks merge into a continuous vibration. */
const MIN_TICK_INTERVAL_MS = 60;

/** On Android `selectionAsync` runs the motor for 50 ms, which is no tick. */
const playNativeTick = (): Promise<void> =>
  Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
    : selectionAsync();

export const createHapticsService = (): HapticsService => {
  let lastTickMs = -Infinity;
  return {
    playTick: () => {
      const nowMs = performance.now();
      if (nowMs - lastTickMs < MIN_TICK_INTERVAL_MS) return;
      lastTickMs = nowMs;
      void playNativeTick();
    },
  };
};
