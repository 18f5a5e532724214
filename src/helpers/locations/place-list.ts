import type { Place } from '@/types/location';

import { normalizeSearchText } from '../search';
import type { Searchable } from './word-search';

export interface PlaceEntry extends Searchable {
  place: Place;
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
