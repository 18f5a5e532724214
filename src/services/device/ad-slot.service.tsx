import { router } from 'expo-router';

import { HouseAd } from '@/components/ads/HouseAd';

import type { AdSlot } from '../ad-slot';

/** None leads to a screen that carries an ad, so none advertises its own screen. */
const HOUSE_ADS = [
  { feature: 'sky', icon: 'star-four-points', color: 'core', path: '/sky' },
  { feature: 'npf', icon: 'camera-iris', color: 'moon', path: '/tools/npf' },
  { feature: 'recipes', icon: 'creation', color: 'sun', path: '/more/recipes' },
] as const;

/** Serves the bundled ads for the app's own features in rotation. */
export const createAdSlot = (): AdSlot => {
  const ads = HOUSE_ADS.map(({ path, ...props }) => (
    <HouseAd
      key={path}
      {...props}
      onPress={() => router.navigate(path, { withAnchor: true })}
    />
  ));
  let requestCount = 0;

  return {
    loadAd: async () => {
      const index = requestCount % ads.length;
      requestCount += 1;
      return ads[index] ?? null;
    },
  };
};
