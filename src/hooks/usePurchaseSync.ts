import { useEffect } from 'react';

import { grantPurchase, syncPurchase } from '@/actions/purchase';
import { useServices } from '@/services';

import { useObservable } from './useObservable';

/**
 * Grants each paid transaction, and queries for missed ones at launch, on
 * return to the foreground and when connectivity changes.
 */
export const usePurchaseSync = (): void => {
  const services = useServices();
  const isForeground = useObservable(services.system.isForeground);
  const isOnline = useObservable(services.isOnline);

  useEffect(() => services.billing.subscribe(grantPurchase), [services]);

  useEffect(() => {
    if (isForeground) void syncPurchase(services);
  }, [isForeground, isOnline, services]);
};
