import { act, render } from '@testing-library/react-native';
import { GeoVector, HelioVector } from 'astronomy-engine';

import { listMonthNights } from '@/helpers/calendar/ranking';
import { getSkyEvents } from '@/helpers/calendar/sky-events';

import { AMMERSEE } from '../../../dev/sample-places';
import { AdjacentMonthsPrefetch } from './AdjacentMonthsPrefetch';

jest.mock('astronomy-engine', () => ({
  ...jest.requireActual('astronomy-engine'),
  GeoVector: jest.fn(),
  HelioVector: jest.fn(),
}));

const countEphemerisCalls = (month) => {
  jest.clearAllMocks();
  listMonthNights(AMMERSEE, month).forEach(({ date }) =>
    getSkyEvents(AMMERSEE, date),
  );
  return GeoVector.mock.calls.length + HelioVector.mock.calls.length;
};

describe('AdjacentMonthsPrefetch', () => {
  beforeEach(() => {
    const engine = jest.requireActual('astronomy-engine');
    GeoVector.mockImplementation(engine.GeoVector);
    HelioVector.mockImplementation(engine.HelioVector);
    jest.useFakeTimers();
    render(<AdjacentMonthsPrefetch site={AMMERSEE} month="2027-06" />);
    act(() => jest.runAllTimers());
  });

  it.each(['2027-05', '2027-07'])('caches the adjacent month %s', (month) => {
    expect(countEphemerisCalls(month)).toBe(0);
  });

  it('does not cache a later month', () => {
    expect(countEphemerisCalls('2027-08')).toBeGreaterThan(0);
  });
});
