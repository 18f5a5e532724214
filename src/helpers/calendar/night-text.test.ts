import { HOUR_MS, MINUTE_MS } from '../duration';
import {
  describeMoonInterference,
  formatDateRange,
  formatNarrowDuration,
} from './night-text';

const TIME_FORMAT = { timezone: 'UTC', clockFormat: '24' };

const createInterval = (startHour, endHour) => ({
  startMs: startHour * HOUR_MS,
  endMs: endHour * HOUR_MS,
});

const MOONLESS_NIGHT = {
  darkIntervals: [createInterval(0, 6)],
  moonInterferenceIntervals: [],
  moonUpMinutes: 0,
  noCoreReasons: [],
};

describe('describeMoonInterference', () => {
  it.each([
    ['Down while it is dark', {}],
    ['Too thin to matter', { moonUpMinutes: 30 }],
    [
      'Interferes all night',
      { moonInterferenceIntervals: [createInterval(0, 6)] },
    ],
    [
      'Interferes until 02:00',
      { moonInterferenceIntervals: [createInterval(0, 2)] },
    ],
    [
      'Interferes from 04:00',
      { moonInterferenceIntervals: [createInterval(4, 6)] },
    ],
    [
      'Interferes 02:00–04:00',
      { moonInterferenceIntervals: [createInterval(2, 4)] },
    ],
    ['Interferes', { darkIntervals: [], noCoreReasons: ['moonlight'] }],
    ['No dark sky to spoil', { darkIntervals: [] }],
  ])('says "%s"', (expectedText, overrides) => {
    expect(
      describeMoonInterference(
        { ...MOONLESS_NIGHT, ...overrides },
        TIME_FORMAT,
      ),
    ).toBe(expectedText);
  });
});

describe('formatNarrowDuration', () => {
  it.each([
    [0, '–'],
    [12, '12m'],
    [60, '1h'],
    [155, '2.6h'],
    [680, '11h'],
  ])('formats %d minutes as "%s"', (minutes, expectedText) => {
    expect(formatNarrowDuration(minutes * MINUTE_MS)).toBe(expectedText);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['11–17\u00a0May', ['2027-05-11', '2027-05-17']],
    ['28\u00a0May–5\u00a0Jun', ['2027-05-28', '2027-06-05']],
    ['31\u00a0Dec–6\u00a0Jan 2028', ['2027-12-31', '2028-01-06']],
  ])('returns "%s"', (expectedText, dates) => {
    expect(formatDateRange(dates, '2027-05-11')).toBe(expectedText);
  });
});
