import type { Observer } from '@/astronomy';
import type { LocationService } from '@/services/location';
import type { PermissionState } from '@/services/permission';

import { type ScenarioStore, waitForState } from './scenario-store';

export interface LocationScenario {
  /** A request turns `undetermined` into `granted` and changes no other value. */
  locationPermission: PermissionState;
  gpsSignal: 'fixed' | 'searching' | 'unavailable';
  gpsCoordinates: Observer;
  gpsAccuracyM: number;
}

export const DEFAULT_LOCATION_SCENARIO: LocationScenario = {
  locationPermission: 'granted',
  gpsSignal: 'fixed',
  gpsCoordinates: { lat: 38.73, lon: -109.59 },
  gpsAccuracyM: 8,
};

const GPS_ELEVATION_M = 1540;

export const createFakeLocation = (
  scenario: ScenarioStore<LocationScenario>,
): LocationService => ({
  getPermission: async () => scenario.getState().locationPermission,
  requestPermission: async () => {
    if (scenario.getState().locationPermission === 'undetermined') {
      scenario.setState({ locationPermission: 'granted' });
    }
    return scenario.getState().locationPermission;
  },
  getPosition: async () => {
    const { gpsSignal, gpsCoordinates, gpsAccuracyM } = await waitForState(
      scenario,
      (state) => state.gpsSignal !== 'searching',
    );
    if (gpsSignal === 'unavailable')
      throw new Error('gpsSignal is "unavailable"');
    return {
      ...gpsCoordinates,
      accuracyM: gpsAccuracyM,
      elevationM: GPS_ELEVATION_M,
    };
  },
});
