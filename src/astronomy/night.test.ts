import { getNightInterval } from '@/helpers/timezone';

import { computeNight } from './night';

const computeBerlinNight = (lat, date) =>
  computeNight({ lat, lon: 11 }, getNightInterval(date, 'Europe/Berlin'));

// New moons: 7 January, 6 May and 4 June 2027. Full moons: 22 January, 19 June and 18 July.
describe('computeNight', () => {
  it.each([
    [48, '2027-05-06', []],
    [48, '2027-07-18', ['moonlight']],
    [48, '2027-01-07', ['outOfSeason']],
    [48, '2027-01-22', ['outOfSeason', 'moonlight']],
    [53, '2027-06-04', ['noDarkness']],
    [53, '2027-06-19', ['noDarkness', 'moonlight']],
    [60, '2027-01-07', ['coreTooLow']],
  ])('at latitude %d on %s gives the reasons %j', (lat, date, expected) => {
    expect(computeBerlinNight(lat, date).noCoreReasons).toEqual(expected);
  });

  it('has no core peak without darkness', () => {
    expect(computeBerlinNight(53, '2027-06-04').corePeak).toBeNull();
  });

  it('clamps the height term when the core is below the horizon', () => {
    expect(computeBerlinNight(60, '2027-01-07').scoreParts).toEqual({
      visibility: 0,
      moon: 30,
      height: 0,
    });
  });
});
