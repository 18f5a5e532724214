import { router } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { activatePlace } from '@/actions/active-location';
import { PlaceRow } from '@/components/locations/PlaceRow';
import { PAGE_CONTENT_CLASSES } from '@/components/PageScroll';
import { createPlaceEntries } from '@/helpers/locations/place-list';
import { filterByWords } from '@/helpers/locations/word-search';
import { useNowMs } from '@/hooks/useNowMs';
import { usePreferences } from '@/hooks/usePreferences';
import { useGpsStore } from '@/stores/gps.store';
import { locationStore } from '@/stores/location.store';
import { placesStore } from '@/stores/places.store';

import { useCloseLocations } from './useCloseLocations';
import { useSelectedPlaceId } from './useSelectedPlaceId';

interface PlaceListProps {
  query: string;
  header: ReactElement | null;
  footer: ReactElement;
  emptyState: ReactElement;
}

const openPlaceEditor = (id: string): void =>
  router.navigate({ pathname: '/locations/[id]', params: { id } });

export const PlaceList = ({
  query,
  header,
  footer,
  emptyState,
}: PlaceListProps) => {
  const closeLocations = useCloseLocations();
  const nowMs = useNowMs();
  const { units } = usePreferences();
  const places = placesStore.useData((data) => data.places);
  const lastGps = locationStore.useData((data) => data.lastGps);
  const hasCurrentFix = useGpsStore(
    ({ permission, status }) =>
      permission === 'granted' && status === 'located',
  );
  const selectedPlaceId = useSelectedPlaceId();
  // Fixed at mount, so that a selection does not reorder the rows.
  const [firstPlaceId] = useState(selectedPlaceId);

  const entries = useMemo(
    () => createPlaceEntries(places, firstPlaceId),
    [places, firstPlaceId],
  );
  const matches = useMemo(
    () => filterByWords(entries, query),
    [entries, query],
  );
  const selectPlace = useCallback(
    (placeId: string) => {
      activatePlace(placeId);
      closeLocations();
    },
    [closeLocations],
  );

  return (
    <FlatList
      data={matches}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item: { place } }) => (
        <PlaceRow
          place={place}
          isActive={place.id === selectedPlaceId}
          origin={hasCurrentFix ? lastGps : null}
          nowMs={nowMs}
          units={units}
          onSelect={selectPlace}
          onEdit={openPlaceEditor}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      contentContainerClassName={PAGE_CONTENT_CLASSES}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={7}
    />
  );
};
