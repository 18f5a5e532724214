import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { formatCoordinates, joinFacts } from '@/helpers/format';
import {
  summarizePlace,
  type SummaryContext,
} from '@/helpers/locations/place-summary';
import type { Place } from '@/types/location';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { LightThumbnail } from '../LightThumbnail';

interface PlaceRowProps extends SummaryContext {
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
  ...context
}: PlaceRowProps) {
  const { t } = useTranslation();
  const { conditions, distance } = summarizePlace(place, context);
  const coordinates = formatCoordinates(place);

  return (
    <View
      className={`grow flex-row items-center rounded-xl border bg-panel pr-1 ${isActive ? 'border-accent' : 'border-transparent'}`}
    >
      <Pressable
        role="button"
        aria-label={place.name}
        accessibilityHint={joinFacts(distance, conditions, coordinates)}
        aria-selected={isActive}
        onPress={() => onSelect(place.id)}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-2.5 active:opacity-70"
      >
        <LightThumbnail observer={place} instantMs={context.nowMs} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <AppText variant="item" numberOfLines={2} className="shrink">
              {place.name}
            </AppText>
            {isActive && <Icon name="check-circle" size={16} color="accent" />}
          </View>
          <AppText variant="caption" color="secondary">
            {conditions}
          </AppText>
          <AppText variant="caption" color="muted">
            {joinFacts(coordinates, distance)}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        icon="pencil-outline"
        label={t('locations.list.edit', { name: place.name })}
        onPress={() => onEdit(place.id)}
      />
    </View>
  );
});
