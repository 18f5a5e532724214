import { createId } from '@/helpers/id';
import { i18n } from '@/i18n';
import type { Services } from '@/services';
import {
  GPS_PLACE_ID,
  locationStore,
  setActivePlaceId,
} from '@/stores/location.store';
import {
  insertPlace,
  placesStore,
  removePlace,
  replacePlace,
} from '@/stores/places.store';
import { showToast } from '@/stores/toast.store';
import { MAX_PLACE_COUNT, type Place } from '@/types/location';

import { activatePlace } from './active-location';
import { refreshGps } from './gps';

export type PlaceValues = Omit<Place, 'id' | 'createdAt' | 'updatedAt'>;

export const isPlaceLimitReached = (): boolean =>
  placesStore.getData().places.length >= MAX_PLACE_COUNT;

/** Returns false, and tells the user why, if `MAX_PLACE_COUNT` is reached. */
const insertWithinLimit = (place: Place): boolean => {
  if (isPlaceLimitReached()) {
    showToast({
      kind: 'error',
      message: i18n.t('locations.limit.message', { maxCount: MAX_PLACE_COUNT }),
    });
    return false;
  }
  void insertPlace(place);
  return true;
};

/** Saves a new place and activates it. Returns false at the limit. */
export const addPlace = ({ clock }: Services, values: PlaceValues): boolean => {
  const nowMs = clock.getValue();
  const id = createId(nowMs);
  const createdAt = new Date(nowMs).toISOString();
  const place = { ...values, id, createdAt, updatedAt: createdAt };
  const isInserted = insertWithinLimit(place);
  if (isInserted) activatePlace(id);
  return isInserted;
};

export const updatePlace = async (
  { clock }: Services,
  place: Place,
  values: PlaceValues,
): Promise<void> => {
  const updatedAt = new Date(clock.getValue()).toISOString();
  const isSaved = await replacePlace({ ...place, ...values, updatedAt });
  if (isSaved)
    showToast({ kind: 'success', message: i18n.t('locations.saved') });
};

const isActivePlaceId = (placeId: string): boolean =>
  locationStore.getData().activePlaceId === placeId;

/** Offers undo. If `place` is active, the current position takes over. */
export const deletePlace = (services: Services, place: Place): void => {
  const wasActive = isActivePlaceId(place.id);
  void removePlace(place.id);
  if (wasActive) {
    void setActivePlaceId(GPS_PLACE_ID);
    void refreshGps(services);
  }

  const restorePlace = () => {
    const isInserted = insertWithinLimit(place);
    if (isInserted && wasActive && isActivePlaceId(GPS_PLACE_ID))
      void setActivePlaceId(place.id);
  };
  showToast({
    kind: 'info',
    message: i18n.t('locations.deleted', { name: place.name }),
    action: { label: i18n.t('common.undo'), onPress: restorePlace },
  });
};
