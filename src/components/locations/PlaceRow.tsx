import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatPlaceDetails,
  type PlaceFormat,
} from '@/helpers/locations/place-list';
import type { Place } from '@/types/location';

import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';

interface PlaceRowProps extends PlaceFormat {
  place: Place;
  isActive: boolean;
  onSelect: (placeId: string) => void;
  onEdit: (placeId: string) => void;
}

export const PlaceRow = memo(function PlaceRow({
  place,
  isActive,
  onSelect,
  onEdit,
  ...placeFormat
}: PlaceRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={place.name}
      subtitle={formatPlaceDetails(place, placeFormat)}
      icon={isActive ? 'check-circle' : 'map-marker-outline'}
      isSelected={isActive}
      onPress={() => onSelect(place.id)}
      action={
        <IconButton
          icon="pencil-outline"
          label={t('locations.list.edit', { name: place.name })}
          onPress={() => onEdit(place.id)}
        />
      }
    />
  );
});
