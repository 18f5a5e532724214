import type { Observer } from '@/astronomy';
import { MINUTE_MS } from '@/helpers/duration';
import { rejectAfterTimeout } from '@/helpers/timeout';
import type { Services } from '@/services';
import type { DevicePosition } from '@/services/location';
import {
  setGpsPermission,
  setGpsStatus,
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

/** Stores a new fix and returns its position, or null if there is none. */
export const locateDevice = async ({
  clock,
  findTimezone,
  location,
}: Services): Promise<DevicePosition | null> => {
  setGpsStatus('locating');
  try {
    const position = await rejectAfterTimeout(
      location.getPosition(),
      GPS_TIMEOUT_MS,
    );
    const { lat, lon, accuracyM } = position;
    const timezone =
      getStoredTimezone(position) ?? (await findTimezone(position));
    const at = new Date(clock.getValue()).toISOString();
    void setLastGps({ lat, lon, accuracyM, timezone, at });
    setGpsStatus('located');
    return position;
  } catch {
    setGpsStatus('failed');
    return null;
  }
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
  const isLocating = useGpsStore.getState().status === 'locating';
  if (permission === 'granted' && isGpsActive && !isLocating)
    await locateDevice(services);
};
