import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { locateDevice } from '@/actions/gps';
import { MINUTE_MS } from '@/helpers/duration';
import { useServices } from '@/services';

import { useObservable } from './useObservable';

const RENEWAL_INTERVAL_MS = 5 * MINUTE_MS;

/** Requests a fix at each multiple of the interval in `fixAgeMs`, while the screen is visible. */
export const useFixRenewal = (fixAgeMs: number): void => {
  const services = useServices();
  const isForeground = useObservable(services.system.isForeground);
  const isVisible = useIsFocused() && isForeground;
  const intervalCount = Math.floor(fixAgeMs / RENEWAL_INTERVAL_MS);

  useEffect(() => {
    if (isVisible && intervalCount > 0) void locateDevice(services);
  }, [isVisible, intervalCount, services]);
};
