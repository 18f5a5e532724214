import { getDistance } from 'geolib';

import type { Observer } from '@/astronomy';
import { i18n } from '@/i18n';
import type { Place } from '@/types/location';
import type { Units } from '@/types/settings';

import {
  formatCoordinates,
  formatElevation,
  formatGroundDistance,
  formatUtcOffset,
  joinFacts,
} from '../format';
import { normalizeSearchText } from '../search';
import type { Searchable } from './word-search';

export interface PlaceEntry extends Searchable {
  place: Place;
}

export interface PlaceFormat {
  /** Where distances are measured from. */
  origin: Observer | null;
  nowMs: number;
  units: Units;
}

/** Makes "Spot 9" sort before "Spot 10". */
const padNumbers = (text: string): string =>
  text.replace(/\d+/g, (digits) => digits.padStart(8, '0'));

/**
 * Sorts by name, after the place with `firstPlaceId`. It compares plain keys
 * because Hermes calls into the platform for each `localeCompare`.
 */
export const createPlaceEntries = (
  places: Place[],
  firstPlaceId: string | null,
): PlaceEntry[] =>
  places
    .map((place) => {
      const searchText = normalizeSearchText(place.name);
      const sortKey = place.id === firstPlaceId ? '' : padNumbers(searchText);
      return { place, searchText, sortKey };
    })
    .sort((first, second) => {
      if (first.sortKey === second.sortKey) return 0;
      return first.sortKey < second.sortKey ? -1 : 1;
    });

/** Two lines: the coordinates, then "UTC−6 · 1540 m · 12 km away". */
export const formatPlaceDetails = (
  place: Place,
  { origin, nowMs, units }: PlaceFormat,
): string => {
  const facts = joinFacts(
    formatUtcOffset(nowMs, place.timezone),
    place.elevationM !== null && formatElevation(place.elevationM, units),
    origin &&
      i18n.t('locations.list.distance', {
        distance: formatGroundDistance(getDistance(origin, place), units),
      }),
  );
  return `${formatCoordinates(place)}\n${facts}`;
};
