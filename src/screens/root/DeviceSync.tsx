import { useGpsRefresh } from '@/hooks/useGpsRefresh';
import { usePurchaseSync } from '@/hooks/usePurchaseSync';
import { useWatchSync } from '@/hooks/useWatchSync';

/** Hosts the app-wide subscriptions, so that their updates render no screen. */
export const DeviceSync = () => {
  useGpsRefresh();
  usePurchaseSync();
  useWatchSync();
  return null;
};
