import { filterMatches } from './filters';

const createMatch = (date, lightPhase) => ({
  date,
  lightPhase,
  minuteMs: Date.parse(date),
});

// The moon is full on Thursday 20 May 2027.
const FULL_BLUE_THURSDAY = createMatch('2027-05-20', 'blue');
const FULL_DARK_SATURDAY = createMatch('2027-05-22', 'dark');
const HALF_DAYLIGHT_FRIDAY = createMatch('2027-05-28', 'day');
const CRESCENT_GOLDEN_SUNDAY = createMatch('2027-05-30', 'golden');
const MATCHES = [
  FULL_BLUE_THURSDAY,
  FULL_DARK_SATURDAY,
  HALF_DAYLIGHT_FRIDAY,
  CRESCENT_GOLDEN_SUNDAY,
];

describe('filterMatches', () => {
  it.each([
    ['nearFullMoon', [FULL_BLUE_THURSDAY, FULL_DARK_SATURDAY]],
    ['goldenOrBlueHour', [FULL_BLUE_THURSDAY, CRESCENT_GOLDEN_SUNDAY]],
    ['weekend', [FULL_DARK_SATURDAY, CRESCENT_GOLDEN_SUNDAY]],
  ])('applies %s', (filter, expected) => {
    expect(filterMatches(MATCHES, 'moon', [filter])).toEqual(expected);
  });

  it('requires every selected filter', () => {
    expect(filterMatches(MATCHES, 'moon', ['nearFullMoon', 'weekend'])).toEqual(
      [FULL_DARK_SATURDAY],
    );
  });

  it('ignores a filter that the body does not offer', () => {
    expect(filterMatches(MATCHES, 'core', ['nearFullMoon'])).toEqual(MATCHES);
  });
});
