import {
  createTimezoneEntries,
  filterTimezoneEntries,
  formatTimezone,
} from './timezone-search';

const NOW_MS = Date.parse('2027-07-15T12:00Z');

const searchTimezones = (query, selectedTimezone = null) =>
  filterTimezoneEntries(
    createTimezoneEntries(selectedTimezone),
    query,
    NOW_MS,
  ).map(({ timezone }) => timezone);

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
});

describe('filterTimezoneEntries', () => {
  it.each([
    ['new york', 'America/New_York'],
    ['São Paulo', 'America/Sao_Paulo'],
    ['port-au-prince', 'America/Port-au-Prince'],
    ['UTC−7', 'America/Phoenix'],
    ['gmt -07:00', 'America/Phoenix'],
    ['+5:45', 'Asia/Kathmandu'],
    ['+0530', 'Asia/Kolkata'],
    ['utc+0', 'Atlantic/Reykjavik'],
    ['GMT+3', 'Etc/GMT-3'],
  ])('matches "%s" to %s', (query, expected) => {
    expect(searchTimezones(query)).toContain(expected);
  });

  it('does not match an offset by its first digit', () => {
    expect(searchTimezones('UTC+1')).not.toContain('Pacific/Auckland');
  });
});
