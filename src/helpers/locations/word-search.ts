import { normalizeSearchText } from '../search';

export interface Searchable {
  /** A result of `normalizeSearchText`. */
  searchText: string;
}

/** Returns the entries that contain every word of `query`, in any order. */
export const filterByWords = <Entry extends Searchable>(
  entries: Entry[],
  query: string,
): Entry[] => {
  const words = normalizeSearchText(query).split(' ');
  return entries.filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );
};
