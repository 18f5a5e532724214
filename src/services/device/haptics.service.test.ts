import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { createHapticsService } from './haptics.service';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

const playNativeTick = Platform.select({
  android: performAndroidHapticsAsync,
  ios: selectionAsync,
});

describe('createHapticsService', () => {
  it.each([
    [16, 1],
    [100, 2],
  ])('plays two ticks %d ms apart as %d', (intervalMs, expectedCount) => {
    jest.useFakeTimers();
    const haptics = createHapticsService();

    haptics.playTick();
    jest.advanceTimersByTime(intervalMs);
    haptics.playTick();

    expect(playNativeTick).toHaveBeenCalledTimes(expectedCount);
  });
});
