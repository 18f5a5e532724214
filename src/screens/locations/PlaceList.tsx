import { router } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { activatePlace } from '@/actions/active-location';
import { PlaceRow } from '@/components/locations/PlaceRow';
import { createPlaceEntries } from '@/helpers/locations/place-list';
import { filterByWords } from '@/helpers/locations/word-search';
import { useNowMs } from '@/hooks/useNowMs';
import { usePreferences } from '@/hooks/usePreferences';
import { useWindowLayout } from '@/hooks/useWindowLayout';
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
  const { isWide, isNarrow } = useWindowLayout();
  const columnCount = isWide ? 2 : 1;
  const nowMs = useNowMs();
  const { units, clockFormat } = usePreferences();
  const places = placesStore.useData((data) => data.places);
  const lastGps = locationStore.useData((data) => data.lastGps);
  const hasCurrentFix = useGpsStore(
    ({ permission, status }) =>
      permission === 'granted' && status === 'located',
  );
  // In a narrow window the distance would wrap and move the rows when it arrives.
  const origin = hasCurrentFix && !isNarrow ? lastGps : null;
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
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      data={matches}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item: { place } }) => (
        <View className={isWide ? 'w-1/2 px-[5px]' : 'px-[5px]'}>
          <PlaceRow
            place={place}
            isActive={place.id === selectedPlaceId}
            origin={origin}
            nowMs={nowMs}
            units={units}
            clockFormat={clockFormat}
            onSelect={selectPlace}
            onEdit={openPlaceEditor}
          />
        </View>
      )}
      ListHeaderComponent={header && <View className="px-[5px]">{header}</View>}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      contentContainerClassName="grow gap-2.5 px-[11px] pb-4"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      windowSize={3}
    />
  );
};
