import { getDayInterval } from '@/helpers/timezone';

import { findMoonPhaseName, findPrincipalPhase } from './moon-phase';

describe('findPrincipalPhase', () => {
  // Published almanac times, rounded to the minute.
  it.each([
    ['lastQuarter', '2024-04-02T03:15Z'],
    ['new', '2024-04-08T18:21Z'],
    ['firstQuarter', '2024-04-15T19:13Z'],
    ['full', '2024-04-23T23:49Z'],
  ])('finds the %s moon of %s', (name, time) => {
    const phase = findPrincipalPhase(getDayInterval(time.slice(0, 10), 'UTC'));

    expect(phase.name).toBe(name);
    expect(Math.abs(phase.instantMs - Date.parse(time))).toBeLessThan(60_000);
  });
});

describe('findMoonPhaseName', () => {
  it.each([
    ['2024-04-23', 'UTC', 'full'],
    ['2024-04-23', 'Europe/Berlin', 'waxingGibbous'],
    ['2024-04-24', 'Europe/Berlin', 'full'],
    ['2024-04-24', 'UTC', 'waningGibbous'],
    ['2024-04-07', 'UTC', 'waningCrescent'],
    ['2024-04-09', 'UTC', 'waxingCrescent'],
  ])('names %s in %s "%s"', (date, timezone, expected) => {
    expect(findMoonPhaseName(getDayInterval(date, timezone))).toBe(expected);
  });
});
