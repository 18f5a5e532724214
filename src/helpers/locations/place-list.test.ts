import { createPlaceEntries } from './place-list';
import { filterByWords } from './word-search';

const createEntries = (names, firstPlaceId = null) =>
  createPlaceEntries(
    names.map((name) => ({ id: name, name })),
    firstPlaceId,
  );

const listNames = (entries) => entries.map(({ place }) => place.name);

describe('createPlaceEntries', () => {
  it('sorts without regard to case or accents', () => {
    const entries = createEntries(['Zion', 'Étretat', 'arches']);
    expect(listNames(entries)).toEqual(['arches', 'Étretat', 'Zion']);
  });

  it('sorts numbers by value', () => {
    const entries = createEntries(['Spot 10', 'Spot 9']);
    expect(listNames(entries)).toEqual(['Spot 9', 'Spot 10']);
  });

  it('starts with firstPlaceId', () => {
    const entries = createEntries(['Arches', 'Zion'], 'Zion');
    expect(listNames(entries)).toEqual(['Zion', 'Arches']);
  });
});

describe('filterByWords', () => {
  const entries = createEntries(['Kilpisjärvi', 'Lake Tekapo (church)']);

  it.each([
    ['KILPISJARVI', ['Kilpisjärvi']],
    [' tekapo  lake ', ['Lake Tekapo (church)']],
    ['(chu', ['Lake Tekapo (church)']],
    ['lake powell', []],
    ['', ['Kilpisjärvi', 'Lake Tekapo (church)']],
  ])('matches "%s" to %j', (query, expected) => {
    expect(listNames(filterByWords(entries, query))).toEqual(expected);
  });
});
