import type { Observer } from '@/astronomy';
import { MINUTE_MS } from '@/helpers/duration';
import { rejectAfterTimeout } from '@/helpers/timeout';
import type { Services } from '@/services';
import type { DevicePosition } from '@/services/location';
import {
  endGpsRequest,
  setGpsPermission,
  startGpsRequest,
  useGpsStore,
} from '@/stores/gps.store';
import { locationStore, setLastGps } from '@/stores/location.store';
import { placesStore } from '@/stores/places.store';

/** A first satellite fix without network assistance can take over a minute. */
export const GPS_TIMEOUT_MS = 2 * MINUTE_MS;

/** Identifies a cell of about 100 m. */
const getGridCell = ({ lat, lon }: Observer): string =>
  `${lat.toFixed(3)} ${lon.toFixed(3)}`;

/** Spares a launch at an unchanged position from loading the boundary index. */
const getStoredTimezone = (position: Observer): string | null => {
  const { lastGps } = locationStore.getData();
  return lastGps && getGridCell(lastGps) === getGridCell(position)
    ? lastGps.timezone
    : null;
};

/** Rejects if the time zone lookup fails. */
const storeFix = async (
  { clock, findTimezone }: Services,
  position: DevicePosition,
): Promise<void> => {
  const { lat, lon, accuracyM } = position;
  const timezone =
    getStoredTimezone(position) ?? (await findTimezone(position));
  const at = new Date(clock.getValue()).toISOString();
  void setLastGps({ lat, lon, accuracyM, timezone, at });
};

const requestFix = async (
  services: Services,
): Promise<DevicePosition | null> => {
  let position: DevicePosition | null = null;
  try {
    position = await rejectAfterTimeout(
      services.location.getPosition(GPS_TIMEOUT_MS),
      GPS_TIMEOUT_MS,
    );
    await storeFix(services, position);
    endGpsRequest(null);
  } catch {
    endGpsRequest(position ? 'noTimezone' : 'noPosition');
  }
  return position;
};

/**
 * Stores a new fix and returns its position, or null if there is none.
 * Concurrent calls share one request.
 */
export const locateDevice = (
  services: Services,
): Promise<DevicePosition | null> => {
  const { activeRequest } = useGpsStore.getState();
  if (activeRequest) return activeRequest;

  const request = requestFix(services);
  startGpsRequest(request);
  return request;
};

/**
 * Prompts for location access, or opens the system settings if the system no
 * longer prompts. Resolves to whether access is granted.
 */
export const requestGpsPermission = async ({
  location,
  system,
}: Services): Promise<boolean> => {
  const wasBlocked = useGpsStore.getState().permission === 'blocked';
  const permission = await location.requestPermission();
  setGpsPermission(permission);
  if (wasBlocked && permission === 'blocked') system.openSettings();
  return permission === 'granted';
};

/** Rereads the permission, and the position if it is in use. Never prompts. */
export const refreshGps = async (services: Services): Promise<void> => {
  const permission = await services.location.getPermission();
  setGpsPermission(permission);

  const { activePlaceId } = locationStore.getData();
  const isGpsActive = !placesStore
    .getData()
    .places.some(({ id }) => id === activePlaceId);
  if (permission === 'granted' && isGpsActive) await locateDevice(services);
};
