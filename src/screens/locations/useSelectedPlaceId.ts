import { useGpsStore } from '@/stores/gps.store';
import { GPS_PLACE_ID, locationStore } from '@/stores/location.store';
import { placesStore } from '@/stores/places.store';
import { usePlanStore } from '@/stores/plan.store';

/** Returns a place id, `GPS_PLACE_ID`, or null if no listed location is in use. */
export const useSelectedPlaceId = (): string | null => {
  const hasTemporarySite = usePlanStore((plan) => plan.temporarySite !== null);
  const activePlaceId = locationStore.useData((data) => data.activePlaceId);
  const isPlaceActive = placesStore.useData(({ places }) =>
    places.some(({ id }) => id === activePlaceId),
  );
  const isGpsGranted = useGpsStore((gps) => gps.permission === 'granted');

  if (hasTemporarySite) return null;
  if (isPlaceActive) return activePlaceId;
  return isGpsGranted ? GPS_PLACE_ID : null;
};
