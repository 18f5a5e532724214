import { createRange } from '@/helpers/math';

import { findLongestShutterSettingS, findNearestShutterSettingS } from '.';

describe('findNearestShutterSettingS', () => {
  it.each([
    [1 / 128, 1 / 125],
    [1 / 3265, 1 / 3200],
    [17.07, 15],
    [32, 30],
  ])('rounds %d s to %d s', (shutterS, expectedS) => {
    expect(findNearestShutterSettingS(shutterS)).toBe(expectedS);
  });

  it.each([40, 1 / 50_000])('returns null for %d s', (shutterS) => {
    expect(findNearestShutterSettingS(shutterS)).toBeNull();
  });

  it('finds a setting for every time from 1/30000 s to 30 s', () => {
    const timesS = createRange(1980).map((index) => 30 / 2 ** (index / 100));

    expect(timesS.map(findNearestShutterSettingS)).not.toContain(null);
  });
});

describe('findLongestShutterSettingS', () => {
  it.each([
    [12, 10],
    [24.998, 25],
    [62, 30],
  ])('limits %d s to %d s', (limitS, expectedS) => {
    expect(findLongestShutterSettingS(limitS)).toBe(expectedS);
  });
});
