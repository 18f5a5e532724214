import { router } from 'expo-router';

import { resetPlanScroll, selectPlanInstant } from '@/stores/plan.store';

/** Opens Plan if a link opened the app on this screen. */
export const navigateBack = (): void => {
  if (router.canGoBack()) router.back();
  else router.replace('/');
};

export const openLocations = (): void => router.navigate('/locations');

export const openNewPlace = (): void => router.navigate('/locations/new');

/** Switches from any tab to the sky at the top of Plan. */
export const openPlanAt = (instantMs: number): void => {
  selectPlanInstant(instantMs);
  resetPlanScroll();
  router.navigate('/');
};
