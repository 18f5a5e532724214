import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { syncWatch } from '@/actions/watch-sync';
import { useServices } from '@/services';
import { encodeWatchPayload } from '@/stores/persistence/watch-payload';
import { settingsStore } from '@/stores/settings.store';

import { useActiveLocation } from './useActiveLocation';
import { useObservable } from './useObservable';
import { usePreferences } from './usePreferences';

/** Returns null if there is no active location. */
export const useWatchPayloadText = (): string | null => {
  const { t } = useTranslation();
  const location = useActiveLocation();
  const { clockFormat } = usePreferences();
  const isRedMode = settingsStore.useData((settings) => settings.isRedMode);
  if (!location) return null;

  // The watch shows a fix long after it has stopped being the current position.
  const name = location.gpsFix ? t('watch.gpsLocationName') : location.name;
  return encodeWatchPayload({ ...location, name, clockFormat, isRedMode });
};

/** Syncs at launch, on each payload change and on return to the foreground. */
export const useWatchSync = (): void => {
  const { system, watchSync } = useServices();
  const isForeground = useObservable(system.isForeground);
  const payloadText = useWatchPayloadText();

  // Not conditional on `isForeground`: a GPS fix can arrive in the background.
  useEffect(() => {
    if (watchSync.isSupported) void syncWatch(watchSync, payloadText);
  }, [watchSync, payloadText, isForeground]);
};
