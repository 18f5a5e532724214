import {
  createTimezoneEntries,
  formatTimezone,
  parseOffsetQuery,
} from './timezone-search';
import { filterByWords } from './word-search';

const NOW_MS = Date.parse('2027-07-15T12:00Z');

const searchTimezones = (query, selectedTimezone = null) =>
  filterByWords(createTimezoneEntries(selectedTimezone), query).map(
    ({ timezone }) => timezone,
  );

describe('formatTimezone', () => {
  it.each([
    ['America/New_York', 'UTC−4 · same time as New York'],
    ['America/Argentina/Salta', 'UTC−3 · same time as Salta'],
    ['Etc/GMT+3', 'UTC−3 · all year'],
  ])('formats %s as "%s"', (timezone, expected) => {
    expect(formatTimezone(timezone, NOW_MS)).toBe(expected);
  });
});

describe('createTimezoneEntries', () => {
  it('starts with the selected zone and its region', () => {
    expect(searchTimezones('', 'Europe/Oslo').slice(0, 2)).toEqual([
      'Europe/Oslo',
      'Europe/Amsterdam',
    ]);
  });

  it('omits legacy aliases', () => {
    expect(searchTimezones('')).not.toContain('US/Pacific');
  });

  it.each([
    ['new york', 'America/New_York'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['port-au-prince', 'America/Port-au-Prince'],
  ])('matches the query "%s" to %s', (query, expected) => {
    expect(searchTimezones(query)).toContain(expected);
  });
});

describe('parseOffsetQuery', () => {
  it.each([
    ['UTC−7', -420],
    ['UTC–7', -420],
    ['gmt -07:00', -420],
    ['+5:45', 345],
    ['+0530', 330],
    ['+530', 330],
    ['UTC+5.5', 330],
    ['UTC 12', 720],
    ['utc', 0],
    ['UTC-', 0],
  ])('parses "%s" as %d minutes', (query, expected) => {
    expect(parseOffsetQuery(query)).toBe(expected);
  });

  it.each(['', ' ', 'Utqiagvik', 'port-au-prince'])(
    'returns null for "%s"',
    (query) => {
      expect(parseOffsetQuery(query)).toBeNull();
    },
  );
});
