import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { NotFoundScreen } from '@/screens/root/NotFoundScreen';
import { placesStore } from '@/stores/places.store';

import { PlaceForm } from './PlaceForm';

export const EditPlaceScreen = () => {
  const { id: placeId } = useLocalSearchParams<{ id: string }>();
  // Not a subscription: the form must stay mounted to close after a deletion.
  const place = useMemo(
    () => placesStore.getData().places.find(({ id }) => id === placeId),
    [placeId],
  );
  return place ? (
    <PlaceForm key={place.id} place={place} />
  ) : (
    <NotFoundScreen />
  );
};
