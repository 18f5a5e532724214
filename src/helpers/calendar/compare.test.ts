import { BALANCED_ROCK, LAKE_TEKAPO } from '../../../dev/sample-places';
import {
  computePlaceOutlook,
  findBestPlaceNight,
  getWeekIndex,
  listPageDates,
} from './compare';

const TUESDAY = '2027-05-11';

describe('listPageDates', () => {
  it('lists a week of nights', () => {
    const dates = listPageDates(TUESDAY, { filter: 'all', weekIndex: 1 });

    expect([dates.length, dates[0]]).toEqual([7, '2027-05-18']);
  });

  it.each([0, 3])(
    'lists the Friday and Saturday nights of the period of week %d',
    (weekIndex) => {
      expect(listPageDates(TUESDAY, { filter: 'weekends', weekIndex })).toEqual(
        [
          '2027-05-14',
          '2027-05-15',
          '2027-05-21',
          '2027-05-22',
          '2027-05-28',
          '2027-05-29',
          '2027-06-04',
          '2027-06-05',
        ],
      );
    },
  );

  it('stops at the last supported date', () => {
    expect(
      listPageDates('2100-12-31', { filter: 'all', weekIndex: 0 }),
    ).toEqual(['2100-12-31']);
  });
});

describe('getWeekIndex', () => {
  it.each([
    ['2027-05-17', 0],
    ['2027-05-18', 1],
  ])('puts %s in week %d', (date, expectedIndex) => {
    expect(getWeekIndex(TUESDAY, date)).toBe(expectedIndex);
  });
});

describe('findBestPlaceNight', () => {
  const outlooks = [BALANCED_ROCK, LAKE_TEKAPO].map((place) =>
    computePlaceOutlook(place, [TUESDAY]),
  );

  it('prefers the long southern night', () => {
    expect(
      findBestPlaceNight(outlooks, Date.parse('2027-05-11T00:00Z')).place,
    ).toBe(LAKE_TEKAPO);
  });

  it('skips a night that has ended in its time zone', () => {
    expect(
      findBestPlaceNight(outlooks, Date.parse('2027-05-12T00:00Z')).place,
    ).toBe(BALANCED_ROCK);
  });
});
