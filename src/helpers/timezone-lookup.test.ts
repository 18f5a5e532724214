import boundaryIndex from '../../node_modules/geo-tz/data/timezones-1970.geojson.index.json';
import sites from '../../test/fixtures/time-zones.json';
import { readTimezoneBytes } from '../../test/timezone-data';
import { createRange } from './math';
import { getUtcOffsetMinutes, isKnownTimezone } from './timezone';
import { createTimezoneLookup } from './timezone-lookup';

// browser-geo-tz assigns to `window`, which React Native defines and Node does not.
globalThis.window = globalThis;

const findTimezone = createTimezoneLookup(readTimezoneBytes);

/** From 1970 to 2100. */
const listMonthlyOffsets = (timezone) =>
  createRange(131 * 12).map((monthIndex) =>
    getUtcOffsetMinutes(Date.UTC(1970, monthIndex), timezone),
  );

describe('createTimezoneLookup', () => {
  it('has all 14 reference sites', () => {
    expect(sites).toHaveLength(14);
  });

  // Names can differ: the boundary data merges zones that agree since 1970.
  it.each(sites)('finds the zone rules of $name', async (site) => {
    expect(listMonthlyOffsets(await findTimezone(site))).toEqual(
      listMonthlyOffsets(site.timezone),
    );
  });

  it.each(sites)('leads to the 2027 offsets of $name', async (site) => {
    const timezone = await findTimezone(site);

    expect(getUtcOffsetMinutes(Date.UTC(2027, 0, 15), timezone)).toBe(
      site.januaryOffsetMinutes,
    );
    expect(getUtcOffsetMinutes(Date.UTC(2027, 6, 15), timezone)).toBe(
      site.julyOffsetMinutes,
    );
  });

  it('finds a nautical zone at sea', async () => {
    expect(await findTimezone({ lat: 10, lon: -135 })).toBe('Etc/GMT+9');
  });

  it.each([
    [90, 0],
    [-90, 180],
    [0, -180],
  ])('finds a known zone at %d, %d', async (lat, lon) => {
    expect(isKnownTimezone(await findTimezone({ lat, lon }))).toBe(true);
  });

  it('can return only zones that have bundled rules', () => {
    expect(
      boundaryIndex.timezones.filter((timezone) => !isKnownTimezone(timezone)),
    ).toEqual([]);
  });
});
