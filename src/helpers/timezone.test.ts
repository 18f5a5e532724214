import { HOUR_MS } from './duration';
import {
  getDayInterval,
  getInstantMs,
  getLocalDate,
  getLocalTime,
  getNightDate,
  getNightInterval,
  listWholeHours,
} from './timezone';

describe('getLocalTime', () => {
  it.each([
    ['America/Vancouver', 5, 0],
    ['America/Edmonton', 6, 0],
    ['Africa/Casablanca', 12, 0],
    ['Asia/Kolkata', 17, 30],
    ['Europe/Kyiv', 14, 0],
    ['Etc/GMT+9', 3, 0],
  ])('converts 2027-01-15T12:00Z in %s', (timezone, hour, minute) => {
    expect(getLocalTime(Date.parse('2027-01-15T12:00Z'), timezone)).toEqual({
      hour,
      minute,
    });
  });

  it('names an unknown timezone in its error', () => {
    expect(() => getLocalTime(0, 'Mars/Olympus')).toThrow('Mars/Olympus');
  });
});

describe('getLocalDate', () => {
  it('is a day ahead of UTC west of the date line', () => {
    expect(
      getLocalDate(Date.parse('2027-01-15T12:00Z'), 'Pacific/Kiritimati'),
    ).toBe('2027-01-16');
  });
});

describe('getDayInterval', () => {
  it.each([
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('gives %s in Berlin %d hours', (date, hourCount) => {
    const { startMs, endMs } = getDayInterval(date, 'Europe/Berlin');
    expect(endMs - startMs).toBe(hourCount * HOUR_MS);
  });

  it('starts at 01:00 where midnight is skipped', () => {
    expect(getDayInterval('2027-09-05', 'America/Santiago').startMs).toBe(
      Date.parse('2027-09-05T01:00-03:00'),
    );
  });
});

describe('getNightInterval', () => {
  it('runs from noon to noon across a clock change', () => {
    expect(getNightInterval('2027-03-27', 'Europe/Berlin')).toEqual({
      startMs: Date.parse('2027-03-27T12:00+01:00'),
      endMs: Date.parse('2027-03-28T12:00+02:00'),
    });
  });
});

describe('getNightDate', () => {
  it.each([
    ['2027-03-28T11:59+02:00', '2027-03-27'],
    ['2027-03-28T12:00+02:00', '2027-03-28'],
  ])('assigns %s to the night of %s', (time, expected) => {
    expect(getNightDate(Date.parse(time), 'Europe/Berlin')).toBe(expected);
  });
});

describe('getInstantMs', () => {
  it('resolves a repeated time to its first occurrence', () => {
    expect(
      getInstantMs('2027-10-31', { hour: 2, minute: 30 }, 'Europe/Berlin'),
    ).toBe(Date.parse('2027-10-31T02:30+02:00'));
  });
});

describe('listWholeHours', () => {
  it('omits the hour that a half-hour clock change skips', () => {
    const timezone = 'Australia/Lord_Howe';
    const hours = listWholeHours(
      getDayInterval('2027-10-03', timezone),
      timezone,
    ).map(({ hour }) => hour);
    expect(hours.slice(0, 4)).toEqual([0, 1, 3, 4]);
  });
});
