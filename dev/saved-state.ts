import type { StoreName } from '@/stores/storage-problems.store';
import type { Place } from '@/types/location';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';

/** What an earlier launch left in storage. */
export interface SavedState {
  /** The first one is active. */
  places?: Place[];
  settings?: Partial<Settings>;
  /** The whole data of any store. A string is stored verbatim. */
  stores?: Partial<Record<StoreName, object | string>>;
}

export const createStorageEntries = ({
  places,
  settings,
  stores,
}: SavedState): [string, string][] => {
  const dataByStore = {
    ...(places && {
      places: { places },
      location: { activePlaceId: places[0]?.id ?? 'gps', lastGps: null },
    }),
    ...(settings && { settings: { ...DEFAULT_SETTINGS, ...settings } }),
    ...stores,
  };
  return Object.entries(dataByStore).map(([storeName, data]) => [
    `duskarc.${storeName}`,
    typeof data === 'string' ? data : JSON.stringify({ version: 1, data }),
  ]);
};
