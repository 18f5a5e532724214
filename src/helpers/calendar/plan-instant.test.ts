import { AMMERSEE, SAMPLE_PLACES, SVALBARD } from '../../../dev/sample-places';
import { getTonightDate } from '../almanac';
import { listDates } from '../date';
import { findPlanInstantMs } from './plan-instant';

const SITES = [
  ...SAMPLE_PLACES,
  { name: 'the South Pole', lat: -90, lon: 0, timezone: 'Antarctica/McMurdo' },
  {
    name: 'a site with a distant zone',
    lat: -30,
    lon: 20,
    timezone: 'Pacific/Auckland',
  },
];

describe('findPlanInstantMs', () => {
  it.each(SITES)('stays on the same night all year at $name', (site) => {
    const dates = listDates('2027-01-01', 365);

    const planDates = dates.map((date) =>
      getTonightDate(site, findPlanInstantMs(site, date)),
    );

    expect(planDates).toEqual(dates);
  });

  it('returns the start of darkness without a core window', () => {
    // PyEphem gives 22:37:46.
    expect(findPlanInstantMs(AMMERSEE, '2027-06-21')).toBe(
      Date.parse('2027-06-21T22:38Z'),
    );
  });

  it('returns 23:00 without darkness', () => {
    expect(findPlanInstantMs(SVALBARD, '2027-06-21')).toBe(
      Date.parse('2027-06-21T23:00+02:00'),
    );
  });
});
