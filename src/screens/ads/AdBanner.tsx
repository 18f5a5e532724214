import { type ReactElement, useEffect, useState } from 'react';

import { SECOND_MS } from '@/helpers/duration';
import { rejectAfterTimeout } from '@/helpers/timeout';
import { useObservable } from '@/hooks/useObservable';
import { useServices } from '@/services';
import { settingsStore } from '@/stores/settings.store';

export const AD_TIMEOUT_MS = 3 * SECOND_MS;

const AdLoader = () => {
  const { adSlot } = useServices();
  const [ad, setAd] = useState<ReactElement | null>(null);

  useEffect(() => {
    rejectAfterTimeout(adSlot.loadAd(), AD_TIMEOUT_MS).then(setAd, () =>
      setAd(null),
    );
  }, [adSlot]);

  return ad;
};

/**
 * Belongs at the end of scrolling content, where it covers and moves nothing.
 * It takes no space unless an ad loads within `AD_TIMEOUT_MS`.
 */
export const AdBanner = () => {
  const isOnline = useObservable(useServices().isOnline);
  const adsRemoved = settingsStore.useData((settings) => settings.adsRemoved);
  return isOnline && !adsRemoved ? <AdLoader /> : null;
};
