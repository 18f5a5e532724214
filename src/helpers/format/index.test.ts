import { MINUTE_MS } from '../duration';
import {
  formatAngle,
  formatAzimuth,
  formatBearing,
  formatCoordinates,
  formatDuration,
  formatGroundDistance,
  formatTime,
  formatTimeFromDate,
  formatTimeRange,
  formatTotalDuration,
  formatUtcOffset,
} from '.';

const UTC_24 = { timezone: 'UTC', clockFormat: '24' };
const UTC_12 = { timezone: 'UTC', clockFormat: '12' };

const parseTime = (time) => Date.parse(`2027-05-12T${time}Z`);
const createInterval = (start, end) => ({
  startMs: parseTime(start),
  endMs: parseTime(end),
});
const expectText = (text, expected) =>
  expect(text.replaceAll('\u00a0', ' ')).toBe(expected);

describe('formatTime', () => {
  it.each([
    ['05:16:29', UTC_24, '05:16'],
    ['05:16:30', UTC_24, '05:17'],
    ['00:05:00', UTC_12, '12:05 AM'],
    ['11:59:45', UTC_12, '12:00 PM'],
  ])('formats %s with %j as %s', (time, timeFormat, expected) => {
    expectText(formatTime(parseTime(time), timeFormat), expected);
  });
});

describe('formatTimeFromDate', () => {
  it('adds the weekday to a time that rounds into the next day', () => {
    expectText(
      formatTimeFromDate(parseTime('23:59:45'), '2027-05-12', UTC_24),
      'Thu 00:00',
    );
  });
});

describe('formatTimeRange', () => {
  it.each([
    ['01:49', '04:23', '1:49–4:23 AM'],
    ['11:30', '13:00', '11:30 AM–1:00 PM'],
  ])('formats %s to %s as %s', (start, end, expected) => {
    expectText(formatTimeRange(createInterval(start, end), UTC_12), expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [45, '45 min'],
    [119.6, '2 h'],
    [154, '2 h 34 min'],
    [4320, '3 days'],
  ])('formats %d minutes as %s', (minuteCount, expected) => {
    expectText(formatDuration(minuteCount * MINUTE_MS), expected);
  });
});

describe('formatTotalDuration', () => {
  it('equals the difference of the displayed times', () => {
    expectText(
      formatTotalDuration([createInterval('01:00:29', '01:10:31')]),
      '11 min',
    );
  });
});

describe('formatUtcOffset', () => {
  it.each([
    ['Asia/Kathmandu', 'UTC+5:45'],
    ['America/St_Johns', 'UTC−2:30'],
  ])('formats %s in May as %s', (timezone, expected) => {
    expectText(formatUtcOffset(parseTime('12:00'), timezone), expected);
  });
});

describe('angles', () => {
  it('shows no negative zero', () => {
    expectText(formatAngle(-0.04), '0.0°');
  });

  it('wraps an azimuth that rounds to 360°', () => {
    expectText(formatAzimuth(359.97), '0.0°');
  });

  it('adds the nearest compass point to a bearing', () => {
    expectText(formatBearing(162.4), '162° SSE');
  });

  it('shows hemispheres instead of signs', () => {
    expectText(
      formatCoordinates({ lat: -24.5, lon: -69.25 }),
      '24.5000° S, 69.2500° W',
    );
  });
});

describe('formatGroundDistance', () => {
  it.each([
    [850, 'metric', '850 m'],
    [1234, 'metric', '1.2 km'],
    [304.8, 'imperial', '1000 ft'],
    [160_934, 'imperial', '100 mi'],
  ])('formats %d m in %s units as %s', (distanceM, units, expected) => {
    expectText(formatGroundDistance(distanceM, units), expected);
  });
});
