import { useEffect } from 'react';

import { locateDevice } from '@/actions/gps';
import { HOUR_MS } from '@/helpers/duration';
import { useFixRenewal } from '@/hooks/useFixRenewal';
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
    if (isActive && isGranted) void locateDevice(services);
  }, [isActive, isGranted, services]);

  const fix = isGranted ? lastGps : null;
  const ageMs = fix ? nowMs - Date.parse(fix.at) : 0;
  useFixRenewal(ageMs);

  return isLocated || ageMs <= MAX_FALLBACK_AGE_MS ? fix : null;
};
