// Expected times are Fred Espenak's: NASA's catalogue of lunar eclipses, and
// EclipseWise's local circumstances of solar eclipses.
import { MINUTE_MS, SECOND_MS } from '@/helpers/duration';

import { findLunarEclipse, findSolarEclipse } from './eclipses';
import { getDurationMs } from './intervals';

const MUNICH = { lat: 48.14, lon: 11.58 };
const HONOLULU = { lat: 21.31, lon: -157.86 };
const LIMA = { lat: -12.05, lon: -77.04 };
const OHIO = { lat: 41.0341, lon: -83.6523 };

const TOTAL_LUNAR_PEAK_MS = Date.parse('2036-02-11T22:11Z');
const APRIL_2024_NEW_MOON_MS = Date.parse('2024-04-08T18:21Z');

const expectTimeNear = (actualMs, expectedTime, toleranceMs) =>
  expect(Math.abs(actualMs - Date.parse(expectedTime))).toBeLessThan(
    toleranceMs,
  );

describe('findLunarEclipse', () => {
  it.each([
    ['total', '2036-02-11T22:11Z', MUNICH],
    ['partial', '2037-07-27T04:08Z', LIMA],
    ['penumbral', '2035-02-22T09:05Z', HONOLULU],
    ['penumbral', '2049-06-15T19:12Z', { lat: 0, lon: 70 }],
  ])('finds the %s eclipse of %s', (kind, peakTime, observer) => {
    const eclipse = findLunarEclipse(observer, Date.parse(peakTime));

    expect(eclipse.deepestPhase.kind).toBe(kind);
    expectTimeNear(eclipse.peakMs, peakTime, 2 * MINUTE_MS);
  });

  it('gives the duration of totality', () => {
    const { deepestPhase } = findLunarEclipse(MUNICH, TOTAL_LUNAR_PEAK_MS);

    const durationMinutes = getDurationMs(deepestPhase.interval) / MINUTE_MS;
    expect(Math.abs(durationMinutes - 76)).toBeLessThan(2);
  });

  it('returns null if the moon is below the horizon throughout', () => {
    expect(findLunarEclipse(HONOLULU, TOTAL_LUNAR_PEAK_MS)).toBeNull();
  });

  it('calls a total eclipse partial where the moon rises after totality', () => {
    expect(findLunarEclipse(OHIO, TOTAL_LUNAR_PEAK_MS)).toMatchObject({
      deepestPhase: { kind: 'partial' },
      obscuredFraction: null,
    });
  });

  it('returns null for a full moon without an eclipse', () => {
    expect(
      findLunarEclipse(MUNICH, Date.parse('2027-04-20T22:27Z')),
    ).toBeNull();
  });
});

describe('findSolarEclipse', () => {
  it.each([
    ['total', '2024-04-08T19:12:34Z', OHIO],
    ['partial', '2024-04-08T19:04:48Z', { lat: 29.0181, lon: -80.9481 }],
    ['annular', '2024-10-02T20:25:26Z', { lat: -48.2051, lon: -70.6549 }],
  ])('finds the %s eclipse of %s', (kind, peakTime, observer) => {
    const eclipse = findSolarEclipse(observer, Date.parse(peakTime));

    expect(eclipse.deepestPhase.kind).toBe(kind);
    expectTimeNear(eclipse.peakMs, peakTime, 30 * SECOND_MS);
  });

  it('gives the first and last contact', () => {
    const { interval } = findSolarEclipse(OHIO, APRIL_2024_NEW_MOON_MS);

    expectTimeNear(interval.startMs, '2024-04-08T17:55:52Z', 30 * SECOND_MS);
    expectTimeNear(interval.endMs, '2024-04-08T20:26:37Z', 30 * SECOND_MS);
  });

  it('gives the start and end of totality', () => {
    const { interval } = findSolarEclipse(
      OHIO,
      APRIL_2024_NEW_MOON_MS,
    ).deepestPhase;

    expectTimeNear(interval.startMs, '2024-04-08T19:10:42Z', 30 * SECOND_MS);
    expectTimeNear(interval.endMs, '2024-04-08T19:14:27Z', 30 * SECOND_MS);
  });

  it('ends at sunset if the last contact is later', () => {
    const { interval } = findSolarEclipse(
      { lat: 4.6622, lon: 170.8101 },
      Date.parse('2023-04-20T04:13Z'),
    );

    // Interpolated between 11.0° at 05:54:27 and −4.4° at 06:57:32.
    expectTimeNear(interval.endMs, '2023-04-20T06:43Z', MINUTE_MS);
  });

  it('returns null outside the shadow', () => {
    expect(findSolarEclipse(LIMA, APRIL_2024_NEW_MOON_MS)).toBeNull();
  });

  it('returns null if the sun is below the horizon throughout', () => {
    expect(findSolarEclipse(MUNICH, APRIL_2024_NEW_MOON_MS)).toBeNull();
  });
});
