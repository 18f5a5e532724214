import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openLocations } from '@/actions/navigation';
import { LocationTitle } from '@/components/LocationTitle';
import { formatCoordinates, joinFacts } from '@/helpers/format';
import { type ActiveLocation, MAX_PRECISE_ACCURACY_M } from '@/types/location';

import { RedModeButton } from './RedModeButton';

interface LocationHeaderProps {
  location: ActiveLocation;
  utcOffset?: string;
}

export const LocationHeader = memo(function LocationHeader({
  location,
  utcOffset,
}: LocationHeaderProps) {
  const { t } = useTranslation();
  const isApproximate =
    (location.gpsFix?.accuracyM ?? 0) > MAX_PRECISE_ACCURACY_M;

  return (
    <View className="flex-row items-center py-2 pl-4 pr-1.5">
      <LocationTitle
        name={location.name}
        details={joinFacts(
          formatCoordinates(location),
          utcOffset,
          isApproximate && t('common.approximate'),
        )}
        onPress={openLocations}
      />
      <RedModeButton />
    </View>
  );
});
