import { AMMERSEE } from '../../../dev/sample-places';
import { MINUTE_MS } from '../duration';
import { findBestNight, getDatedNight, rankNights } from './ranking';

const SITE = { lat: 50, lon: 8, timezone: 'Europe/Berlin' };
const LONG_NIGHT = getDatedNight(SITE, '2027-05-07');
const SHORT_NIGHT = getDatedNight(SITE, '2027-05-31');
const FULL_MOON_NIGHT = getDatedNight(AMMERSEE, '2027-07-18');

describe('rankNights', () => {
  it('ranks 92 minutes of core above 12 minutes with a higher score', () => {
    const [first, second] = rankNights([SHORT_NIGHT, LONG_NIGHT]);

    expect(first.coreVisibleMs / MINUTE_MS).toBeCloseTo(92, 0);
    expect(second.coreVisibleMs / MINUTE_MS).toBeCloseTo(12, 0);
    expect(second.score).toBeGreaterThan(first.score);
  });

  it('orders equal durations by score', () => {
    const nights = [60, 80, 70].map((score) => ({ ...LONG_NIGHT, score }));

    expect(rankNights(nights).map(({ score }) => score)).toEqual([80, 70, 60]);
  });

  it('omits a night without a visible core', () => {
    expect(rankNights([FULL_MOON_NIGHT])).toEqual([]);
  });
});

describe('findBestNight', () => {
  it('returns the night with the most core time', () => {
    expect(findBestNight([SHORT_NIGHT, LONG_NIGHT, FULL_MOON_NIGHT])).toBe(
      LONG_NIGHT,
    );
  });

  it('returns null if no night has a visible core', () => {
    expect(findBestNight([FULL_MOON_NIGHT])).toBeNull();
  });
});
