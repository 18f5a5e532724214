import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Spinner } from '@/components/Spinner';
import { SECOND_MS } from '@/helpers/duration';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/services';
import type { MapViewProps } from '@/services/map-picker';
import { settingsStore } from '@/stores/settings.store';

/** The map reports no tile failure, so a missing `onLoad` stands for one. */
export const MAP_LOAD_TIMEOUT_MS = 15 * SECOND_MS;

interface MapFieldProps extends Omit<MapViewProps, 'onLoad'> {
  height: number;
  /** The prefix of the translation keys for the hint and the notes. */
  keyPrefix: 'locations.map' | 'shots.map';
}

/** Mounts anew at each reconnection, which restarts the timeout. */
const OnlineMap = ({ height, keyPrefix, ...mapProps }: MapFieldProps) => {
  const { t } = useTranslation();
  const { MapView } = useServices().mapPicker;
  const isRedMode = settingsStore.useData((settings) => settings.isRedMode);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timedOut'>(
    'loading',
  );

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setStatus('timedOut'), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (status === 'timedOut') {
    return (
      <Banner
        icon="cloud-off-outline"
        message={t(`${keyPrefix}.offline`)}
        actions={[
          { label: t('common.retry'), onPress: () => setStatus('loading') },
        ]}
      />
    );
  }
  return (
    <View
      className="overflow-hidden rounded-xl border border-outline bg-panel"
      style={{ height }}
    >
      <MapView {...mapProps} onLoad={() => setStatus('loaded')} />
      <View
        pointerEvents="none"
        className="absolute inset-0 items-center p-2.5"
      >
        {isRedMode && (
          <View
            testID="map-red-overlay"
            className="absolute inset-0 bg-raised opacity-30"
          />
        )}
        {status === 'loaded' && !mapProps.marker && (
          <Badge isTranslucent label={t(`${keyPrefix}.hint`)} />
        )}
        {/* Opaque, because the native map is bright until its tiles arrive. */}
        {status === 'loading' && (
          <View className="absolute inset-0 items-center justify-center bg-panel">
            <Spinner />
          </View>
        )}
      </View>
    </View>
  );
};

export const useIsMapAvailable = (): boolean => {
  const { isOnline, mapPicker } = useServices();
  return useObservable(isOnline) && mapPicker.hasApiKey();
};

/** A map that picks coordinates, or a note that says why there is none. */
export const MapField = (props: MapFieldProps) => {
  const { t } = useTranslation();
  const isOnline = useObservable(useServices().isOnline);
  const isMapAvailable = useIsMapAvailable();

  if (isMapAvailable) return <OnlineMap {...props} />;
  return (
    <Banner
      icon={isOnline ? 'map-outline' : 'cloud-off-outline'}
      iconColor="muted"
      message={t(`${props.keyPrefix}.${isOnline ? 'noKey' : 'offline'}`)}
    />
  );
};
