import { router } from 'expo-router';

import { isSameSite } from '@/helpers/site';
import { setSkyMode, skyStore } from '@/stores/sky.store';
import type { NamedSite, Site } from '@/types/location';

import { activateSite } from './active-location';
import { dismissToTabs, openPlanAt } from './navigation';

export const openShotFinder = (): void => router.navigate('/find-shot');

export const openShotMatches = (): void =>
  router.navigate('/find-shot/results');

export const openSavedShots = (): void =>
  router.navigate('/more/shots', { withAnchor: true });

export const openShot = (shotId: string): void =>
  router.navigate(`/shots/${shotId}`);

export const openShotEditor = (shotId: string): void =>
  router.navigate(`/shots/${shotId}/edit`);

/** The dial has no crosshair, so the sky map replaces it. */
export const openSkyFromFinder = async (): Promise<void> => {
  await skyStore.hydrate();
  if (skyStore.getData().mode === 'dial') void setSkyMode('map');
  dismissToTabs();
  router.navigate('/sky');
};

/** Keeps `activeSite` if it equals `site`, so that GPS stays active. */
export const openPlanAtSite = (
  site: NamedSite,
  instantMs: number,
  activeSite: Site | null,
): void => {
  if (!activeSite || !isSameSite(site, activeSite)) activateSite(site);
  dismissToTabs();
  openPlanAt(instantMs);
};
