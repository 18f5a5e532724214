import { useEffect } from 'react';

import type { Hydratable } from '@/stores/persistence/create-persisted-store';

/** Starts reading `store`, and returns true once the read has succeeded or failed. */
export const useHydration = (store: Hydratable): boolean => {
  useEffect(() => {
    void store.hydrate();
  }, [store]);
  return store.useIsSettled();
};
