import { DAY_MS, HOUR_MS } from '@/helpers/duration';

import { findBodyEvents, findCorePass } from './events';

const OBSERVER = { lat: 48, lon: 11 };
const NOON_MS = Date.parse('2027-06-20T10:00Z');

describe('findBodyEvents', () => {
  it('gives an event the same time in any interval', () => {
    const [setMs] = findBodyEvents('moon', OBSERVER, {
      startMs: NOON_MS,
      endMs: NOON_MS + DAY_MS,
    }).setTimesMs;

    const narrowInterval = { startMs: setMs - HOUR_MS, endMs: setMs + 1 };

    expect(findBodyEvents('moon', OBSERVER, narrowInterval).setTimesMs).toEqual(
      [setMs],
    );
  });

  it('finds one sunrise in a year at the pole', () => {
    const year = { startMs: Date.UTC(2027, 0), endMs: Date.UTC(2028, 0) };

    expect(
      findBodyEvents('sun', { lat: 90, lon: 0 }, year).riseTimesMs,
    ).toHaveLength(1);
  });
});

describe('findCorePass', () => {
  it('returns the transit and set of one pass', () => {
    const pass = findCorePass(OBSERVER, NOON_MS);

    // PyEphem, to within 5 s.
    expect(pass.transitMs).toBeCloseTo(Date.parse('2027-06-20T23:07:43Z'), -4);
    expect(pass.setMs).toBeCloseTo(Date.parse('2027-06-21T02:39:56Z'), -4);
  });

  it.each([
    [70, 'neverUp'],
    [-70, 'alwaysUp'],
  ])('classifies the pass at latitude %d as %s', (lat, expected) => {
    expect(findCorePass({ lat, lon: 0 }, NOON_MS).kind).toBe(expected);
  });
});
