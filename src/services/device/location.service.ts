import * as Location from 'expo-location';

import type { LocationService } from '../location';
import { toPermissionState } from './permission-state';

export const createLocationService = (): LocationService => ({
  getPermission: async () =>
    toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await Location.requestForegroundPermissionsAsync()),
  getPosition: async () => {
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
  },
});
