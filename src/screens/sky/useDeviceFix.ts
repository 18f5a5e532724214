import { useEffect } from 'react';

import { locateDevice } from '@/actions/gps';
import { HOUR_MS } from '@/helpers/duration';
import { useNowMs } from '@/hooks/useNowMs';
import { useServices } from '@/services';
import { useGpsStore } from '@/stores/gps.store';
import { locationStore } from '@/stores/location.store';
import type { GpsFix } from '@/types/location';

const MAX_FALLBACK_AGE_MS = HOUR_MS;

/**
 * Returns where the phone is, even while a saved place is active, or null if
 * that is unknown. Never prompts for permission.
 */
export const useDeviceFix = (isActive: boolean): GpsFix | null => {
  const services = useServices();
  const nowMs = useNowMs();
  const isGranted = useGpsStore(({ permission }) => permission === 'granted');
  const isLocated = useGpsStore(({ status }) => status === 'located');
  const lastGps = locationStore.useData((data) => data.lastGps);

  useEffect(() => {
    const isLocating = useGpsStore.getState().status === 'locating';
    if (isActive && isGranted && !isLocating) void locateDevice(services);
  }, [isActive, isGranted, services]);

  if (!isGranted || !lastGps) return null;
  const isRecent = nowMs - Date.parse(lastGps.at) <= MAX_FALLBACK_AGE_MS;
  return isLocated || isRecent ? lastGps : null;
};
