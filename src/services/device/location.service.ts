import * as Location from 'expo-location';

import { SECOND_MS } from '@/helpers/duration';

import type { DevicePosition, LocationService } from '../location';
import { toPermissionState } from './permission-state';

const RETRY_DELAY_MS = SECOND_MS;

const readPosition = async (): Promise<DevicePosition> => {
  const { coords } = await Location.getCurrentPositionAsync({
    // Lower settings rely on cell towers and Wi-Fi instead of satellites.
    accuracy: Location.Accuracy.High,
    // Android would otherwise refuse a fix until network location is enabled.
    mayShowUserSettingsDialog: false,
  });
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    elevationM: coords.altitude,
  };
};

/** Both platforms end one attempt sooner than a first offline fix can take. */
const readPositionUntil = async (
  deadlineMs: number,
): Promise<DevicePosition> => {
  try {
    return await readPosition();
  } catch (error) {
    const canRetry =
      Date.now() < deadlineMs && (await Location.hasServicesEnabledAsync());
    if (!canRetry) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return readPositionUntil(deadlineMs);
  }
};

export const createLocationService = (): LocationService => ({
  getPermission: async () =>
    toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await Location.requestForegroundPermissionsAsync()),
  getPosition: (retryDurationMs) =>
    readPositionUntil(Date.now() + retryDurationMs),
});
