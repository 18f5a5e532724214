import { listDates } from '@/helpers/date';
import { MINUTE_MS } from '@/helpers/duration';
import { getDayInterval, getNightInterval } from '@/helpers/timezone';

import { AMMERSEE, LAKE_TEKAPO, THINGVELLIR } from '../../dev/sample-places';
import { computeMeteorConditions, findMeteorPeak } from './meteor-showers';
import { computeNight } from './night';

const findPeakOnDate = (date) => findMeteorPeak(getDayInterval(date, 'UTC'));

const computeConditions = (site, date) => {
  const interval = getNightInterval(date, site.timezone);
  return computeMeteorConditions(
    findMeteorPeak(interval).shower,
    site,
    computeNight(site, interval),
  );
};

describe('findMeteorPeak', () => {
  // Predictions by the International Meteor Organization and, for 2027, the
  // American Meteor Society.
  it.each([
    ['geminids', '2009-12-14T05:00Z'],
    ['geminids', '2012-12-13T23:30Z'],
    ['quadrantids', '2027-01-04T03:30Z'],
  ])('finds the published peak of the %s at %s', (name, expectedTime) => {
    const { shower, instantMs } = findPeakOnDate(expectedTime.slice(0, 10));

    expect(shower.name).toBe(name);
    expect(Math.abs(instantMs - Date.parse(expectedTime))).toBeLessThan(
      15 * MINUTE_MS,
    );
  });

  it('finds each shower once, on its date in the IMO calendar of 2026', () => {
    const peaks = listDates('2026-01-01', 365).flatMap((date) => {
      const peak = findPeakOnDate(date);
      return peak ? [`${date} ${peak.shower.name}`] : [];
    });

    expect(peaks).toEqual([
      '2026-01-03 quadrantids',
      '2026-04-22 lyrids',
      '2026-05-06 etaAquariids',
      '2026-07-31 deltaAquariids',
      '2026-08-13 perseids',
      '2026-10-21 orionids',
      '2026-11-17 leonids',
      '2026-12-14 geminids',
      '2026-12-22 ursids',
    ]);
  });
});

describe('computeMeteorConditions', () => {
  it('puts a culminating radiant at 90° − latitude + declination', () => {
    const { highestRadiant } = computeConditions(AMMERSEE, '2027-12-14');

    expect(highestRadiant.altitudeDeg).toBeCloseTo(90 - 48 + 33, 0);
  });

  it('has no radiant where it never rises', () => {
    expect(
      computeConditions(LAKE_TEKAPO, '2026-08-13').highestRadiant,
    ).toBeNull();
  });

  it('has no moonlit time at new moon', () => {
    expect(computeConditions(AMMERSEE, '2026-08-12').moonlitMs).toBe(0);
  });

  it('has no moonless time at full moon', () => {
    expect(computeConditions(AMMERSEE, '2027-12-14').moonlessMs).toBe(0);
  });

  it('uses midnight in a night without darkness', () => {
    const { highestRadiant } = computeConditions(THINGVELLIR, '2026-08-12');

    expect(highestRadiant.instantMs).toBe(Date.parse('2026-08-13T00:00Z'));
  });
});
