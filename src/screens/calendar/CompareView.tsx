import { useTranslation } from 'react-i18next';

import { openNewPlace } from '@/actions/navigation';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageScroll } from '@/components/PageScroll';
import { placesStore } from '@/stores/places.store';
import type { Site } from '@/types/location';

import { PlaceComparison } from './PlaceComparison';

const MIN_PLACE_COUNT = 2;

interface CompareViewProps {
  activeSite: Site;
}

export const CompareView = ({ activeSite }: CompareViewProps) => {
  const { t } = useTranslation();
  const places = placesStore.useData((data) => data.places);

  if (places.length >= MIN_PLACE_COUNT) {
    return <PlaceComparison places={places} activeSite={activeSite} />;
  }
  return (
    <PageScroll>
      <EmptyState
        icon="map-marker-multiple-outline"
        title={t('calendar.compare.emptyTitle')}
        message={t('calendar.compare.emptyMessage')}
      >
        <Button
          icon="map-marker-plus-outline"
          label={t('calendar.compare.addPlace')}
          onPress={openNewPlace}
        />
      </EmptyState>
    </PageScroll>
  );
};
