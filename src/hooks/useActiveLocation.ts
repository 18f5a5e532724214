import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useGpsStore } from '@/stores/gps.store';
import { locationStore } from '@/stores/location.store';
import { placesStore } from '@/stores/places.store';
import { usePlanStore } from '@/stores/plan.store';
import type { ActiveLocation } from '@/types/location';

/** Returns null if no place is active and no GPS fix may be used. */
export const useActiveLocation = (): ActiveLocation | null => {
  const { t } = useTranslation();
  const temporarySite = usePlanStore((plan) => plan.temporarySite);
  const activePlaceId = locationStore.useData((data) => data.activePlaceId);
  const place = placesStore.useData(({ places }) =>
    places.find(({ id }) => id === activePlaceId),
  );
  const lastGps = locationStore.useData((data) => data.lastGps);
  const isGpsGranted = useGpsStore(
    ({ permission }) => permission === 'granted',
  );

  const gpsLocation = useMemo(() => {
    if (!lastGps || !isGpsGranted) return null;
    const { lat, lon, timezone } = lastGps;
    return {
      name: t('common.currentPosition'),
      lat,
      lon,
      timezone,
      gpsFix: lastGps,
    };
  }, [lastGps, isGpsGranted, t]);

  return temporarySite ?? place ?? gpsLocation;
};
