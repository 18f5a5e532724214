import { useTranslation } from 'react-i18next';

import { activateCurrentPosition } from '@/actions/active-location';
import { locateDevice } from '@/actions/gps';
import { openLocations, openNewPlace } from '@/actions/navigation';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Spinner } from '@/components/Spinner';
import { useServices } from '@/services';
import { useGpsStore } from '@/stores/gps.store';
import { placesStore } from '@/stores/places.store';

const FAILURES = {
  noPosition: {
    icon: 'crosshairs-question',
    titleKey: 'common.gps.failedTitle',
    messageKey: 'common.gps.failedMessage',
  },
  noTimezone: {
    icon: 'map-clock-outline',
    titleKey: 'common.gps.noTimezoneTitle',
    messageKey: 'common.gps.noTimezoneMessage',
  },
} as const;

/** Says why there is no active location, and offers the ways to get one. */
export const NoLocationState = () => {
  const { t } = useTranslation();
  const services = useServices();
  const permission = useGpsStore((gps) => gps.permission);
  const failure = useGpsStore((gps) => gps.failure);
  const hasPlaces = placesStore.useData(({ places }) => places.length > 0);

  if (permission === null) return null;

  const placeButtons = (
    <>
      <Button
        variant={permission === 'granted' ? 'secondary' : 'primary'}
        icon="map-marker-plus-outline"
        label={t('common.noLocation.add')}
        onPress={openNewPlace}
      />
      {hasPlaces && (
        <Button
          variant="secondary"
          icon="map-marker-multiple-outline"
          label={t('common.noLocation.chooseSaved')}
          onPress={openLocations}
        />
      )}
    </>
  );

  if (permission !== 'granted') {
    return (
      <EmptyState
        icon="weather-sunset"
        title={t('common.noLocation.title')}
        message={t('common.noLocation.message')}
      >
        {placeButtons}
        <Button
          variant="secondary"
          icon="crosshairs-gps"
          label={t('common.noLocation.useGps')}
          onPress={() => activateCurrentPosition(services)}
        />
      </EmptyState>
    );
  }
  if (failure) {
    const { icon, titleKey, messageKey } = FAILURES[failure];
    return (
      <EmptyState icon={icon} title={t(titleKey)} message={t(messageKey)}>
        <Button
          label={t('common.retry')}
          onPress={() => locateDevice(services)}
        />
        {placeButtons}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="satellite-variant"
      title={t('common.gps.waitingTitle')}
      message={t('common.gps.waitingMessage')}
    >
      <Spinner />
      {placeButtons}
    </EmptyState>
  );
};
