import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { activateCurrentPosition } from '@/actions/active-location';
import { locateDevice } from '@/actions/gps';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { MINUTE_MS } from '@/helpers/duration';
import { formatCoordinates, formatDuration, joinFacts } from '@/helpers/format';
import { formatGpsAccuracy } from '@/helpers/locations/gps-accuracy';
import { useNowMs } from '@/hooks/useNowMs';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/services';
import { useGpsStore } from '@/stores/gps.store';
import { GPS_PLACE_ID, locationStore } from '@/stores/location.store';

import { useCloseLocations } from './useCloseLocations';
import { useSelectedPlaceId } from './useSelectedPlaceId';

/** Each state of a request has two lines, so that the rows below stay still. */
const useGpsStatusLines = (): string[] => {
  const { t } = useTranslation();
  const permission = useGpsStore((gps) => gps.permission) ?? 'undetermined';
  const status = useGpsStore((gps) => gps.status);
  const failure = useGpsStore((gps) => gps.failure);
  const lastGps = locationStore.useData((data) => data.lastGps);
  const nowMs = useNowMs();
  const { units } = usePreferences();

  if (permission !== 'granted') return [t(`locations.gps.${permission}`)];
  if (failure === 'noTimezone')
    return [t('common.gps.noTimezoneTitle'), t('locations.gps.noTimezoneHint')];
  if (failure === 'noPosition')
    return [t('common.gps.failedTitle'), t('locations.gps.failedHint')];
  if (status !== 'located' || !lastGps)
    return [t('common.gps.waitingTitle'), t('locations.gps.waitingHint')];

  const ageMs = nowMs - Date.parse(lastGps.at);
  const facts = joinFacts(
    formatGpsAccuracy(lastGps.accuracyM, units),
    ageMs >= MINUTE_MS &&
      t('locations.gps.age', { age: formatDuration(ageMs) }),
  );
  return [formatCoordinates(lastGps), facts];
};

const RefreshControl = () => {
  const { t } = useTranslation();
  const services = useServices();
  const isLocating = useGpsStore(({ status }) => status === 'locating');

  return isLocating ? (
    <View className="size-11 items-center justify-center">
      <Spinner />
    </View>
  ) : (
    <IconButton
      icon="refresh"
      label={t('locations.gps.refresh')}
      onPress={() => locateDevice(services)}
    />
  );
};

export const CurrentPositionRow = () => {
  const { t } = useTranslation();
  const services = useServices();
  const closeLocations = useCloseLocations();
  const statusLines = useGpsStatusLines();
  const isActive = useSelectedPlaceId() === GPS_PLACE_ID;
  const isGranted = useGpsStore(({ permission }) => permission === 'granted');

  const selectCurrentPosition = async () => {
    if (await activateCurrentPosition(services)) closeLocations();
  };

  return (
    <ListRow
      title={t('common.currentPosition')}
      subtitle={statusLines.join('\n')}
      icon={isActive ? 'check-circle' : 'crosshairs-gps'}
      isSelected={isActive}
      onPress={selectCurrentPosition}
      action={isGranted && <RefreshControl />}
    />
  );
};
