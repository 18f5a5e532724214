import { readTimezoneBytes } from '../../../test/timezone-data';
import { createTimezoneLookup } from '../timezone-lookup';
import { resolvePlaceTimezone } from './place-timezone';

// browser-geo-tz assigns to `window`, which Node does not define.
globalThis.window = globalThis;

const findTimezone = createTimezoneLookup(readTimezoneBytes);

const HORSESHOE_BEND = { lat: 36.879, lon: -111.511 };
const WHITE_POCKET = { lat: 36.955, lon: -111.897 };
const ALQUEVA = { lat: 38.443, lon: -7.38 };
const OVERRIDDEN_SITE = { ...HORSESHOE_BEND, timezone: 'America/Denver' };

describe('resolvePlaceTimezone', () => {
  it('returns the zone at the coordinates', async () => {
    expect(await resolvePlaceTimezone(WHITE_POCKET, null, findTimezone)).toBe(
      'America/Phoenix',
    );
  });

  it('keeps a confirmed zone after a move within one boundary', async () => {
    expect(
      await resolvePlaceTimezone(WHITE_POCKET, OVERRIDDEN_SITE, findTimezone),
    ).toBe('America/Denver');
  });

  it('replaces a confirmed zone after a move across a boundary', async () => {
    expect(
      await resolvePlaceTimezone(ALQUEVA, OVERRIDDEN_SITE, findTimezone),
    ).toBe('Europe/Lisbon');
  });

  it('returns null for a zone that has no bundled rules', async () => {
    const findUnknownTimezone = async () => 'Europe/Unknown';
    expect(
      await resolvePlaceTimezone(ALQUEVA, null, findUnknownTimezone),
    ).toBeNull();
  });
});
