import { AMMERSEE, BALANCED_ROCK, SVALBARD } from '../../../dev/sample-places';
import { listFollowingDates, summarizeMonth } from './month';
import { listMonthNights } from './ranking';

const HAMBURG = { lat: 53.55, lon: 10, timezone: 'Europe/Berlin' };

const summarizeMonthAt = (site, month, time = '2027-01-01T00:00Z') =>
  summarizeMonth(listMonthNights(site, month), Date.parse(time));

describe('summarizeMonth', () => {
  it.each([
    ['winter', AMMERSEE, '2027-12', ['outOfSeason']],
    ['a northern summer', HAMBURG, '2027-06', ['noDarkness']],
    ['the polar day', SVALBARD, '2027-06', ['coreTooLow', 'noDarkness']],
  ])(
    'gives the reasons of %s, without the moon',
    (_, site, month, expectedReasons) => {
      expect(summarizeMonthAt(site, month).noCoreReasons).toEqual(
        expectedReasons,
      );
    },
  );

  it('names the moon if it alone hides the core for the rest of the month', () => {
    // The moon is full on 29 July 2026.
    expect(summarizeMonthAt(AMMERSEE, '2026-07', '2026-07-28T12:00Z')).toEqual({
      scope: 'remaining',
      bestNights: [],
      noCoreReasons: ['moonlight'],
    });
  });

  it('omits the past nights of the current month', () => {
    const { bestNights } = summarizeMonthAt(
      BALANCED_ROCK,
      '2027-05',
      '2027-05-20T20:00Z',
    );

    expect(bestNights.filter(({ date }) => date >= '2027-05-20')).toHaveLength(
      5,
    );
  });

  it('ranks every night of a past month', () => {
    expect(
      summarizeMonthAt(BALANCED_ROCK, '2027-05', '2027-09-01T00:00Z'),
    ).toEqual(summarizeMonthAt(BALANCED_ROCK, '2027-05'));
  });
});

describe('listFollowingDates', () => {
  it('starts with the next month', () => {
    expect(listFollowingDates('2027-12')[0]).toBe('2028-01-01');
  });

  it('stops at the last supported date', () => {
    expect(listFollowingDates('2100-11').at(-1)).toBe('2100-12-31');
  });
});
