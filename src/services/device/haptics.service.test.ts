import { selectionAsync } from 'expo-haptics';

import { createHapticsService } from './haptics.service';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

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

    expect(selectionAsync).toHaveBeenCalledTimes(expectedCount);
  });
});
