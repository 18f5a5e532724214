import { router } from 'expo-router';

import { resetPlanScroll, selectPlanInstant } from '@/stores/plan.store';

/** Opens Plan if a link opened the app on this screen. */
export const navigateBack = (): void => {
  if (router.canGoBack()) router.back();
  else router.replace('/');
};

/** Navigating to a tab from above the tabs would push a second tab navigator. */
export const dismissToTabs = (): void => {
  if (router.canDismiss()) router.dismissAll();
};

export const returnToPlan = (): void => {
  dismissToTabs();
  router.navigate('/');
};

export const openLocations = (): void => router.navigate('/locations');

export const openNewPlace = (): void => router.navigate('/locations/new');

/** Switches from any tab to the sky at the top of Plan. */
export const openPlanAt = (instantMs: number): void => {
  selectPlanInstant(instantMs);
  resetPlanScroll();
  router.navigate('/');
};
