import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { locateDevice } from '@/actions/gps';
import { navigateBack, openNewPlace } from '@/actions/navigation';
import { AddButton } from '@/components/AddButton';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { SearchField } from '@/components/SearchField';
import { SectionHeader } from '@/components/SectionHeader';
import { GpsDeniedBanner } from '@/screens/shared/GpsDeniedBanner';
import { useServices } from '@/services';
import { useGpsStore } from '@/stores/gps.store';
import { placesStore } from '@/stores/places.store';

import { CurrentPositionRow } from './CurrentPositionRow';
import { PlaceList } from './PlaceList';

/** The position and the distances need a new fix even while a place is active. */
const useFixOnMount = (): void => {
  const services = useServices();
  const isGranted = useGpsStore(({ permission }) => permission === 'granted');
  useEffect(() => {
    if (isGranted) void locateDevice(services);
  }, [isGranted, services]);
};

export const LocationsScreen = () => {
  useFixOnMount();
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const placeCount = placesStore.useData(({ places }) => places.length);
  const hasPlaces = placeCount > 0;
  const isSearching = hasPlaces && query.trim() !== '';

  const header = (
    <View className="gap-2.5">
      <CurrentPositionRow />
      <GpsDeniedBanner />
      {hasPlaces && (
        <SectionHeader
          title={t('locations.list.title')}
          accessory={<AppText color="muted">{placeCount}</AppText>}
        />
      )}
    </View>
  );
  const emptyState = hasPlaces ? (
    // The wrapper keeps the message at the top, above the keyboard.
    <View>
      <EmptyState
        icon="map-search-outline"
        title={t('locations.list.noMatchTitle')}
        message={t('locations.list.noMatchMessage')}
      />
    </View>
  ) : (
    <EmptyState
      icon="map-marker-star-outline"
      title={t('locations.list.emptyTitle')}
      message={t('locations.list.emptyMessage')}
    >
      <Button
        icon="map-marker-plus-outline"
        label={t('common.noLocation.add')}
        onPress={openNewPlace}
      />
    </EmptyState>
  );

  return (
    <Page>
      <View className="flex-1">
        <PageHeader
          isFullWidth
          title={t('locations.title')}
          onBack={navigateBack}
        />
        {hasPlaces && (
          <View className="px-4 pb-2.5">
            <SearchField
              label={t('locations.list.search')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
        )}
        <PlaceList
          query={query}
          header={isSearching ? null : header}
          // Lets the last row scroll clear of the add button.
          footer={<View className="h-14" />}
          emptyState={emptyState}
        />
        {hasPlaces && (
          <AddButton
            label={t('common.noLocation.add')}
            onPress={openNewPlace}
          />
        )}
      </View>
    </Page>
  );
};
