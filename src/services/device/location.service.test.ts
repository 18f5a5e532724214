import {
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
} from 'expo-location';

import { createLocationService } from './location.service';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

const RETRY_DURATION_MS = 60_000;
const NO_FIX_ERROR = new Error('Current location is unavailable');

/** Resolves to the position or to the error. */
const settleRequest = async () => {
  const result = createLocationService()
    .getPosition(RETRY_DURATION_MS)
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(RETRY_DURATION_MS);
  return result;
};

describe('getPosition', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    getCurrentPositionAsync.mockRejectedValue(NO_FIX_ERROR);
    hasServicesEnabledAsync.mockResolvedValue(true);
  });

  it('retries an attempt that ends without a fix', async () => {
    getCurrentPositionAsync
      .mockRejectedValueOnce(NO_FIX_ERROR)
      .mockResolvedValueOnce({
        coords: { latitude: 48, longitude: 11, accuracy: 8, altitude: 540 },
      });

    expect(await settleRequest()).toEqual({
      lat: 48,
      lon: 11,
      accuracyM: 8,
      elevationM: 540,
    });
  });

  it('rejects after retryDurationMs', async () => {
    expect(await settleRequest()).toBe(NO_FIX_ERROR);
  });

  it('does not retry while location is switched off', async () => {
    hasServicesEnabledAsync.mockResolvedValue(false);
    await settleRequest();
    expect(getCurrentPositionAsync).toHaveBeenCalledTimes(1);
  });
});
