import { isSameSite } from '@/helpers/site';
import type { Services } from '@/services';
import { GPS_PLACE_ID, setActivePlaceId } from '@/stores/location.store';
import { placesStore } from '@/stores/places.store';
import { setTemporarySite } from '@/stores/plan.store';
import type { NamedSite } from '@/types/location';

import { locateDevice, requestGpsPermission } from './gps';

export const activatePlace = (placeId: string): void => {
  setTemporarySite(null);
  void setActivePlaceId(placeId);
};

/** Resolves to whether access was granted, without waiting for the fix. */
export const activateCurrentPosition = async (
  services: Services,
): Promise<boolean> => {
  const isGranted = await requestGpsPermission(services);
  if (isGranted) {
    activatePlace(GPS_PLACE_ID);
    void locateDevice(services);
  }
  return isGranted;
};

/** Activates the saved place that equals `site`, or else `site` until the next launch. */
export const activateSite = (site: NamedSite): void => {
  const place = placesStore
    .getData()
    .places.find(
      (savedPlace) =>
        savedPlace.name === site.name && isSameSite(savedPlace, site),
    );
  if (place) activatePlace(place.id);
  else setTemporarySite(site);
};
