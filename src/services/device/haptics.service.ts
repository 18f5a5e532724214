import { selectionAsync } from 'expo-haptics';

import type { HapticsService } from '../haptics';

/** Faster ticks merge into a continuous vibration. */
const MIN_TICK_INTERVAL_MS = 60;

export const createHapticsService = (): HapticsService => {
  let lastTickMs = -Infinity;
  return {
    playTick: () => {
      const nowMs = performance.now();
      if (nowMs - lastTickMs < MIN_TICK_INTERVAL_MS) return;
      lastTickMs = nowMs;
      void selectionAsync();
    },
  };
};
