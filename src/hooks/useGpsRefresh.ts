import { useEffect } from 'react';

import { refreshGps } from '@/actions/gps';
import { useServices } from '@/services';

import { useObservable } from './useObservable';

/** Refreshes the GPS state at launch and on each return to the foreground. */
export const useGpsRefresh = (): void => {
  const services = useServices();
  const isForeground = useObservable(services.system.isForeground);

  useEffect(() => {
    if (isForeground) void refreshGps(services);
  }, [isForeground, services]);
};
